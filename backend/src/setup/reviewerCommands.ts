import type { StaffCommand } from './staffCommand'

export const reviewerCommands: StaffCommand[] = []
