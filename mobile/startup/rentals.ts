import { realtime } from '@/services/realtime'
import { recheckDetails } from '@/stores/protectedDetails'

realtime.on('event', ({ event }) => recheckDetails(event.refId))
