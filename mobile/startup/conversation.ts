import { startCourier } from '@/stores/chat/courier'
import { drafts } from '@/stores/chat/drafts'
import { clearOutbox, openOutbox } from '@/stores/chat/outbox'
import { onSignIn, onSignOut } from '@/stores/session'
import { forgetUploads } from '@/stores/uploads'

onSignIn(({ id }) => openOutbox(id))
onSignOut(({ id }) => clearOutbox(id))
onSignOut(() => drafts.clear())
onSignOut(forgetUploads)
startCourier()
