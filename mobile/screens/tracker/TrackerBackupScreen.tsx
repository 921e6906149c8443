import { WhenOpen } from '@/components/tracker/WhenOpen'
import { Button, Notice, Screen, Section, Text } from '@/components/ui'
import { useTexts } from '@/hooks/useTexts'
import { useTrackerBackup } from '@/hooks/useTracker'
import { trackerTexts } from '@/lang/tracker'

const Backup = () => {
  const t = useTexts(trackerTexts)
  const { save, restore, restored, problem, saveUnreadable } = useTrackerBackup()
  return (
    <Screen local title={t('backup')}>
      <Section icon="file-download" title={t('saveTitle')}>
        <Text color="muted">{t('saveHint')}</Text>
        <Button label={t('saveBackup')} busy={save.busy} onPress={save.run} />
      </Section>
      <Section icon="file-upload" title={t('restoreTitle')}>
        <Text color="muted">{t('restoreHint')}</Text>
        <Button variant="secondary" label={t('restore')} busy={restore.busy} onPress={restore.run} />
        {restored !== undefined && <Notice tone="good" message={t('restored', { count: restored })} />}
        {problem && <Notice tone="bad" {...problem} />}
      </Section>
      {saveUnreadable && (
        <Section icon="report-problem" title={t('unreadableTitle')}>
          <Text color="muted">{t('unreadableHint')}</Text>
          <Button variant="secondary" label={t('saveUnreadable')} onPress={saveUnreadable.run} />
        </Section>
      )}
    </Screen>
  )
}

const TrackerBackupScreen = () => <WhenOpen><Backup /></WhenOpen>

export default TrackerBackupScreen
