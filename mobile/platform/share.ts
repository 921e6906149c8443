import { Share } from 'react-native'

/** Opens the share sheet. Android shares only the message, so the link goes inside it. */
export const shareLink = async (url: string, message?: string): Promise<'shared' | 'copied'> => {
  await Share.share({ message: message ? `${message} ${url}` : url })
  return 'shared'
}
