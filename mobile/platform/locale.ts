import countryToCurrency from 'country-to-currency'
import { getCalendars, getLocales } from 'expo-localization'
import { languages, type Language } from '@slr/lang'

/** The first of the device's languages that the app speaks. */
export const deviceLanguage = (): Language =>
  getLocales().flatMap(({ languageCode }) => languages.filter((language) => language === languageCode))[0] ?? 'en'

/** The tag by which the device writes dates and amounts, without the private variants that Intl refuses. */
export const deviceLocale = () => getLocales()[0].languageTag.replace(/@.*/, '')

export const deviceTimeZone = () => getCalendars()[0].timeZone ?? 'UTC'

const currencyOfRegion: Partial<Record<string, string>> = countryToCurrency

/** The device's currency. A browser tells only its region. */
export const deviceCurrency = () => {
  const [{ currencyCode, regionCode }] = getLocales()
  return currencyCode ?? currencyOfRegion[regionCode ?? '']
}
