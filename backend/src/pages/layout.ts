import { createHash } from 'node:crypto'
import type { Response } from 'express'
import { productTexts, type Language } from '@slr/lang'
import { html, type Html } from './html'
import { styles } from './styles'

const styleHash = createHash('sha256').update(styles.source).digest('base64')

// No page runs a script, so none is allowed.
const contentPolicy = [
  `default-src 'none'`,
  `style-src 'sha256-${styleHash}'`,
  `img-src 'self'`,
  `form-action 'self'`,
  `base-uri 'none'`,
  `frame-ancestors 'none'`,
].join('; ')

export interface WebPage {
  language: Language
  title: string
  body: Html
  status?: number
  /** More tags for the head. */
  head?: Html
  /** Lets search engines list the page. Most addresses hold a secret, so it is off unless asked for. */
  indexed?: boolean
}

/** Answers with a whole page in the product's frame. */
export const sendPage = (res: Response, { language, title, body, head, status = 200, indexed = false }: WebPage) => {
  const appName = productTexts(language, 'appName')
  const robots = indexed ? 'all' : 'noindex, nofollow'
  res.status(status).type('html').vary('Accept-Language').set({
    'Content-Security-Policy': contentPolicy,
    'Referrer-Policy': 'no-referrer',
    'X-Robots-Tag': robots,
    'Cache-Control': 'no-store',
  })
  res.send(html`<!doctype html>
    <html lang="${language}">
    <head>
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <meta name="robots" content="${robots}">
      <meta name="referrer" content="no-referrer">
      <title>${title} · ${appName}</title>
      ${head}
      <style>${styles}</style>
    </head>
    <body>
      <header><div>${appName}</div></header>
      <main>${body}</main>
    </body>
    </html>`.source)
}
