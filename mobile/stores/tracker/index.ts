export { noteBackup, useBackups } from './backups'
export { TRACKER_PREFIX } from './pages'
export * from './reminders'
export * from './store'
