import { StyleSheet, View } from 'react-native'
import { radius, space, useTheme, type Tone } from '@/theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface NoticeProps {
  message: string
  title?: string
  tone?: Tone
  icon?: IconName
  action?: { label: string, onPress: () => unknown }
}

const ICONS: Record<Tone, IconName> = {
  neutral: 'info-outline',
  active: 'info-outline',
  waiting: 'schedule',
  good: 'check-circle-outline',
  bad: 'error-outline',
}

/** A tinted message that stays on the screen. */
export const Notice = ({ message, title, tone = 'active', icon, action }: NoticeProps) => {
  const { text, fill } = useTheme().colors.tones[tone]
  return (
    <View role={tone === 'bad' ? 'alert' : undefined} style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name={icon ?? ICONS[tone]} size={20} color={text} />
      <View style={styles.words}>
        {!!title && <Text variant="label" tone={tone}>{title}</Text>}
        <Text variant="small" tone={tone}>{message}</Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" tone={tone} style={styles.link}>{action.label}</Text>
          </Touchable>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.gap, padding: space.md, borderRadius: radius.card },
  words: { flex: 1 },
  action: { alignSelf: 'flex-start', maxWidth: '100%', paddingVertical: space.md, marginBottom: -space.md },
  link: { textDecorationLine: 'underline' },
})
