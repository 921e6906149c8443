/** A browser names itself. */
export const userAgent: string | undefined = undefined
