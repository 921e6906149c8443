import type { ServerFrame } from '@slr/contract'
import { Announcement } from '@/models/Announcement'
import type { Tx } from '@/models/transaction'
import { newId } from '@/utils/tokens'
import { onInsert } from './changes'
import { sendFrame } from './connections'

onInsert(Announcement, ({ userIds, frame }) => userIds.forEach((userId) => sendFrame(userId, frame)))

/** Sends a frame to people's sockets on every server once the transaction commits. It is for changes that record no event. */
export const announce = (tx: Tx, userIds: string[], frame: ServerFrame) =>
  tx.insert(Announcement, { _id: newId(), userIds, frame, at: tx.now })
