import type { StaffCommand } from './staffCommand'

export const proCommands: StaffCommand[] = []
