import type { StaffCommand } from './staffCommand'

export const backupCommands: StaffCommand[] = []
