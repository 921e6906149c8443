export * from './heldWords'
export * from './usernames'
export * from './requiredDocuments'
export * from './suspension'
