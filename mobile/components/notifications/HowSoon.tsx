import { Platform } from 'react-native'
import { Section, Text } from '@/components/ui'
import { useTexts } from '@/hooks/useTexts'
import { reachTexts } from '@/lang/notifications'
import { usePermission } from '@/stores/notifications/permission'

interface HowSoonProps {
  /** Whether the person wants emails. */
  email: boolean
  reach?: { push: boolean, email: boolean }
}

const withoutPush = Platform.select({ ios: 'closedIos', android: 'closedAndroid', default: 'closedBrowser' } as const)

/** Says how soon this device hears of news, given its permission and what the server has turned on. */
export const HowSoon = ({ email, reach }: HowSoonProps) => {
  const t = useTexts(reachTexts)
  const allowed = usePermission().permission === 'granted'
  if (!reach) {
    return null
  }
  const closed = reach.push ? 'closedPush' : withoutPush
  const emailed = allowed && reach.push ? 'emailLater' : 'emailSoon'
  return (
    <Section title={t('title')} icon="timer">
      <Text variant="small">{t('open')}</Text>
      <Text variant="small">{t(allowed ? closed : 'closedOff')}</Text>
      {allowed && Platform.OS !== 'web' && <Text variant="small">{t('reminders')}</Text>}
      <Text variant="small">{t(email && reach.email ? emailed : 'emailNever')}</Text>
    </Section>
  )
}
