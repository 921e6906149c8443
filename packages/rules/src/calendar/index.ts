export * from './days'
export * from './text'
export * from './zones'
