import { useMemo } from 'react'
import type { Profile } from '@slr/contract'
import { productTexts, type Language } from '@slr/lang'
import { dayIn, formatDay, formatMoney } from '@slr/rules'
import { commonTexts } from '@/lang/common'
import { deviceTimeZone } from '@/platform/locale'
import { useLanguage } from '@/stores/language'

const MINUTES_IN_HOUR = 60
const MINUTES_IN_DAY = 24 * MINUTES_IN_HOUR

const formatsFor = (language: Language, locale: string) => {
  const times = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' })
  const day = (value: string, style?: Parameters<typeof formatDay>[2]) => formatDay(value, locale, style)
  const dayOf = (instant: string) => day(dayIn(new Date(instant), deviceTimeZone()))
  const time = (instant: string) => times.format(new Date(instant))

  const ago = (instant: string) => {
    const minutes = Math.floor((Date.now() - Date.parse(instant)) / 60_000)
    if (minutes < MINUTES_IN_HOUR) {
      return commonTexts(language, minutes < 1 ? 'justNow' : 'minutesAgo', { count: minutes })
    }
    if (minutes < MINUTES_IN_DAY) {
      return commonTexts(language, 'hoursAgo', { count: Math.floor(minutes / MINUTES_IN_HOUR) })
    }
    return minutes < 7 * MINUTES_IN_DAY ? commonTexts(language, 'daysAgo', { count: Math.floor(minutes / MINUTES_IN_DAY) }) : dayOf(instant)
  }

  return {
    language,
    locale,
    money: (minor: number, currency: string) => formatMoney(minor, currency, locale),
    day,
    dayOf,
    time,
    instant: (instant: string) => `${dayOf(instant)}, ${time(instant)}`,
    ago,
    /** By username: unlike a display name, nobody else can take it. */
    person: ({ username }: Pick<Profile, 'username'>) => (username ? `@${username}` : productTexts(language, 'deletedUser')),
  }
}

let latest: ReturnType<typeof formatsFor> | undefined

/** Writes amounts, days, instants and people as this person reads them. */
export const useFormat = () => {
  const { language, locale } = useLanguage()
  return useMemo(() => {
    // Intl formats are slow to make, so every row of a list shares one set.
    if (latest?.language !== language || latest.locale !== locale) {
      latest = formatsFor(language, locale)
    }
    return latest
  }, [language, locale])
}
