export { TRACKER_PREFIX } from './pages'
export * from './reminders'
export * from './store'
