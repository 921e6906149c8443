/** Readies the app to start offline. A phone has it all in its bundle, and gains nothing from running screens early. */
export const prepareForOffline = (_loadScreens: () => Promise<void>): void => {}
