const still = () => {}

/** Browsers refuse to vibrate outside a tap, so the web build keeps still. */
export const haptics = { success: still, error: still, select: still }
