import { View } from 'react-native'
import { useTexts } from '@/hooks/useTexts'
import { commonTexts } from '@/lang/common'
import { useNetwork } from '@/stores/network'
import { makeStyles, sizes, space, useTheme } from '@/theme'
import { Icon } from './Icon'
import { Text } from './Text'

export const OfflineBar = () => {
  const t = useTexts(commonTexts)
  const styles = useStyles()
  const { colors } = useTheme()
  const { online, serviceDown } = useNetwork()
  if (online) {
    return null
  }
  return (
    <View role="status" aria-live="polite" style={styles.bar}>
      <Icon name="cloud-off" size={sizes.smallIcon} color={colors.tones.waiting.text} />
      <Text variant="label" tone="waiting">{t(serviceDown ? 'serviceDown' : 'offline')}</Text>
      <Text variant="small" tone="waiting">{t('offlineBar')}</Text>
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.sm,
    padding: 6,
    backgroundColor: colors.tones.waiting.fill,
  },
}))
