/** The product's one source of the time, so that tests can replace it. */
export const clock = { now: () => new Date() }

export const MINUTE = 60_000
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

export const after = (instant: Date, milliseconds: number) => new Date(instant.getTime() + milliseconds)
