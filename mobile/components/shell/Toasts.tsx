import { useEffect } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message'
import { Icon, Text, Touchable, type IconName } from '@/components/ui'
import { makeStyles, radius, sizes, space, useTheme, type Tone } from '@/theme'

type ToastParams = ToastConfigParams<{ action?: () => void }>

const Message = ({ text1 = '', text2, props: { action }, hide, tone, icon }: ToastParams & { tone: Tone, icon: IconName }) => {
  const styles = useStyles()
  const { text, fill } = useTheme().colors.tones[tone]
  const look = [styles.toast, { backgroundColor: fill, borderColor: text }]

  useEffect(() => AccessibilityInfo.announceForAccessibility(text1), [text1])

  const content = (
    <>
      <Icon name={icon} size={22} color={text} />
      <View role="alert" style={styles.words}>
        <Text variant="label" tone={tone}>{text1}</Text>
        {!!text2 && <Text variant="small" tone={tone} numberOfLines={3}>{text2}</Text>}
      </View>
    </>
  )
  const act = () => {
    hide()
    action?.()
  }
  return action
    ? <Touchable aria-label={[text1, text2].filter(Boolean).join('. ')} onPress={act} style={look}>{content}</Touchable>
    : <View style={[look, styles.untouchable]}>{content}</View>
}

const config: ToastConfig = {
  success: (params) => params.isVisible && <Message {...params} tone="good" icon="check-circle" />,
  error: (params) => params.isVisible && <Message {...params} tone="bad" icon="error" />,
  info: (params) => params.isVisible && <Message {...params} tone="active" icon="notifications" />,
}

/** Where toasts appear: under the header, clear of its buttons, the keyboard and the main action. */
export const Toasts = () => <Toast config={config} topOffset={useSafeAreaInsets().top + sizes.header + space.sm} />

const useStyles = makeStyles(() => ({
  toast: {
    width: '92%',
    maxWidth: sizes.column - space.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  untouchable: { pointerEvents: 'none' },
  words: { flex: 1 },
}))
