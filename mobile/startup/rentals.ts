import { withdrawProtectedDetails } from '@/stores/protectedDetails'
import { realtime } from '@/services/realtime'

const ENDINGS = ['rental_returned', 'rental_cancelled', 'party_left']

realtime.on('event', ({ event }) => ENDINGS.includes(event.type) && withdrawProtectedDetails())
