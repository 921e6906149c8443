import { SignInLink } from '@/models/SignInLink'
import { isDuplicateKey } from '@/models/transaction'
import { User } from '@/models/User'
import { mailboxOf } from '@/utils/mailbox'

const oddlySpelled = { email: /[^!-~]/ }

/** Format 3 stores each mailbox under one spelling. An account whose mailbox is taken keeps its spelling, and shares the mailbox. */
export const respellAddresses = async () => {
  await SignInLink.deleteMany(oddlySpelled)
  for await (const { _id, email = '' } of User.find(oddlySpelled, 'email').sort({ _id: 1 }).lean().cursor()) {
    const mailbox = mailboxOf(email)
    const share = () => User.updateOne({ _id, email }, { sharedMailbox: mailbox })
    // A restored backup has no unique index yet, and another server may be migrating too.
    await (await User.exists({ email: mailbox, _id: { $ne: _id } })
      ? share()
      : User.updateOne({ _id }, { email: mailbox }).catch((error: unknown) => (isDuplicateKey(error) ? share() : Promise.reject(error))))
  }
}
