export * from './readPastPayments'
