import { useNavigation } from '@react-navigation/native'
import { boundsTexts } from '@/lang/bounds'
import { boundsService } from '@/services/boundsService'
import { refreshDealLists } from '@/stores/queries'
import { toast } from '@/stores/toasts'
import { describeFailure } from './failure'
import { useAction } from './useAction'
import { useRead } from './useRead'
import { useTexts } from './useTexts'

const MEGABYTE = 1024 * 1024
const NEARLY_FULL = 0.8

/** The account's room for files, in megabytes, once it is known. */
export const useFileRoom = () => {
  const { data } = useRead({ key: ['storage'], read: boundsService.storage, staleTime: 60_000 })
  return data && {
    used: Math.ceil(data.usedBytes / MEGABYTE),
    quota: Math.round(data.quotaBytes / MEGABYTE),
    nearlyFull: data.usedBytes >= data.quotaBytes * NEARLY_FULL,
  }
}

const setHidden = async (id: string, hidden: boolean) => {
  await boundsService.setHidden(id, hidden)
  void refreshDealLists()
}

/** Takes an ended deal off the person's list, leaves its screen and offers to undo it. */
export const useHideDeal = (id: string) => {
  const t = useTexts(boundsTexts)
  const navigation = useNavigation()
  const undo = () => void setHidden(id, false).catch((error: unknown) => toast.error(describeFailure(error).message))
  return useAction(() => setHidden(id, true), {
    onDone: () => {
      toast.info(t('hidden'), { detail: t('undo'), onPress: undo })
      return navigation.canGoBack() && navigation.goBack()
    },
  })
}
