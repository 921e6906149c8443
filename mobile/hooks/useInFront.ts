import { NavigationContext } from '@react-navigation/native'
import { use, useCallback, useSyncExternalStore } from 'react'

/** Whether no other screen covers this one. Outside the navigator, nothing can. */
export const useInFront = () => {
  const navigation = use(NavigationContext)
  const subscribe = useCallback((listener: () => void) => {
    const stops = [navigation?.addListener('focus', listener), navigation?.addListener('blur', listener)]
    return () => stops.forEach((stop) => stop?.())
  }, [navigation])
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true)
}
