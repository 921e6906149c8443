import { queryClient } from './queries'

/** Someone else's listing, or a rental, that came with protected details. Only its owner gets a listing's link token. */
const holdsDetails = (data: unknown): data is { protectedDetails: unknown } =>
  typeof data === 'object' && data !== null && 'protectedDetails' in data && !('linkToken' in data)

/** Drops other people's protected details from memory when a rental ends. The server gives back those that may still be seen. */
export const withdrawProtectedDetails = () => {
  for (const { queryKey, state: { data } } of queryClient.getQueryCache().getAll()) {
    if (holdsDetails(data)) {
      const { protectedDetails, ...rest } = data
      queryClient.setQueryData(queryKey, rest)
      void queryClient.invalidateQueries({ queryKey, exact: true })
    }
  }
}
