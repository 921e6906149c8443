import { planLimits } from '@slr/rules'
import { ItemList } from '@/components/tracker/ItemList'
import { UndoBar } from '@/components/tracker/UndoBar'
import { WhenOpen } from '@/components/tracker/WhenOpen'
import { Button, EmptyState, HeaderButton, IconButton, Notice, Screen, Text } from '@/components/ui'
import { useTexts } from '@/hooks/useTexts'
import { useTrackerAction } from '@/hooks/useTracker'
import { useUser } from '@/hooks/useUser'
import { trackerTexts } from '@/lang/tracker'
import type { ScreenProps } from '@/navigation/types'
import { haptics } from '@/platform/haptics'
import { checkRoom, dismissDamage, markDone, useTracker } from '@/stores/tracker'

const TrackerScreen = ({ navigation }: ScreenProps<'Tracker'>) => {
  const t = useTexts(trackerTexts)
  const { plan } = useUser()
  const { active, damaged, undoable } = useTracker()
  const mark = useTrackerAction(markDone, { onDone: haptics.success })
  const add = useTrackerAction(async () => checkRoom(plan), { onDone: () => navigation.navigate('TrackerItem') })
  const limit = planLimits[plan].privateItems

  const actions = (
    <>
      <HeaderButton icon="inventory-2" label={t('archive')} onPress={() => navigation.navigate('TrackerArchive')} />
      <HeaderButton icon="save" label={t('backup')} onPress={() => navigation.navigate('TrackerBackup')} />
    </>
  )
  const header = (
    <>
      <Notice icon="lock-outline" message={t('banner')} />
      {damaged && <Notice tone="bad" message={t('damaged')} action={{ label: t('understood'), onPress: dismissDamage }} />}
      {active.length > 0 && Number.isFinite(limit) && <Text variant="caption" color="muted">{t('used', { count: active.length, limit })}</Text>}
    </>
  )
  const footer = (
    <>
      {undoable && <UndoBar change={undoable} />}
      <Button icon="add" label={t('add')} onPress={add.run} />
    </>
  )

  return (
    <WhenOpen>
      <Screen local scroll={false} title={t('tracker')} actions={actions} footer={footer}>
        <ItemList
          items={active}
          header={header}
          empty={<EmptyState icon="event-note" title={t('empty')} message={t('emptyHint')} />}
          renderButton={(item) => <IconButton icon="check-circle-outline" label={t('markDone', { title: item.title })} onPress={() => mark.run(item)} />}
        />
      </Screen>
    </WhenOpen>
  )
}

export default TrackerScreen
