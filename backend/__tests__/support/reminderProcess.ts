// Another server's part in reminders: a pass at each instant that the parent process sends, answered when it is done.
import { sendDueReminders } from '@/services/reminder/sendDueReminders'
import { connectDatabase } from '@/setup/database'
import { clock } from '@/utils/clock'

await connectDatabase()
process.on('disconnect', () => process.exit())
process.on('message', async (instant) => {
  clock.now = () => new Date(instant)
  await sendDueReminders()
  process.send('done')
})
process.send('ready')
