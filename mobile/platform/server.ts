/** The server's address, set when the app is built. */
export const serverUrl = (): string => (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000').replace(/\/+$/, '')
