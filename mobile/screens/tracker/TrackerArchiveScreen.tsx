import { isPaidOff } from '@slr/rules'
import { ItemList } from '@/components/tracker/ItemList'
import { UndoBar } from '@/components/tracker/UndoBar'
import { WhenOpen } from '@/components/tracker/WhenOpen'
import { EmptyState, IconButton, Screen } from '@/components/ui'
import { useTexts } from '@/hooks/useTexts'
import { useTrackerAction } from '@/hooks/useTracker'
import { useUser } from '@/hooks/useUser'
import { trackerTexts } from '@/lang/tracker'
import { unarchiveItem, useTracker } from '@/stores/tracker'

const TrackerArchiveScreen = () => {
  const t = useTexts(trackerTexts)
  const { plan } = useUser()
  const { archived, undoable } = useTracker()
  const unarchive = useTrackerAction((id: string) => unarchiveItem(id, plan))

  return (
    <WhenOpen>
      <Screen local scroll={false} title={t('archive')} footer={undoable?.before.done && <UndoBar change={undoable} />}>
        <ItemList
          items={archived}
          empty={<EmptyState icon="inventory-2" title={t('emptyArchive')} message={t('emptyArchiveHint')} />}
          renderButton={(item) => !isPaidOff(item) && (
            <IconButton icon="unarchive" label={t('unarchive', { title: item.title })} onPress={() => unarchive.run(item.id)} />
          )}
        />
      </Screen>
    </WhenOpen>
  )
}

export default TrackerArchiveScreen
