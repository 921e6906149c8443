import { useState } from 'react'
import { RefreshControl } from 'react-native'
import { useOnline } from '@/stores/network'
import { useTheme } from '@/theme'

/** Pull to refresh. It spins only for the person's own pull, never for a refresh in the background. */
export const useRefreshControl = (refresh?: () => Promise<unknown>) => {
  const { colors } = useTheme()
  const online = useOnline()
  const [refreshing, setRefreshing] = useState(false)

  const onRefresh = async () => {
    setRefreshing(true)
    await refresh?.()
    setRefreshing(false)
  }

  return (
    refresh && (
      <RefreshControl refreshing={refreshing && online} onRefresh={onRefresh} tintColor={colors.primary} colors={[colors.header]} />
    )
  )
}
