import { newReportSchema, type NewReport, type Profile } from '@slr/contract'
import { safetyTexts } from '@/lang/safety'
import { safetyService } from '@/services/safetyService'
import { userService } from '@/services/userService'
import { confirm } from '@/stores/confirm'
import { queryClient } from '@/stores/queries'
import { useAction } from './useAction'
import { useFormat } from './useFormat'
import { usePages, useRead } from './useRead'
import { useTexts } from './useTexts'
import { useZodForm } from './useZodForm'

export type Reported = Pick<NewReport, 'target' | 'targetId' | 'linkToken'>

export const useReport = (reported: Reported, onDone: () => void) => {
  const t = useTexts(safetyTexts)
  const form = useZodForm(newReportSchema, { ...reported, note: '' })
  const report = useAction(safetyService.report, { form, success: t('reported'), onDone })
  return { form, busy: report.busy, submit: form.handleSubmit(report.run) }
}

export const useTrackRecord = ({ id, deleted }: Pick<Profile, 'id' | 'deleted'>) =>
  useRead({ key: ['trackRecord', id], read: () => userService.trackRecord(id), enabled: !deleted }).data

export const useBlockedPeople = () => usePages({ key: ['blocks'], read: safetyService.blocks })

export const useIsBlocked = (userId: string) =>
  useRead({ key: ['blocks', userId], read: () => safetyService.isBlocked(userId) }).data?.blocked

// A block changes which listings a person can see, wherever they are shown. Files are left alone.
const refreshAll = () => void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'file' })

export const useBlocking = (person: Profile) => {
  const t = useTexts(safetyTexts)
  const name = useFormat().person(person)
  const block = useAction(() => safetyService.block(person.id), { success: t('blocked', { name }), onDone: refreshAll })
  const unblock = useAction(() => safetyService.unblock(person.id), { success: t('unblocked', { name }), onDone: refreshAll })
  return {
    block: async () =>
      (await confirm({ title: t('blockTitle', { name }), message: t('blockHint'), confirmLabel: t('block'), danger: true })) && block.run(),
    unblock: unblock.run,
    busy: block.busy || unblock.busy,
  }
}
