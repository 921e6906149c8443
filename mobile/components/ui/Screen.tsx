import { NavigationContext } from '@react-navigation/native'
import { use, type ReactNode } from 'react'
import { KeyboardAvoidingView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { column, makeStyles, space } from '@/theme'
import { FormScroll } from './FormScroll'
import { TitleBar } from './TitleBar'
import { OfflineBar } from './OfflineBar'
import { SuspendedBar } from './SuspendedBar'
import { useRefreshControl } from './useRefreshControl'

interface ScreenProps {
  title: string
  /** Header buttons. */
  actions?: ReactNode
  children?: ReactNode
  /** Stays in view under the content and above the keyboard. */
  footer?: ReactNode
  /** False where the content scrolls by itself, as a list does. It then fills the screen. */
  scroll?: boolean
  onRefresh?: () => Promise<unknown>
  /** The screen needs no server, so it has no Offline bar. */
  local?: boolean
}

/** The frame of every screen: header, Offline bar, one centred column, clear of the keyboard and the safe areas. */
export const Screen = ({ title, actions, children, footer, scroll = true, onRefresh, local }: ScreenProps) => {
  const styles = useStyles()
  const { bottom, left, right } = useSafeAreaInsets()
  const isTab = use(NavigationContext)?.getState().type === 'tab'
  const refreshControl = useRefreshControl(onRefresh)

  // Android draws edge to edge and no longer resizes the window for the keyboard, so both platforms pad.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <TitleBar title={title} actions={actions} isTab={isTab} />
      {!local && <OfflineBar />}
      {!local && <SuspendedBar />}
      <View style={[styles.body, { paddingLeft: left, paddingRight: right }]}>
        {scroll
          ? <FormScroll tabIndex={0} refreshControl={refreshControl} contentContainerStyle={styles.content}>{children}</FormScroll>
          : children}
      </View>
      <View style={[!!footer && styles.footer, { paddingBottom: isTab ? 0 : bottom }]}>
        {!!footer && <View style={styles.footerColumn}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  )
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  content: { ...column, flexGrow: 1, gap: space.gap, padding: space.md, paddingBottom: space.xl },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
  footerColumn: { ...column, gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.gap },
}))
