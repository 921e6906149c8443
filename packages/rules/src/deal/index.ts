export * from './lead'
export * from './moves'
