import * as Linking from 'expo-linking'

/** The link that started the app, if any, given once. `getInitialURL` misses one that revives an app which Android had ended. */
export const initialLink = async (): Promise<string | null> => {
  const link = Linking.getLinkingURL()
  Linking.clearInitialURL()
  return link
}

/** Tells of links opened while the app runs. */
export const watchLinks = (listener: (url: string) => void): void => {
  Linking.addEventListener('url', ({ url }) => {
    // The library keeps this link too, and would give it again when Android rebuilds the screen.
    Linking.clearInitialURL()
    listener(url)
  })
}

/** Takes the last screen out of the address bar. A phone has none. */
export const clearAddress = (): void => {}
