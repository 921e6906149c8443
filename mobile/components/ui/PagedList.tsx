import { memo, type ReactElement, type ReactNode } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import type { Pages } from '@/hooks/useRead'
import { useTexts } from '@/hooks/useTexts'
import { commonTexts } from '@/lang/common'
import { column, space } from '@/theme'
import { Button } from './Button'
import { Pending } from './Pending'
import { Stack } from './Stack'
import { useRefreshControl } from './useRefreshControl'

interface PagedListProps<Item> {
  pages: Pages<Item>
  renderItem: (item: Item, index: number) => ReactElement | null
  empty: ReactElement
  header?: ReactNode
  placeholder?: ReactNode
  /** How many rows fill the screen. The others are drawn after the first paint. */
  firstRows?: number
}

interface LineProps<Item> {
  item: Item
  index: number
  draw: PagedListProps<Item>['renderItem']
}

const drawLine = <Item extends object>({ item, index, draw }: LineProps<Item>) => draw(item, index)

/** The list draws all its rows again each time that it mounts a few more. */
const Line = memo(drawLine) as typeof drawLine

/** An endless list with pull to refresh, which mounts only the rows near the screen. Use it in `<Screen scroll={false}>`. */
export const PagedList = <Item extends { id: string }>({
  pages,
  renderItem,
  empty,
  header,
  placeholder,
  firstRows = 8,
}: PagedListProps<Item>) => {
  const t = useTexts(commonTexts)
  const refreshControl = useRefreshControl(pages.refetch)
  const { items, hasMore, loadingMore, loadMore, error } = pages
  return (
    <FlatList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => <Line item={item} index={index} draw={renderItem} />}
      ListHeaderComponent={header ? <Stack>{header}</Stack> : null}
      ListEmptyComponent={items ? empty : <Pending query={pages} placeholder={placeholder} />}
      ListFooterComponent={
        hasMore ? <Button needsServer="toRead" variant="text" label={t('showMore')} busy={loadingMore} onPress={loadMore} /> : null
      }
      onEndReached={hasMore && !error ? loadMore : undefined}
      onEndReachedThreshold={1}
      initialNumToRender={firstRows}
      windowSize={7}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { ...column, flexGrow: 1, gap: space.gap, padding: space.md },
})
