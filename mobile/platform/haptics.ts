import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics'

// A device without a motor is no reason to fail an action.
const quietly = (feedback: Promise<void>) => void feedback.catch(() => {})

export const haptics = {
  success: () => quietly(notificationAsync(NotificationFeedbackType.Success)),
  error: () => quietly(notificationAsync(NotificationFeedbackType.Error)),
  select: () => quietly(selectionAsync()),
}
