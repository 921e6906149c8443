/** The one Android channel. The app's config and a relay name it too. */
export const CHANNEL_ID = 'default'
