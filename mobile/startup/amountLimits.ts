import { z } from 'zod'
import { raiseAmountLimits } from '@slr/rules'
import { defineStored } from '@/platform/storage'
import { loanService } from '@/services/loanService'
import { realtime } from '@/services/realtime'

// Kept on the device, so that the Tracker takes the same amounts offline.
const stored = defineStored({ name: 'amountLimits', schema: z.record(z.string(), z.int()), empty: {} })

const restored = stored.read().then(raiseAmountLimits)

const learn = async () => {
  const [{ limits }] = await Promise.all([loanService.amountLimits(), restored])
  raiseAmountLimits(limits)
  await stored.write(limits)
}

// A server's settings change only with a restart, which reconnects every socket. After a failure the last known limits hold.
realtime.onReady(() => void learn().catch(() => undefined))
