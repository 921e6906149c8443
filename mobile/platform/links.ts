import * as Linking from 'expo-linking'

/** The link that started the app, if any. */
export const initialLink = (): Promise<string | null> => Linking.getInitialURL()

/** Tells of links opened while the app runs. */
export const watchLinks = (listener: (url: string) => void): void => {
  Linking.addEventListener('url', ({ url }) => listener(url))
}

/** Takes the last screen out of the address bar. A phone has none. */
export const clearAddress = (): void => {}
