import { useMemo } from 'react'
import { trackerDirections, type PrivateItem } from '@slr/contract'
import { isBackupDue, planLimits, trackerTotals } from '@slr/rules'
import { Button, Card, Fact, Inline, Notice, Text } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { useSaveBackup } from '@/hooks/useTracker'
import { useUser } from '@/hooks/useUser'
import { trackerTexts } from '@/lang/tracker'
import { storageMayLapse } from '@/platform/lastingStorage'
import { dismissDamage, noteBackup, useBackups, useTracker } from '@/stores/tracker'

interface ItemsProps {
  active: readonly PrivateItem[]
}

const Totals = ({ active }: ItemsProps) => {
  const t = useTexts(trackerTexts)
  const { money } = useFormat()
  const totals = useMemo(() => trackerTotals(active), [active])
  return (
    <Card>
      {trackerDirections.map((direction) => {
        const sums = totals.filter((total) => total[direction] > 0).map((total) => money(total[direction], total.currency))
        return sums.length > 0 && <Fact key={direction} strong label={t(direction)} value={sums.join(' + ')} />
      })}
      <Text variant="caption" color="muted">{t('totalsHint')}</Text>
    </Card>
  )
}

const BackupReminder = ({ active }: ItemsProps) => {
  const t = useTexts(trackerTexts)
  const { id } = useUser()
  const history = useBackups()
  const save = useSaveBackup()
  return isBackupDue(active, history, new Date().toISOString()) && (
    <Card>
      <Text variant="small">{t(history.savedAt ? 'backupOld' : 'backupNone')}</Text>
      <Inline>
        <Button small variant="secondary" label={t('saveNow')} busy={save.busy} onPress={save.run} />
        <Button small variant="text" label={t('later')} onPress={() => noteBackup(id, 'putOffAt')} />
      </Inline>
    </Card>
  )
}

/** What stands above the list: where the items are kept, what could lose them, and what they add up to. */
export const Overview = () => {
  const t = useTexts(trackerTexts)
  const { active, damaged } = useTracker()
  const limit = planLimits[useUser().plan].privateItems
  const count = active.length
  return (
    <>
      <Notice icon="lock-outline" message={t('banner')} />
      {storageMayLapse() && <Notice tone="waiting" icon="warning-amber" message={t(count > 0 ? 'lapseMove' : 'lapseSteps')} />}
      {damaged && <Notice tone="bad" message={t('damaged')} action={{ label: t('understood'), onPress: dismissDamage }} />}
      <BackupReminder active={active} />
      {count > 1 && <Totals active={active} />}
      {count > 0 && Number.isFinite(limit) && (
        <Text variant="caption" color="muted">{t(count > limit ? 'overLimit' : 'used', { count, limit, excess: count - limit + 1 })}</Text>
      )}
    </>
  )
}
