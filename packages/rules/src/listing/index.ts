export * from './edits'
export * from './links'
export * from './search'
export * from './visibility'
