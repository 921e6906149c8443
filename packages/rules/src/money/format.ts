import { currencyDecimals } from './currencies'

const formats = new Map<string, Intl.NumberFormat>()

/** An amount as a person in that locale reads it, always with the currency's ISO decimals. */
export const formatMoney = (minor: number, currency: string, locale: string) => {
  const decimals = currencyDecimals(currency)
  const key = `${locale} ${currency}`
  const format = formats.get(key)
    ?? new Intl.NumberFormat(locale, { style: 'currency', currency, minimumFractionDigits: decimals, maximumFractionDigits: decimals })
  formats.set(key, format)
  return format.format(minor / 10 ** decimals)
}

/** An amount as programs and spreadsheets read it: 1234.50. */
export const plainAmount = (minor: number, currency: string) => {
  const decimals = currencyDecimals(currency)
  return (minor / 10 ** decimals).toFixed(decimals)
}

export const decimalMark = (locale: string) => ((1.5).toLocaleString(locale).includes(',') ? ',' : '.')

/** An amount as it stands in a field, which `parseAmount` reads back exactly. */
export const editableAmount = (minor: number, currency: string, locale: string) =>
  plainAmount(minor, currency).replace('.', decimalMark(locale))
