import { keepShell } from '@/platform/offlineShell'
import { useNetwork } from '@/stores/network'
import { onSignIn, useSession } from '@/stores/session'

// A copy that the network cut short is made again when it returns.
const keep = () => void keepShell().catch(() => {})

onSignIn(keep)
useNetwork.subscribe(({ online }) => online && useSession.getState().user && keep())
