import { WhenOpen } from '@/components/tracker/WhenOpen'
import { Button, Dialog, Screen, Section, Text } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { useSaveBackup, useSaveUnreadable, useTrackerRestore } from '@/hooks/useTracker'
import { trackerTexts } from '@/lang/tracker'
import { useBackups } from '@/stores/tracker'

const Backup = () => {
  const t = useTexts(trackerTexts)
  const format = useFormat()
  const { savedAt } = useBackups()
  const save = useSaveBackup()
  const { restore, outcome, dismiss } = useTrackerRestore()
  const saveUnreadable = useSaveUnreadable()
  return (
    <Screen local title={t('backup')}>
      <Section icon="file-download" title={t('saveTitle')}>
        <Text color="muted">{t('saveHint')}</Text>
        <Button label={t('saveBackup')} busy={save.busy} onPress={save.run} />
        {!!savedAt && <Text variant="small" color="muted">{t('lastSaved', { day: format.dayOf(savedAt) })}</Text>}
      </Section>
      <Section icon="file-upload" title={t('restoreTitle')}>
        <Text color="muted">{t('restoreHint')}</Text>
        <Button variant="secondary" label={t('restore')} busy={restore.busy} onPress={restore.run} />
      </Section>
      {saveUnreadable && (
        <Section icon="report-problem" title={t('unreadableTitle')}>
          <Text color="muted">{t('unreadableHint')}</Text>
          <Button variant="secondary" label={t('saveUnreadable')} onPress={saveUnreadable.run} />
        </Section>
      )}
      {outcome && <Dialog title={outcome.title} onClose={dismiss}>{outcome.lines.map((line) => <Text key={line}>{line}</Text>)}</Dialog>}
    </Screen>
  )
}

const TrackerBackupScreen = () => <WhenOpen><Backup /></WhenOpen>

export default TrackerBackupScreen
