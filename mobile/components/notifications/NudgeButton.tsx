import type { DealKind } from '@slr/contract'
import { Button } from '@/components/ui'
import { useNudge } from '@/hooks/useNotifications'
import { useTexts } from '@/hooks/useTexts'
import { reminderTexts } from '@/lang/notifications'

interface NudgeButtonProps {
  kind: DealKind
  refId: string
}

/** It stays tappable within the 24 hours: the server answers with the time that is left. */
export const NudgeButton = ({ kind, refId }: NudgeButtonProps) => {
  const t = useTexts(reminderTexts)
  const { run, busy } = useNudge(kind, refId)
  return <Button needsServer variant="secondary" icon="notifications-active" label={t('nudge')} busy={busy} onPress={() => run()} />
}
