import { html } from './html'

/** The one style sheet of every server-rendered page, in the app's colours. */
export const styles = html`
  :root {
    color-scheme: light dark;
    --primary: #0D63C9; --on-primary: #fff; --header: #0D63C9; --page: #fafafa; --card: #fff; --border: #d9d8d9; --text: #333; --muted: #5F6368;
    --error: #d32f2f; --on-error: #fff; --neutral-fill: #E4E6E8; --good: #1B6337; --good-fill: #CDECDA
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --primary: #7DB4F8; --on-primary: #06203F; --header: #12396B; --page: #121417; --card: #1C1F24; --border: #363B42; --text: #E8EAED; --muted: #A8AEB6;
      --error: #FF8A80; --on-error: #3B0906; --neutral-fill: #30353B; --good: #A5E3BD; --good-fill: #143622
    }
  }
  * { box-sizing: border-box }
  body { margin: 0; background: var(--page); color: var(--text); font: 16px/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
  header { background: var(--header); color: #fff; font-size: 18px; font-weight: 600; line-height: 50px }
  header div, main { max-width: 480px; margin: 0 auto; padding: 0 16px }
  main { padding-block: 16px 32px }
  h1 { margin: 0 0 4px; font-size: 22px; line-height: 1.3 }
  h2 { margin: 0 0 6px; font-size: 16px }
  p { margin: 0 0 10px }
  a { color: var(--primary) }
  label { display: block; margin-bottom: 4px; font-weight: 600 }
  input { width: 100%; height: 55px; padding: 0 14px; border: 1px solid var(--muted); border-radius: 10px; background: var(--card); color: inherit; font: inherit }
  .card { margin-bottom: 10px; padding: 16px; border: 1px solid var(--border); border-radius: 5px; background: var(--card) }
  .card > :last-child { margin-bottom: 0 }
  .centered { padding-block: 32px; text-align: center }
  .muted { color: var(--muted); font-size: 14px }
  .prose { white-space: pre-line }
  .amount { display: block; margin-top: 4px; font-size: 40px; line-height: 1.2 }
  .price { font-size: 22px; font-weight: 700 }
  .button {
    display: flex; align-items: center; justify-content: center; width: 100%; min-height: 55px; margin: 10px 0; padding: 8px 16px;
    border: 1px solid var(--primary); border-radius: 10px; background: var(--primary); color: var(--on-primary);
    font: inherit; font-weight: 600; text-align: center; text-decoration: none; text-transform: uppercase; cursor: pointer
  }
  .button.secondary { background: var(--card); color: var(--primary) }
  .button.danger { border-color: var(--error); background: var(--error); color: var(--on-error) }
  [role=alert] { margin-top: 6px; color: var(--error) }
  .button:active { opacity: .8 }
  .code {
    margin: 10px 0; padding: 12px 4px; border-radius: 10px; background: var(--neutral-fill);
    font: 600 15px ui-monospace, monospace; text-align: center; -webkit-user-select: all; user-select: all
  }
  .tags { display: flex; flex-wrap: wrap; gap: 6px; margin: 0 0 10px; padding: 0; list-style: none; font-size: 14px }
  .tags li { padding: 3px 12px; border: 1px solid var(--border); border-radius: 14px }
  .tags .good { border-color: var(--good-fill); background: var(--good-fill); color: var(--good); font-weight: 600 }
  .gallery { display: flex; gap: 6px; margin-bottom: 10px; overflow-x: auto; scroll-snap-type: x mandatory }
  .gallery img { flex: none; width: 88%; aspect-ratio: 3/2; border-radius: 5px; background: var(--neutral-fill); object-fit: cover; scroll-snap-align: center }
  .gallery img:only-child { width: 100% }
`
