import { backupCommands } from './backupCommands'
import { proCommands } from './proCommands'
import { reviewerCommands } from './reviewerCommands'

export const staffCommands = [...reviewerCommands, ...proCommands, ...backupCommands]
