import { transact } from '@/models/transaction'
import { grantPro } from '@/services/pro/proMembers'
import type { StaffCommand } from './staffCommand'

export const proCommands: StaffCommand[] = [
  {
    name: 'grant-pro',
    args: ['USERNAME'],
    summary: 'Move a person to Pro',
    run: async (username) => {
      const user = await transact((tx) => grantPro(tx, username.trim().replace(/^@/, '')))
      return `${user.username} is on Pro.`
    },
  },
]
