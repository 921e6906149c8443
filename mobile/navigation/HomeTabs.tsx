import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useEffect, type ComponentType } from 'react'
import { useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { CrashBoundary } from '@/components/shell/Broken'
import { Icon, type IconName } from '@/components/ui'
import { readBrowseAhead } from '@/hooks/listing/useBrowse'
import { useInbox } from '@/hooks/useInbox'
import { useTexts } from '@/hooks/useTexts'
import { tabTexts } from '@/lang/navigation'
import { makeStyles, sizes, space, useTheme } from '@/theme'
import { screens } from './screens'
import { tabNames, type TabName, type TabParams } from './types'

const Tabs = createBottomTabNavigator<TabParams>()

const ICONS: Record<TabName, IconName> = { Loans: 'payments', Rent: 'vpn-key', Tracker: 'event-note', Inbox: 'inbox', Profile: 'person' }
const BAR_HEIGHT = 56

export const HomeTabs = () => {
  const t = useTexts(tabTexts)
  const styles = useStyles()
  const { colors } = useTheme()
  const { bottom } = useSafeAreaInsets()
  const { width } = useWindowDimensions()
  const waiting = useInbox().count
  useEffect(readBrowseAhead, [])

  const optionsOf = (name: TabName) => {
    const count = name === 'Inbox' ? waiting : 0
    return {
      tabBarLabel: t(name),
      tabBarAccessibilityLabel: count ? t('waiting', { tab: t(name), count }) : t(name),
      tabBarBadge: count > 99 ? '99+' : count || undefined,
      tabBarIcon: ({ color }: { color: string }) => <Icon name={ICONS[name]} color={color} />,
    }
  }

  return (
    <Tabs.Navigator
      backBehavior="history"
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: { height: BAR_HEIGHT + bottom, paddingHorizontal: Math.max(0, (width - sizes.column) / 2) },
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
      }}
    >
      {tabNames.map((name) => <Tabs.Screen key={name} name={name} component={screens[name] as ComponentType} options={optionsOf(name)} />)}
    </Tabs.Navigator>
  )
}

const useStyles = makeStyles((colors) => ({
  // Reaches into the tab's padding, so that large text is not cut short.
  label: { maxWidth: '120%', marginHorizontal: -space.xs, fontFamily: 'System', fontSize: 12, lineHeight: 16, fontWeight: '600' },
  badge: { backgroundColor: colors.error, color: colors.onError, fontSize: 12, fontWeight: '700' },
}))
