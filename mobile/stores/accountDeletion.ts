import { z } from 'zod'
import type { User } from '@slr/contract'
import { defineStored } from '@/platform/storage'
import { accountService } from '@/services/accountService'
import { failedWith } from '@/services/apiError'
import { listingService } from '@/services/listingService'
import { userService } from '@/services/userService'
import { signOut, useSession } from './session'
import { eraseTracker } from './tracker'

const doubtSchema = z.object({ id: z.string(), username: z.string() })
type Doubt = z.infer<typeof doubtSchema>

/** The account whose deletion was asked for on this device, for as long as the outcome is unknown. */
const inDoubt = defineStored({ name: 'deletionInDoubt', schema: doubtSchema.optional(), empty: undefined })

let underWay = false

const isSignedIn = (id: string) => useSession.getState().user?.id === id

const forgetAccount = async (id: string) => {
  if (isSignedIn(id)) {
    await signOut()
  }
  await eraseTracker(id)
  await inDoubt.remove()
}

/** Whether a read finds the account. It throws where the server does not say. */
const finds = (read: Promise<unknown>) =>
  read.then(() => true, (error: unknown) => (failedWith(error, 'unauthenticated', 'not_found') ? false : Promise.reject(error)))

/** An ended session alone proves nothing, and nor does a missing profile, which a suspension hides too. */
const stillExists = async ({ id, username }: Doubt) =>
  (isSignedIn(id) && (await finds(userService.me()))) || finds(listingService.profile(username))

/** Finds out what came of a deletion whose answer was lost, and erases the Tracker if the account is gone. Gives whether it did. */
export const settleDeletion = async () => {
  const doubt = underWay ? undefined : await inDoubt.read()
  if (!doubt) {
    return false
  }
  const exists = await stillExists(doubt)
  await (exists ? inDoubt.remove() : forgetAccount(doubt.id))
  return !exists
}

/** Deletes the account, then what this device holds of it. */
export const deleteAccount = async ({ id, username }: User) => {
  await inDoubt.write({ id, username: username ?? '' })
  underWay = true
  try {
    await accountService.remove().finally(() => {
      underWay = false
    })
  } catch (error) {
    if (await settleDeletion().catch(() => false)) {
      return
    }
    throw error
  }
  await forgetAccount(id)
}
