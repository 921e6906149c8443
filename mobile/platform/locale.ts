import countryToCurrency from 'country-to-currency'
import { getCalendars, getLocales } from 'expo-localization'
import { languages, type Language } from '@slr/lang'
import { isCurrency, isTimeZone } from '@slr/rules'

/** The first of the device's languages that the app speaks. */
export const deviceLanguage = (): Language =>
  getLocales().flatMap(({ languageCode }) => languages.filter((language) => language === languageCode))[0] ?? 'en'

/** The tag by which the device writes dates and amounts. Intl refuses private variants, and the "C" that WebKit gives on Linux. */
export const deviceLocale = () => /^[a-z]{2}[^@]*/i.exec(getLocales()[0].languageTag)?.[0] ?? deviceLanguage()

/** The device's zone by name. Some devices give a bare offset such as GMT+03:00, which Hermes on Android and the server refuse. */
export const deviceTimeZone = () => {
  const [{ timeZone }] = getCalendars()
  return timeZone && !/\d\d:?\d\d$/.test(timeZone) && isTimeZone(timeZone) ? timeZone : 'UTC'
}

const currencyOfRegion: Partial<Record<string, string>> = countryToCurrency

/** The device's currency. A browser tells only its region. */
const deviceCurrency = () => {
  const [{ currencyCode, regionCode }] = getLocales()
  return currencyCode ?? currencyOfRegion[regionCode ?? '']
}

/** The currency that a new form starts with: the device's own. */
export const defaultCurrency = () => {
  const code = deviceCurrency()
  return code && isCurrency(code) ? code : 'USD'
}
