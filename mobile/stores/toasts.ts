import Toast from 'react-native-toast-message'
import { haptics } from '@/platform/haptics'

/** Brief notices under the header. */
export const toast = {
  success: (message: string) => {
    haptics.success()
    Toast.show({ type: 'success', text1: message })
  },
  error: (message: string) => {
    haptics.error()
    Toast.show({ type: 'error', text1: message, visibilityTime: 6000 })
  },
  /** News, with a second line and an action where there are any. */
  info: (message: string, { detail, onPress }: { detail?: string, onPress?: () => void } = {}) =>
    Toast.show({ type: 'info', text1: message, text2: detail, props: { action: onPress } }),
}
