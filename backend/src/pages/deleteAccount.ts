import type { Response } from 'express'
import { reasonStatus, type Refusal } from '@slr/contract'
import { deletionFacts, deletionTexts, type Language } from '@slr/lang'
import { deletionPageTexts } from '@/lang/deletionPage'
import { html } from './html'
import { sendPage } from './layout'

const consequences = (language: Language) => deletionFacts.map(({ heading, lines }) => html`
  <h2>${deletionTexts(language, heading)}</h2>
  <ul>${lines.map((line) => html`<li>${deletionTexts(language, line)}</li>`)}</ul>`)

/** The first step, or the way back to it after a refusal. */
export const sendAddressForm = (res: Response, language: Language, failure?: { refusal: Refusal, typed: string }) => {
  const title = deletionPageTexts(language, 'title')
  const body = html`
    <form class="card" method="post" action="/delete-account">
      <h1>${title}</h1>
      <p>${deletionPageTexts(language, 'lead')}</p>
      <label for="email">${deletionPageTexts(language, 'email')}</label>
      <input id="email" name="email" type="email" autocomplete="email" required value="${failure?.typed}">
      ${failure && html`<p role="alert"><strong>${failure.refusal.describe(language).message}</strong></p>`}
      <button class="button">${deletionPageTexts(language, 'send')}</button>
      <p class="muted">${deletionPageTexts(language, 'noAddress')}</p>
    </form>
    <section class="card">${consequences(language)}</section>`
  sendPage(res, { language, title, body, status: failure && reasonStatus[failure.refusal.reason] })
}

/** What the mailed link opens. Only its button deletes, because mail scanners open links too. */
export const sendConfirmation = (res: Response, language: Language, token: string) => {
  const title = deletionTexts(language, 'question')
  const body = html`
    <form class="card" method="post" action="/delete-account/confirm">
      <h1>${title}</h1>
      <p>${deletionTexts(language, 'final')}</p>
      ${consequences(language)}
      <input type="hidden" name="token" value="${token}">
      <button class="button danger">${deletionTexts(language, 'confirm')}</button>
    </form>`
  sendPage(res, { language, title, body })
}

export const sendOutcome = (res: Response, language: Language, outcome: 'mailed' | 'deleted' | 'noAccount') => {
  const title = deletionPageTexts(language, `${outcome}Title`)
  sendPage(res, { language, title, body: html`<section class="card centered"><h1>${title}</h1><p>${deletionPageTexts(language, outcome)}</p></section>` })
}
