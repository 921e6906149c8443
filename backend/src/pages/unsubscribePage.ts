import type { Language } from '@slr/lang'
import { mailTexts } from '@/lang/notification'
import { html } from './html'
import type { WebPage } from './layout'

/** Mail scanners fetch links, so the page only asks and its button posts. */
export const unsubscribePage = (step: 'ask' | 'done' | 'unknown', language: Language): WebPage => {
  const title = mailTexts(language, `${step}Title`)
  return {
    language,
    title,
    status: step === 'unknown' ? 404 : 200,
    body: html`<section class="card centered">
      <h1>${title}</h1>
      <p>${mailTexts(language, `${step}Text`)}</p>
      ${step === 'ask' && html`<form method="post"><button class="button">${mailTexts(language, 'askButton')}</button></form>`}
    </section>`,
  }
}
