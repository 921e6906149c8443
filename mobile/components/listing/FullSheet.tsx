import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { HeaderButton, Text } from '@/components/ui'
import { Overlay } from '@/components/ui/Overlay'
import { useTexts } from '@/hooks/useTexts'
import { commonTexts } from '@/lang/common'
import { makeStyles, sizes, space } from '@/theme'

interface FullSheetProps {
  title: string
  /** On black, for photos. */
  dark?: boolean
  onClose: () => void
  children: ReactNode
}

/** A layer over the whole screen, which leaves the screen under it as it is. */
export const FullSheet = ({ title, dark, onClose, children }: FullSheetProps) => {
  const t = useTexts(commonTexts)
  const styles = useStyles()
  const { top, bottom } = useSafeAreaInsets()
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={[styles.sheet, dark && styles.dark, { paddingBottom: bottom }]}>
        <View style={[styles.bar, dark && styles.dark, { paddingTop: top, minHeight: sizes.header + top }]}>
          <HeaderButton icon="close" label={t('close')} onPress={onClose} />
          <Text variant="title" color="onHeader" role="heading" numberOfLines={1} style={styles.title}>{title}</Text>
        </View>
        {children}
      </View>
    </Overlay>
  )
}

const useStyles = makeStyles((colors) => ({
  sheet: { flex: 1, backgroundColor: colors.page },
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs, backgroundColor: colors.header },
  dark: { backgroundColor: colors.viewer },
  title: { flex: 1 },
}))
