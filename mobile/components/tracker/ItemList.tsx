import type { ReactElement, ReactNode } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import type { PrivateItem } from '@slr/contract'
import { Stack } from '@/components/ui'
import { useDeviceToday } from '@/hooks/useTracker'
import { column, space } from '@/theme'
import { ItemRow } from './ItemRow'

interface ItemListProps {
  items: readonly PrivateItem[]
  renderButton: (item: PrivateItem) => ReactNode
  empty: ReactElement
  header?: ReactNode
}

/** Private items. Only the rows near the screen are mounted. */
export const ItemList = ({ items, renderButton, empty, header }: ItemListProps) => {
  const today = useDeviceToday()
  return (
    <FlatList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ItemRow item={item} today={today}>{renderButton(item)}</ItemRow>}
      ListHeaderComponent={header ? <Stack>{header}</Stack> : null}
      ListEmptyComponent={empty}
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { ...column, flexGrow: 1, gap: space.gap, padding: space.md },
})
