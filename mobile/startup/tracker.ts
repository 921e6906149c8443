import { reportCrash } from '@/platform/crashReports'
import { setDeviceReminders } from '@/platform/deviceReminders'
import { deviceTimeZone } from '@/platform/locale'
import { watchOtherTabs } from '@/platform/otherTabs'
import { useLanguage } from '@/stores/language'
import { onSignIn, onSignOut } from '@/stores/session'
import { openTracker, refreshTracker, TRACKER_PREFIX, trackerReminders, useTracker } from '@/stores/tracker'

const remind = () => {
  const { status, active } = useTracker.getState()
  if (status === 'ready') {
    const reminders = trackerReminders(active, new Date(), deviceTimeZone(), useLanguage.getState().language)
    setDeviceReminders('tracker', reminders).catch(reportCrash)
  }
}

useTracker.subscribe(({ active }, previous) => active !== previous.active && remind())
useLanguage.subscribe(remind)
watchOtherTabs(TRACKER_PREFIX, () => void refreshTracker().catch(reportCrash))

onSignIn(({ id }) => openTracker(id))
onSignOut(() => Promise.all([openTracker(), setDeviceReminders('tracker', [])]))
