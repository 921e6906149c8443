import { View } from 'react-native'
import { useTexts } from '@/hooks/useTexts'
import { suspensionTexts } from '@/lang/suspension'
import { useSession } from '@/stores/session'
import { makeStyles, space } from '@/theme'
import { Text } from './Text'

/** Says why nothing can be changed, for as long as staff keep the account suspended. */
export const SuspendedBar = () => {
  const t = useTexts(suspensionTexts)
  const styles = useStyles()
  if (!useSession((state) => state.user?.suspendedAt)) {
    return null
  }
  return (
    <View role="status" aria-live="polite" style={styles.bar}>
      <Text variant="label" tone="bad" center>{t('title')}</Text>
      <Text variant="small" tone="bad" center>{t('hint')}</Text>
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  bar: { paddingVertical: space.sm, paddingHorizontal: space.md, backgroundColor: colors.tones.bad.fill },
}))
