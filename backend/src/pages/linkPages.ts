import { productTexts, type Language } from '@slr/lang'
import { formatMoney, linkCode, linkPath, type SharedLink } from '@slr/rules'
import { appLinkSettings } from '@/config/appLinks'
import { linkPageTexts } from '@/lang/links'
import { linkUrl } from '@/presenters/link'
import { html } from './html'
import type { WebPage } from './layout'

/** Safari keeps a link to the page's own host in the browser, so the button uses the app's scheme. */
const APP_SCHEME = 'sharedloanrental'

export const openButtons = (language: Language, link: SharedLink) => html`
  <a class="button" href="${APP_SCHEME}://${linkPath(link)}">${linkPageTexts(language, 'openInApp')}</a>
  <a class="button secondary" href="/app/${linkPath(link)}">${linkPageTexts(language, 'openInBrowser')}</a>`

const storeButton = (name: string, url?: string) => url && html`<a class="button secondary" href="${url}">${name}</a>`

/** A link does not survive an install, so the page gives a code to carry across. */
export const codeCard = (language: Language, link: SharedLink) => html`
  <section class="card">
    <h2>${linkPageTexts(language, 'noApp')}</h2>
    <p class="muted">${linkPageTexts(language, 'codeHint')}</p>
    <p class="code" translate="no">${linkCode(link)}</p>
    ${storeButton('App Store', appLinkSettings.APP_STORE_URL)}
    ${storeButton('Google Play', appLinkSettings.PLAY_STORE_URL)}
  </section>`

export const disclaimer = (language: Language) => html`<p class="muted">${productTexts(language, 'disclaimer')}</p>`

/** The tags from which a chat app draws its card. */
export const chatCard = (
  language: Language,
  link: SharedLink,
  { title, description, image }: { title: string, description: string, image?: string },
) => {
  const picture = image ? { image, 'image:type': 'image/jpeg', 'image:width': 1200, 'image:height': 630 } : {}
  const properties = { type: 'website', site_name: productTexts(language, 'appName'), url: linkUrl(link), title, description, ...picture }
  return html`
    <meta name="description" content="${description}">
    <meta name="twitter:card" content="${image ? 'summary_large_image' : 'summary'}">
    ${Object.entries(properties).map(([name, content]) => html`<meta property="og:${name}" content="${content}">`)}`
}

export interface LoanPreview {
  username: string
  /** The sender's side, which says whether they ask for the amount or offer it. */
  role: 'lender' | 'borrower'
  amountMinor: number
  currency: string
}

export const loanPage = (language: Language, link: SharedLink, { username, role, amountMinor, currency }: LoanPreview): WebPage => {
  const who = linkPageTexts(language, `loan_${role}`, { username })
  const amount = formatMoney(amountMinor, currency, language)
  const title = `${who} ${amount}`
  const hint = linkPageTexts(language, 'loanHint')
  return {
    language,
    title,
    head: chatCard(language, link, { title, description: hint }),
    body: html`
      <section class="card centered">
        <h1>${who} <span class="amount">${amount}</span></h1>
        <p class="muted">${hint}</p>
      </section>
      ${openButtons(language, link)}
      ${codeCard(language, link)}
      ${disclaimer(language)}`,
  }
}

/** The one page for a link that is expired, claimed, withdrawn or unknown. */
export const deadLinkPage = (language: Language): WebPage => ({
  language,
  status: 404,
  title: linkPageTexts(language, 'deadTitle'),
  body: html`
    <section class="card centered">
      <h1>${linkPageTexts(language, 'deadTitle')}</h1>
      <p class="muted">${linkPageTexts(language, 'deadHint')}</p>
    </section>
    <a class="button secondary" href="/app/">${linkPageTexts(language, 'toApp')}</a>`,
})

/** For an invite that will work again once its listing is resumed. It says nothing of the listing. */
export const pausedPage = (language: Language): WebPage => ({
  language,
  title: linkPageTexts(language, 'pausedTitle'),
  body: html`
    <section class="card centered">
      <h1>${linkPageTexts(language, 'pausedTitle')}</h1>
      <p class="muted">${linkPageTexts(language, 'pausedHint')}</p>
    </section>`,
})
