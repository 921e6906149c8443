import { userService } from '@/services/userService'
import { useDebounced } from './useDebounced'
import { useRead } from './useRead'

/** The people whose username starts with what is being typed. `settled` is true once the answer matches the text. */
export const useUserSearch = (typed: string) => {
  const text = typed.trim().replace(/^@/, '')
  const prefix = useDebounced(text, 200)
  const { data } = useRead({ key: ['userSearch', prefix], read: () => userService.search(prefix), enabled: prefix !== '', temporary: true })
  return { people: (text && data?.items) || [], settled: prefix === text && data !== undefined }
}
