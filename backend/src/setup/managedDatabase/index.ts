export { openManagedDatabase } from './lasting'
export { openThrowawayDatabase } from './throwaway'
