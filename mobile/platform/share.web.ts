import { copyText } from './clipboard'

/** Opens the browser's share sheet, or copies the link where there is none or it is refused. */
export const shareLink = async (url: string, message?: string): Promise<'shared' | 'copied'> => {
  try {
    await navigator.share({ url, text: message })
  } catch (error) {
    if (!(error instanceof DOMException && error.name === 'AbortError')) {
      await copyText(url)
      return 'copied'
    }
  }
  return 'shared'
}
