import { describeIssues, newMessageSchema, Refusal, sendFrameSchema } from '@slr/contract'
import { Message } from '@/models/Message'
import { transact } from '@/models/transaction'
import { presentMessage } from '@/presenters/chat'
import { limitMessages, sendMessage } from '@/services/chat/sendMessage'
import { onInsert } from '@/realtime/changes'
import { onFrame, sendFrame } from '@/realtime/connections'

onInsert(Message, (message) =>
  message.readers.forEach((reader) => sendFrame(reader, { type: 'message', message: presentMessage(message) })))

onFrame(sendFrameSchema, async (frame, { user, reply }) => {
  const { clientId, threadId } = frame
  const input = newMessageSchema.safeParse(frame)
  if (!input.success) {
    const fields = describeIssues(input.error.issues, user.language)
    return reply({ type: 'refused', clientId, reason: 'invalid_input', message: Object.values(fields).join(' '), fields })
  }
  try {
    await limitMessages(user._id)
    reply({ type: 'ack', clientId, message: presentMessage(await transact((tx) => sendMessage(tx, threadId, user, input.data))) })
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error
    }
    reply({ type: 'refused', clientId, ...error.describe(user.language) })
  }
})
