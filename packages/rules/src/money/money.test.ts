import fc from 'fast-check'
import {
  checkAmount,
  currencyCodes,
  currencyDecimals,
  editableAmount,
  formatMoney,
  isCurrency,
  maxAmountMinor,
  parseAmount,
  plainAmount,
} from '.'

describe('currencies', () => {
  test('follow ISO 4217, also where Intl does not', () => {
    expect(currencyCodes).toHaveLength(165)
    expect(['HUF', 'IDR', 'COP', 'MGA', 'XCG', 'JPY', 'KWD', 'IQD', 'CLF'].map(currencyDecimals)).toEqual([2, 2, 2, 2, 2, 0, 3, 3, 4])
    expect(['XXX', 'DEM', 'usd', 'constructor'].some(isCurrency)).toBe(false)
    expect(formatMoney(100050, 'HUF', 'en-US')).toBe('HUF\u00a01,000.50')
    expect(formatMoney(123456, 'EUR', 'fr-FR')).toBe('1\u202f234,56\u00a0€')
    expect(plainAmount(7500, 'KWD')).toBe('7.500')
  })
})

describe('a typed amount', () => {
  test.each([
    ['EUR', ['12,50', '12.50', '12,5', ' €12.50 ', '12,50 €', 'eur 12.5', '12.5000'], 1250],
    ['USD', ['1,234.56', '1.234,56', '1 234,56', '1\u202f234,56', '1’234.56', 'US$1,234.56'], 123456],
    ['USD', ['19.99', '19.99 dollars', '\u202d19.99\u202c'], 1999],
    ['EUR', ['1.899,-', '1899,–', '€ 1.899,--', '1 899,- €', '1,899.-', '1899 Euros'], 189900],
    ['EUR', ['749,00 euro'], 74900],
    ['EUR', ['12€50', '12 € 50', '12 euros 50'], 1250],
    ['EUR', ['1.234€50', '1 234€50'], 123450],
    ['INR', ['Rs. 500/-', '500 rupees'], 50000],
    ['USD', ['۱۲٫۵۰', '١٢٫٥٠', '१२.५०', '１２．５０'], 1250],
    ['USD', ['.5', '0,50', '0.500'], 50],
    ['USD', ['12.', '012'], 1200],
    ['JPY', ['5000', '5,000', '5.000', '5000円', '5000.00'], 5000],
    ['JPY', ['1,234,567', '1.234.567', '12,34,567'], 1234567],
    ['KWD', ['7.5', '٧٫٥٠٠'], 7500],
    ['HUF', ['1000', '1 000 Ft'], 100000],
  ])('in %s, %j is %d in any locale', (currency, texts, minor) => {
    for (const locale of ['en-US', 'fr-FR', 'de-DE']) {
      expect(texts.map((text) => parseAmount(text, currency, locale))).toEqual(texts.map(() => ({ minor })))
    }
  })

  test.each([
    ['KWD', '1,500', 'en-US', 1_500_000],
    ['KWD', '1,500', 'fr-FR', 1500],
    ['USD', '1,500', 'en-US', 150_000],
    ['EUR', '1.500', 'de-DE', 150_000],
  ])('in %s, %s follows the locale %s', (currency, text, locale, minor) => {
    expect(parseAmount(text, currency, locale)).toEqual({ minor })
  })

  test.each([
    ['12.3456', 'amount_decimals'],
    ['12.345', 'amount_ambiguous'],
    ['-5', 'amount_negative'],
    ['-$5', 'amount_negative'],
    ['1e3', 'amount_unreadable'],
    ['2k', 'amount_unreadable'],
    ['1,2,3', 'amount_unreadable'],
    ['12 50', 'amount_unreadable'],
    ['5 EUR', 'amount_unreadable'],
    ['5 euros', 'amount_unreadable'],
    ['12$5', 'amount_unreadable'],
    ['12.50$50', 'amount_unreadable'],
    ['10-', 'amount_unreadable'],
    ['.', 'amount_unreadable'],
    ['0', 'amount_zero'],
    [' ', 'required'],
    ['100000.01', 'amount_too_high'],
  ])('%j is refused as %s', (text, problem) => {
    expect(parseAmount(text, 'USD', 'en-US').problem).toBe(problem)
  })

  test('may be zero where that is allowed', () => {
    expect(parseAmount('0', 'USD', 'en', { allowZero: true })).toEqual({ minor: 0 })
  })

  test('is read back exactly as a field shows it', () => {
    const locales = fc.constantFrom('en-US', 'fr-FR', 'de-CH', 'ar-EG', 'hi-IN')
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 10_000_000 }), fc.constantFrom(...currencyCodes), locales, (minor, currency, locale) => {
        expect(parseAmount(editableAmount(minor, currency, locale), currency, locale)).toEqual({ minor })
      }),
      { seed: 1, numRuns: 1000 },
    )
  })
})

test.each([
  ['USD', '100 000 USD'],
  ['JPY', '10 000 000 JPY'],
  ['KWD', '10 000 KWD'],
  ['IDR', '10 000 000 IDR'],
  ['IQD', '10 000 000 IQD'],
])('the limit is stated in %s', (currency, limit) => {
  expect.assertions(1)
  try {
    checkAmount('amountMinor', maxAmountMinor(currency) + 1, currency)
  } catch (refusal) {
    expect(refusal.describe('en').fields.amountMinor.replaceAll('\u00a0', ' ')).toContain(limit)
  }
})

test.each(['en-US', 'fr-FR'])('an amount copied from a screen in %s reads back, in every currency', (locale) => {
  expect(
    currencyCodes.filter((currency) => parseAmount(formatMoney(1_234_567, currency, locale), currency, locale).minor !== 1_234_567),
  ).toEqual([])
})
