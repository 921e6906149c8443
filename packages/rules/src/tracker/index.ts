export * from './backup'
export * from './items'
