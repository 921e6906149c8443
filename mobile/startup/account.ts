import { setCrashUser, startCrashReports } from '@/platform/crashReports'
import { onSignIn, onSignOut } from '@/stores/session'

startCrashReports()
onSignIn(({ id }) => setCrashUser(id))
onSignOut(() => setCrashUser(null))
