import { NavigationContext } from '@react-navigation/native'
import { use, useEffect, type ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { productTexts } from '@slr/lang'
import { useTexts } from '@/hooks/useTexts'
import { commonTexts } from '@/lang/common'
import { setPageTitle } from '@/platform/pageTitle'
import { column, makeStyles, sizes, space } from '@/theme'
import { HeaderButton } from './IconButton'
import { Text } from './Text'

interface TitleBarProps {
  title: string
  actions?: ReactNode
  /** A tab has nothing to go back to. */
  isTab: boolean
}

export const TitleBar = ({ title, actions, isTab }: TitleBarProps) => {
  const t = useTexts(commonTexts)
  const styles = useStyles()
  const { top } = useSafeAreaInsets()
  const navigation = use(NavigationContext)
  const hasBack = navigation && !isTab

  // Setting the title as a screen option would draw the whole navigator again.
  const appName = useTexts(productTexts)('appName')
  useEffect(() => {
    const name = () => navigation?.isFocused() && setPageTitle(title ? `${title} · ${appName}` : appName)
    name()
    return navigation?.addListener('focus', name)
  }, [navigation, title, appName])

  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View style={styles.bar}>
        {hasBack && (
          <HeaderButton
            icon="arrow-back"
            label={t('back')}
            onPress={() => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Home'))}
          />
        )}
        <Text
          variant="title"
          color="onHeader"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={[styles.title, !hasBack && styles.first]}
        >
          {title}
        </Text>
        {actions}
      </View>
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  header: { backgroundColor: colors.header },
  bar: { ...column, minHeight: sizes.header, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  title: { flex: 1, marginHorizontal: space.xs },
  first: { marginLeft: space.md },
}))
