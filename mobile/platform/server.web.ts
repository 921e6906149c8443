/** The web app is served by the server that it talks to. */
export const serverUrl = (): string => window.location.origin
