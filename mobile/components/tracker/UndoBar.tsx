import { StyleSheet, View } from 'react-native'
import { Button, IconButton, Text } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { useTrackerAction } from '@/hooks/useTracker'
import { commonTexts } from '@/lang/common'
import { trackerTexts } from '@/lang/tracker'
import { dismissUndo, undo, type Undoable } from '@/stores/tracker'

interface UndoBarProps {
  change: Undoable
}

/** Says what was just marked done or deleted. It stays until the next change, so nobody has to race it. */
export const UndoBar = ({ change: { before: { title }, after } }: UndoBarProps) => {
  const t = useTexts(trackerTexts)
  const common = useTexts(commonTexts)
  const format = useFormat()
  const undoing = useTrackerAction(undo)
  const message = after
    ? t(after.done ? 'archivedItem' : 'movedOn', { title, date: format.day(after.nextDue) })
    : t('deletedItem', { title })
  return (
    <View style={styles.bar}>
      <Text variant="small" role="status" aria-live="polite" numberOfLines={3} style={styles.message}>{message}</Text>
      <Button small variant="text" label={t('undo')} onPress={undoing.run} />
      <IconButton icon="close" color="muted" label={common('close')} onPress={dismissUndo} />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1 },
})
