export * from './Badges'
export * from './IdentityRow'
export * from './OwnershipSection'
export * from './ReportAndBlock'
