import { useLocation, useNavigate } from 'react-router'
import { badgeKindSchema, reviewApi } from '@slr/contract'
import { reviewTexts } from '@/lang/review'
import { showNotice } from '@/stores/notice'
import { useWrite } from './useApi'
import { useFilter } from './useFilter'
import { useTexts } from './useTexts'

/** Opens the oldest free case of the chosen kind, leaving out those skipped on the way, or else goes back to the queue. */
export const useNextCase = () => {
  const t = useTexts(reviewTexts)
  const navigate = useNavigate()
  const { search, state } = useLocation()
  const [kind] = useFilter('kind', badgeKindSchema.options)
  const next = useWrite(reviewApi.next)

  const open = async ({ skipping, done }: { skipping?: string, done?: string } = {}) => {
    const skip: string[] = [...(state?.skip ?? []), ...(skipping ? [skipping] : [])].slice(-100)
    try {
      const { id } = await next.mutateAsync({ body: { kind, skip } })
      const notice = [done, !id && t('allDone')].filter(Boolean).join(' · ')
      if (notice) {
        showNotice(notice)
      }
      navigate({ pathname: id ? `/queue/${id}` : '/queue', search }, { state: id && { skip } })
    } catch (error) {
      showNotice(error instanceof Error ? error.message : String(error))
    }
  }
  return { open, busy: next.isPending }
}
