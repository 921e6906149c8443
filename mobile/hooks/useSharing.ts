import { commonTexts } from '@/lang/common'
import { copyText } from '@/platform/clipboard'
import { keepFile, offerFile } from '@/platform/files'
import type { FileContent } from '@/platform/fileTypes'
import { shareLink } from '@/platform/share'
import { toast } from '@/stores/toasts'
import { useAction } from './useAction'
import { useTexts } from './useTexts'

/** Shares a link or copies a text, and says so. */
export const useSharing = () => {
  const t = useTexts(commonTexts)
  return {
    share: async (url: string, message?: string) => {
      // Where no sheet opens, the person can still paste the link.
      if (await shareLink(url, message).catch(() => copyText(url).then(() => 'copied')) === 'copied') {
        toast.success(t('linkCopied'))
      }
    },
    copy: async (text: string) => {
      await copyText(text)
      toast.success(t(/^https?:/.test(text) ? 'linkCopied' : 'copied'))
    },
  }
}

/** An action that fetches or makes a file and hands it over: the share sheet on a phone, a download in a browser. */
export const useSaveFile = <Input = void>(make: (input: Input) => Promise<FileContent>) =>
  useAction(async (input: Input) => offerFile(keepFile(await make(input))))
