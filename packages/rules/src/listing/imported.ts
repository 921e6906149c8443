import type { DateRange } from '../rental'

/** In order, with those that overlap or touch joined. */
export const joinRanges = (ranges: DateRange[]) => {
  const joined: DateRange[] = []
  for (const { startDate, endDate } of [...ranges].sort((a, b) => Number(a.startDate > b.startDate) - Number(a.startDate < b.startDate))) {
    const last = joined.at(-1)
    if (!last || startDate > last.endDate) {
      joined.push({ startDate, endDate })
    } else if (endDate > last.endDate) {
      last.endDate = endDate
    }
  }
  return joined
}

/**
 * The dates of another site's calendar that are its own. Sites export again what they import, under ids of their own,
 * so a period is an echo when it begins and ends as ours do and holds no other day.
 */
export const withoutEchoes = (imported: DateRange[], ours: DateRange[], today: string) => {
  const fromToday = (ranges: DateRange[]) => ranges
    .filter(({ endDate }) => endDate > today)
    .map(({ startDate, endDate }) => ({ startDate: startDate < today ? today : startDate, endDate }))
  const own = fromToday(ours)
  const runs = joinRanges(own)
  const isTheirs = ({ startDate, endDate }: DateRange) => !own.some((range) => range.startDate === startDate)
    || !own.some((range) => range.endDate === endDate)
    || !runs.some((run) => run.startDate <= startDate && endDate <= run.endDate)
  // Some sites export a closed period day by day.
  return joinRanges(fromToday(imported).filter(isTheirs)).filter(isTheirs)
}
