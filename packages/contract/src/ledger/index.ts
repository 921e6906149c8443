export * from './moves'
export * from './standing'
export * from './stored'
