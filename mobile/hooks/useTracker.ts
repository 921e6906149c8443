import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { addDays, checkBackupSize, instantAt } from '@slr/rules'
import { trackerTexts } from '@/lang/tracker'
import { keepFile, offerFile } from '@/platform/files'
import { askForLastingStorage, storageMayLapse } from '@/platform/lastingStorage'
import { deviceTimeZone } from '@/platform/locale'
import { pickText } from '@/platform/pickText'
import { confirm } from '@/stores/confirm'
import { toast } from '@/stores/toasts'
import { backupText, checkRoom, deviceToday, noteBackup, restoreBackup, unreadableText, useTracker } from '@/stores/tracker'
import { useAction } from './useAction'
import { useSaveFile } from './useSharing'
import { useTexts } from './useTexts'
import { useUser } from './useUser'

/** Today on this device, looked up again at midnight and whenever the app comes back. */
export const useDeviceToday = () => {
  const [today, setToday] = useState(deviceToday)
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>
    const lookUp = () => {
      const day = deviceToday()
      setToday(day)
      clearTimeout(timer)
      timer = setTimeout(lookUp, Math.max(1000, instantAt(addDays(day, 1), '00:00', deviceTimeZone()).getTime() - Date.now()))
    }
    lookUp()
    const subscription = AppState.addEventListener('change', lookUp)
    return () => {
      clearTimeout(timer)
      subscription.remove()
    }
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

/** Opens the form for a new item if the plan has room. Where storage does not last, the first item waits for a word on that. */
export const useStartItem = (openForm: () => void) => {
  const t = useTexts(trackerTexts)
  const { plan } = useUser()
  return useTrackerAction(async () => {
    checkRoom(plan)
    askForLastingStorage()
    const { active, archived } = useTracker.getState()
    const question = { title: t('lapseTitle'), message: t('lapseSteps'), confirmLabel: t('addHere') }
    if (active.length + archived.length > 0 || !storageMayLapse() || await confirm(question)) {
      openForm()
    }
  }).run
}

export const useSaveBackup = () => {
  const { id } = useUser()
  return useAction(async () => {
    await offerFile(keepFile({ name: `tracker-${deviceToday()}.json`, type: 'application/json', content: await backupText() }))
    await noteBackup(id, 'savedAt')
  })
}

export const useTrackerRestore = () => {
  const t = useTexts(trackerTexts)
  const [outcome, setOutcome] = useState<{ title: string, lines: string[] }>()
  const restore = useAction(async () => {
    const text = await pickText(checkBackupSize)
    if (text !== undefined) {
      const { restored, keptNewer } = await restoreBackup(text)
      const otherwise = restored > 0 ? [] : [t('allHere')]
      setOutcome({ title: t('restored', { count: restored }), lines: keptNewer > 0 ? [t('keptNewer', { count: keptNewer })] : otherwise })
    }
  }, {
    onFailure: ({ reason, message }) => {
      setOutcome(reason === 'unexpected'
        ? { title: t('partlyRestored'), lines: [t('notSaved')] }
        : { title: t('notRestored'), lines: [message] })
      return true
    },
  })
  return { restore, outcome, dismiss: () => setOutcome(undefined) }
}

/** Saves what was set aside as unreadable, where there is any. */
export const useSaveUnreadable = () => {
  const [unreadable, setUnreadable] = useState('')
  useEffect(() => void unreadableText().then(setUnreadable, () => {}), [])
  const save = useSaveFile(async () => ({ name: 'tracker-unreadable.txt', type: 'text/plain', content: unreadable }))
  return unreadable ? save : undefined
}
