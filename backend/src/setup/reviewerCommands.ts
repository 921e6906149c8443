import { emailSchema, invalidField } from '@slr/contract'
import { grantReviewer, removeReviewer } from '@/services/moderation/reviewers'
import { mailboxOf } from '@/utils/mailbox'
import type { StaffCommand } from './staffCommand'

const readEmail = (typed: string) => {
  const { data } = emailSchema.safeParse(typed)
  if (!data) {
    throw invalidField('EMAIL', 'bad_email')
  }
  return mailboxOf(data)
}

export const reviewerCommands: StaffCommand[] = [
  {
    name: 'grant-reviewer',
    args: ['EMAIL'],
    summary: 'Let this address use the staff console',
    run: async (email) => `${(await grantReviewer(readEmail(email))).email} is a reviewer, and can sign in at /admin/.`,
  },
  {
    name: 'remove-reviewer',
    args: ['EMAIL'],
    summary: 'Take the reviewer role away, at once',
    run: async (email) => {
      if (!await removeReviewer(readEmail(email))) {
        throw invalidField('EMAIL', 'no_such_reviewer')
      }
      return `${readEmail(email)} is no longer a reviewer.`
    },
  },
]
