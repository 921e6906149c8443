import Toast, { type ToastShowParams } from 'react-native-toast-message'
import { haptics } from '@/platform/haptics'

interface NewsOptions {
  detail?: string
  onPress?: () => void
  /** Whether the person has reached what it announces, which it would then only cover. */
  isSpent?: () => boolean
}

let isShownSpent: NewsOptions['isSpent']

const show = (params: ToastShowParams, isSpent?: NewsOptions['isSpent']) => {
  isShownSpent = isSpent
  Toast.show(params)
}

/** Brief notices under the header. */
export const toast = {
  success: (message: string) => {
    haptics.success()
    show({ type: 'success', text1: message })
  },
  error: (message: string) => {
    haptics.error()
    show({ type: 'error', text1: message, visibilityTime: 6000 })
  },
  /** News, with a second line and an action where there are any. */
  info: (message: string, { detail, onPress, isSpent }: NewsOptions = {}) =>
    show({ type: 'info', text1: message, text2: detail, props: { action: onPress } }, isSpent),
  hideIfSpent: () => {
    if (isShownSpent?.()) {
      isShownSpent = undefined
      Toast.hide()
    }
  },
}
