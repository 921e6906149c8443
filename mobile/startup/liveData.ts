import { followServerChanges } from '@/stores/liveData'
import { startSocket } from '@/stores/socket'

followServerChanges()
startSocket()
