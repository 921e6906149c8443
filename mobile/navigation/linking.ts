import { CommonActions, getPathFromState, getStateFromPath, StackActions, type LinkingOptions } from '@react-navigation/native'
import { navigationRef } from './navigate'
import { stackRoutes, tabRoutes } from './routes'
import type { Route, RootParams } from './types'

const pathsOf = (routes: readonly (readonly [string, Route])[]) =>
  Object.fromEntries(routes.map(([name, { path, alias, parse }]) => [name, { path, alias, parse }]))

type Linking = LinkingOptions<RootParams>

const config: Linking['config'] = {
  path: 'app',
  initialRouteName: 'Home',
  screens: { Home: { screens: pathsOf(tabRoutes) }, ...pathsOf(stackRoutes) },
}

/** Keeps a browser's address in step. Incoming links go through the link store instead, which holds them until sign-in. */
export const linking: Linking = { prefixes: [], config, getInitialURL: () => null, subscribe: () => () => {} }

/** The screens that a path opens, over Home. Undefined where it is unknown or malformed. */
export const stateOfPath = (path: string) => {
  try {
    return getStateFromPath(path, config)
  } catch {
    return undefined
  }
}

/** The path of the screen in front. */
export const currentPath = () => {
  const { name = 'Home', params } = navigationRef.getCurrentRoute() ?? {}
  return getPathFromState({ routes: [{ name, params }] }, config)
}

/** Opens a path over the current screens, unless it is the one in front. */
export const followPath = (path: string) => {
  const target = stateOfPath(path)?.routes.at(-1)
  const tab = target?.state?.routes[0]
  const current = navigationRef.getCurrentRoute()
  if (tab) {
    navigationRef.dispatch(CommonActions.navigate('Home', { screen: tab.name, params: tab.params }, { pop: true }))
  } else if (target && JSON.stringify([target.name, target.params]) !== JSON.stringify([current?.name, current?.params])) {
    navigationRef.dispatch(StackActions.push(target.name, target.params))
  }
}
