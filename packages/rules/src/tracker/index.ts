export * from './backup'
export * from './debts'
export * from './items'
export * from './schedule'
