import { ItemList } from '@/components/tracker/ItemList'
import { Overview } from '@/components/tracker/Overview'
import { UndoBar } from '@/components/tracker/UndoBar'
import { WhenOpen } from '@/components/tracker/WhenOpen'
import { Button, EmptyState, HeaderButton, IconButton, Screen } from '@/components/ui'
import { useTexts } from '@/hooks/useTexts'
import { useStartItem, useTrackerAction } from '@/hooks/useTracker'
import { trackerTexts } from '@/lang/tracker'
import type { ScreenProps } from '@/navigation/types'
import { haptics } from '@/platform/haptics'
import { markDone, useTracker } from '@/stores/tracker'

const TrackerScreen = ({ navigation }: ScreenProps<'Tracker'>) => {
  const t = useTexts(trackerTexts)
  const { active, undoable } = useTracker()
  const mark = useTrackerAction(markDone, { onDone: haptics.success })
  const add = useStartItem(() => navigation.navigate('TrackerItem'))

  const actions = (
    <>
      <HeaderButton icon="inventory-2" label={t('archive')} onPress={() => navigation.navigate('TrackerArchive')} />
      <HeaderButton icon="save" label={t('backup')} onPress={() => navigation.navigate('TrackerBackup')} />
    </>
  )
  const footer = (
    <>
      {undoable && <UndoBar change={undoable} />}
      <Button icon="add" label={t('add')} onPress={add} />
    </>
  )

  return (
    <WhenOpen>
      <Screen local scroll={false} title={t('tracker')} actions={actions} footer={footer}>
        <ItemList
          items={active}
          header={<Overview />}
          empty={<EmptyState icon="event-note" title={t('empty')} message={t('emptyHint')} />}
          renderButton={(item) => (
            <IconButton icon="check-circle-outline" label={t('markDone', { title: item.title })} onPress={() => mark.run(item)} />
          )}
        />
      </Screen>
    </WhenOpen>
  )
}

export default TrackerScreen
