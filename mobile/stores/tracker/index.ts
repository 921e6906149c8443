export * from './reminders'
export * from './store'
