export * from './currencies'
export * from './format'
export * from './limits'
export * from './parseAmount'
