import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useEffect, useMemo, useState, type ComponentType } from 'react'
import { CrashBoundary } from '@/components/shell/Broken'
import { useInterruptedPick } from '@/hooks/useUploads'
import { dropWaitingLink, useLinks } from '@/stores/links'
import { useTheme } from '@/theme'
import { HomeTabs } from './HomeTabs'
import { followPath, linking, stateOfPath } from './linking'
import { navigationRef } from './navigate'
import { stackRoutes } from './routes'
import { screens } from './screens'

const Stack = createNativeStackNavigator()

const HOME = { routes: [{ name: 'Home' }] }

/** The signed-in app. It opens on the link that was waiting, and follows later ones. */
export const AppNavigator = () => {
  const { dark, colors } = useTheme()
  const [initialState] = useState(() => stateOfPath(useLinks.getState().path ?? '') ?? HOME)

  useEffect(() => {
    void dropWaitingLink()
    return useLinks.subscribe(({ path }) => {
      if (path) {
        void dropWaitingLink()
        followPath(path)
      }
    })
  }, [])
  useInterruptedPick()

  const theme = useMemo(() => {
    const { primary, page, card, text, border, error } = colors
    return { ...(dark ? DarkTheme : DefaultTheme), colors: { primary, background: page, card, text, border, notification: error } }
  }, [dark, colors])

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}>
        <Stack.Screen name="Home" component={HomeTabs} />
        {stackRoutes.map(([name]) => <Stack.Screen key={name} name={name} component={screens[name] as ComponentType} />)}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
