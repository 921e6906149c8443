import { use, useRef, useState, type ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import type { Pages } from '@/hooks/useRead'
import { useTexts } from '@/hooks/useTexts'
import { commonTexts } from '@/lang/common'
import { Button } from './Button'
import { RevealContext } from './FormScroll'

interface RowWindowProps<Row> extends Pick<ViewProps, 'role' | 'aria-label' | 'style'> {
  rows: Row[]
  /** The row at which it opens, and how many it then shows. */
  start?: number
  first: number
  /** The buttons' words, where the rows are not newest first. */
  labels?: { before: string, after: string }
  /** Where the server has more rows. */
  pages?: Pick<Pages<unknown>, 'hasMore' | 'loadingMore' | 'loadMore'>
  renderRow: (row: Row, place: { isFirst: boolean, isLast: boolean }) => ReactNode
}

const STEP = 20
const MOST_ROWS = 60

/** A long list inside a screen that scrolls. It grows at either end up to a bound, and then turns to a fresh stretch. */
export const RowWindow = <Row extends object>({ rows, start = 0, first, labels, pages, renderRow, ...list }: RowWindowProps<Row>) => {
  const t = useTexts(commonTexts)
  const reveal = use(RevealContext)
  const top = useRef<View>(null)
  const [chosen, choose] = useState<[number, number]>()
  const [from, wanted] = chosen && chosen[0] < rows.length ? chosen : [start, start + first]
  const to = Math.min(wanted, rows.length)
  const isFull = to - from + STEP > MOST_ROWS

  const showBefore = () => choose([Math.max(0, from - STEP), isFull ? from : to])

  const showAfter = () => {
    if (pages?.hasMore && to + STEP > rows.length) {
      pages.loadMore()
    }
    // A fresh stretch begins with the row that ended the last.
    choose([isFull ? to - 1 : from, to + STEP])
    if (isFull) {
      reveal(top.current)
    }
  }

  const shown = rows.slice(from, to)
  return (
    <View ref={top} collapsable={false}>
      {from > 0 && <Button small variant="text" label={labels?.before ?? t('showNewer')} onPress={showBefore} />}
      <View {...list}>{shown.map((row, index) => renderRow(row, { isFirst: index === 0, isLast: index === shown.length - 1 }))}</View>
      {(to < rows.length || pages?.hasMore) && (
        <Button
          small
          variant="text"
          needsServer={to === rows.length && 'toRead'}
          label={labels?.after ?? t('showMore')}
          busy={pages?.loadingMore}
          onPress={showAfter}
        />
      )}
    </View>
  )
}
