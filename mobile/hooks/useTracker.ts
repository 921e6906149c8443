import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { checkBackupSize, dayIn } from '@slr/rules'
import { trackerTexts } from '@/lang/tracker'
import { deviceTimeZone } from '@/platform/locale'
import { pickText } from '@/platform/pickText'
import { toast } from '@/stores/toasts'
import { backupText, restoreBackup, unreadableText } from '@/stores/tracker'
import { useAction } from './useAction'
import { useSaveFile } from './useSharing'
import { useTexts } from './useTexts'

const deviceToday = () => dayIn(new Date(), deviceTimeZone())

/** Today on this device, looked up again whenever the app comes back. */
export const useDeviceToday = () => {
  const [today, setToday] = useState(deviceToday)
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => setToday(deviceToday()))
    return () => subscription.remove()
  }, [])
  return today
}

/** A change to the Tracker. A rule's refusal is shown as any other, and a storage fault as "not saved". */
export const useTrackerAction: typeof useAction = (act, options) => {
  const t = useTexts(trackerTexts)
  return useAction(act, {
    ...options,
    onFailure: ({ reason }) => {
      if (reason === 'unexpected') {
        toast.error(t('notSaved'))
      }
      return reason === 'unexpected'
    },
  })
}

export const useTrackerBackup = () => {
  const t = useTexts(trackerTexts)
  const [restored, setRestored] = useState<number>()
  const [unreadable, setUnreadable] = useState('')
  useEffect(() => void unreadableText().then(setUnreadable, () => {}), [])

  const save = useSaveFile(async () => ({ name: `tracker-${deviceToday()}.json`, type: 'application/json', content: await backupText() }))
  const saveUnreadable = useSaveFile(async () => ({ name: 'tracker-unreadable.txt', type: 'text/plain', content: unreadable }))
  const restore = useAction(async () => {
    setRestored(undefined)
    const text = await pickText(checkBackupSize)
    return text === undefined ? undefined : restoreBackup(text)
  }, { onDone: setRestored, onFailure: () => true })

  const { failure } = restore
  const problem = failure && (failure.reason === 'unexpected' ? { message: t('notSaved') } : { title: t('notRestored'), message: failure.message })
  return { save, restore, restored, problem, saveUnreadable: unreadable ? saveUnreadable : undefined }
}
