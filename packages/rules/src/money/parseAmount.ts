import { withPlainDigits } from '../digits'
import { currencyDecimals } from './currencies'
import { decimalMark } from './format'
import { amountProblem, type AmountOptions, type AmountProblem } from './limits'

export type ParsedAmount = { minor: number, problem?: undefined } | ({ minor?: undefined } & AmountProblem)

// Only known signs are dropped, so that "2k" or "1e3" is never read as 2 or 13.
const signs = '[a-z]{0,3}[$¢£¥֏؋৳฿៛\u20a0-\u20c0﷼＄￡￥](?:[a-z]{2})?|f?\\s?cf[ap]f?|(?:cg|kr|fr|rs|rp|rm|ft|zł|kč|lei|руб|грн)\\.?|[r円元원]'

/** What people call a currency in English and French, after the codes that it fits. */
const names: [codes: RegExp, name: string][] = [
  [/EUR/, 'euros?'],
  [/USD|CAD|AUD|NZD|SGD|HKD|TWD|JMD|TTD|XCD/, 'dollars?'],
  [/GBP|EGP|LBP/, 'pounds?|livres?'],
  [/CHF|XOF|XAF|XPF|CDF|GNF|RWF/, 'francs?'],
  [/MXN|ARS|CLP|COP|PHP|DOP|UYU/, 'pesos?'],
  [/INR|PKR|LKR|NPR|MUR/, 'rupees?|roupies?'],
  [/MAD|AED/, 'dirhams?|dhs?'],
  [/DZD|TND|JOD|KWD|IQD|BHD|RSD/, 'dinars?'],
  [/JPY/, 'yens?'],
]

const withoutCurrency = (text: string, currency: string) => {
  const sign = `(?:${[currency, ...names.filter(([codes]) => codes.test(currency)).map(([, name]) => name), signs].join('|')})`
  // In "12€50" the sign stands for the decimal mark.
  const [, whole, cents] = new RegExp(`^([\\d.,\\s]*\\d)\\s?${sign}\\s?(\\d\\d)$`, 'i').exec(text) ?? []
  if (whole && currencyDecimals(currency) === 2) {
    return `${whole}${whole.includes('.') ? ',' : '.'}${cents}`
  }
  return text.replace(new RegExp(`^${sign}\\s*|\\s*${sign}$`, 'gi'), '')
}

/** Thousands as most of the world groups them, or lakhs as South Asia does, with one kind of separator. */
const isWholePart = (text: string) => /^(?:\d*|[1-9]\d{0,2}([., ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3})$/.test(text)

/** Whether the last comma or point starts the decimals. Undefined where a person could mean either. */
const endsInDecimals = (text: string, mark: string, decimals: number, locale: string) => {
  if (text.indexOf(mark) !== text.lastIndexOf(mark)) {
    return false
  }
  if (!/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) {
    return true
  }
  if (decimals === 0 || mark !== decimalMark(locale)) {
    return false
  }
  return decimals >= 3 ? true : undefined
}

/** Reads an amount as people type or paste it, in minor units, or says why it cannot. */
export const parseAmount = (typed: string, currency: string, locale: string, options?: AmountOptions): ParsedAmount => {
  const decimals = currencyDecimals(currency)
  const text = withoutCurrency(withPlainDigits(typed).trim(), currency)
    .replace(/[\s'’٬]/g, ' ')
    .replace(/[．。]/g, '.')
    .replace(/[，،]/g, ',')
    .replace('٫', decimalMark(locale))
    // A dash says that there are no cents: "1.899,-" or "500/-".
    .replace(/(\d[.,])[-–—]{1,2}$/, (_, start: string) => `${start}0`)
    .replace(/\/-$/, '')
  if (text === '') {
    return { problem: 'required' }
  }
  if (/^[-−–(]/.test(text)) {
    return { problem: 'amount_negative' }
  }
  if (text.length > 40 || !/^[\d., ]+$/.test(text) || !/\d/.test(text)) {
    return { problem: 'amount_unreadable' }
  }

  const markAt = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','))
  const hasDecimals = markAt >= 0 && endsInDecimals(text, text.charAt(markAt), decimals, locale)
  if (hasDecimals === undefined) {
    return { problem: 'amount_ambiguous', values: { whole: text.replace(/\D/g, ''), count: decimals } }
  }
  const whole = hasDecimals ? text.slice(0, markAt) : text
  const fraction = hasDecimals ? text.slice(markAt + 1).replace(/0+$/, '') : ''
  if (!isWholePart(whole) || /\D/.test(fraction)) {
    return { problem: 'amount_unreadable' }
  }
  if (fraction.length > decimals) {
    return { problem: 'amount_decimals', values: { currency, count: decimals } }
  }

  // Joining digits keeps floating point out of it: 19.99 × 100 is 1998.99….
  const minor = Number(whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0'))
  return amountProblem(minor, currency, options) ?? { minor }
}
