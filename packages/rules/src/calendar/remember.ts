const MOST_KEPT = 10_000

/** Keeps the answers of a pure function of a day. The same few days come up in every loan, and dates are slow to work out. */
export const remember = <Detail, Answer>(workOut: (day: string, detail: Detail) => Answer) => {
  const byDay = new Map<string, Map<Detail, Answer>>()
  let kept = 0

  return (day: string, detail: Detail) => {
    const known = byDay.get(day)?.get(detail)
    if (known !== undefined) {
      return known
    }
    if (++kept > MOST_KEPT) {
      byDay.clear()
      kept = 1
    }
    const answer = workOut(day, detail)
    byDay.set(day, (byDay.get(day) ?? new Map<Detail, Answer>()).set(detail, answer))
    return answer
  }
}
