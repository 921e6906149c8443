import { startCourier } from '@/stores/chat/courier'
import { clearOutbox, openOutbox } from '@/stores/chat/outbox'
import { onSignIn, onSignOut } from '@/stores/session'

onSignIn(({ id }) => openOutbox(id))
onSignOut(({ id }) => clearOutbox(id))
startCourier()
