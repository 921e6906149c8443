export * from './audit'
export * from './moderation'
export * from './review'
export * from './subjects'
