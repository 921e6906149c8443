const minute = 60_000
const nudgeInterval = 24 * 60 * minute

/** When a deal that was nudged at this time can be nudged again. */
export const nextNudgeAt = (lastSentAt: Date) => new Date(lastSentAt.getTime() + nudgeInterval)

/** A wait, rounded up, in symbols that English and French share: 23 h 59 min, or 40 s. */
export const formatWait = (milliseconds: number) => {
  if (milliseconds <= minute - 1000) {
    return `${Math.ceil(milliseconds / 1000)} s`
  }
  const minutes = Math.ceil(milliseconds / minute)
  const hours = Math.floor(minutes / 60)
  return [hours > 0 && `${hours} h`, minutes % 60 > 0 && `${minutes % 60} min`].filter(Boolean).join(' ')
}
