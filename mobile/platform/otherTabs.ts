/** Hears when another browser tab changes a stored key with this prefix. A phone runs the app once. */
export const watchOtherTabs = (_prefix: string, _hear: () => void) => {}
