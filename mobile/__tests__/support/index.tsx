import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { render } from '@testing-library/react-native'
import { signUp } from '@slr/testkit/jest'
import { Providers } from '@/components/shell/Providers'
import { Gate } from '@/navigation/Gate'
import { navigationRef } from '@/navigation/navigate'
import { openLink } from '@/stores/links'
import { restoreSession, signIn } from '@/stores/session'

export { nextMail, signUp, staff } from '@slr/testkit/jest'
export { nextPhoto, setOnline } from './device'
export { answer, networkFault, refusal, requests } from './network'

/** Signs the app in, as a new account on the real server or as one from `signUp`. */
export const signInAs = async (who) => {
  const person = typeof who === 'string' ? await signUp(who) : who
  await restoreSession()
  await signIn({ user: person.user, accessToken: person.accessToken, refreshToken: person.refreshToken })
  return person
}

/** Renders the whole app at a link, such as `loans/ID`. */
export const renderApp = (link = '') => {
  openLink(link)
  return render(<Providers><Gate /></Providers>)
}

const Stack = createNativeStackNavigator()

/** Renders one component as a screen of its own. */
export const renderPart = (element) => render(
  <Providers>
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Part">{() => element}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  </Providers>,
)

/** The name and params of the screen in front. */
export const currentRoute = () => (navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined)
