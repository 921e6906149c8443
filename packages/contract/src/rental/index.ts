export * from './api'
export * from './events'
export * from './inputs'
export * from './records'
