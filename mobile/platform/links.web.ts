export const initialLink = async (): Promise<string | null> => window.location.href

/** In a browser every link loads the page anew. */
export const watchLinks = (_listener: (url: string) => void): void => {}

/** Takes the last screen out of the address bar, so that the next person to sign in does not land on it. */
export const clearAddress = (): void => window.history.replaceState(null, '', '/app/')
