import { getPathFromState } from '@react-navigation/native'
import { newsScreenSchema, supportThreadId } from '@slr/contract'
import type { TapTarget } from '@/platform/push/types'
import { openLink } from '@/stores/links'
import type { Screens } from '@/stores/notifications/news'
import { useSession } from '@/stores/session'
import { linking } from './linking'
import { navigationRef } from './navigate'
import type { RootParams } from './types'

type Destination = { [Name in keyof RootParams]: { name: Name, params?: RootParams[Name] } }[keyof RootParams]

const destinations: Record<TapTarget['screen'], (refId: string) => Destination> = {
  loan: (id) => ({ name: 'Loan', params: { id } }),
  rental: (id) => ({ name: 'Rental', params: { id } }),
  loan_agreement: (refId) => ({ name: 'Agreement', params: { kind: 'loan', refId } }),
  rental_agreement: (refId) => ({ name: 'Agreement', params: { kind: 'rental', refId } }),
  chat: (threadId) => ({ name: 'Chat', params: { threadId } }),
  support: (threadId) => ({ name: 'Chat', params: { threadId } }),
  listing: (id) => ({ name: 'Listing', params: { id } }),
  identity: () => ({ name: 'IdentityVerification' }),
  notifications: () => ({ name: 'Notifications' }),
  tracker: () => ({ name: 'Home', params: { screen: 'Tracker' } }),
}

const frontRoute = () => (navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined)

const isInFront = ({ screen, refId }: TapTarget) => {
  const { name, params = {} } = destinations[screen](refId)
  const front = frontRoute()
  const frontParams: Record<string, unknown> = { ...front?.params }
  return front?.name === name && Object.entries(params).every(([key, value]) => frontParams[key] === value)
}

/** A tap goes by way of a link, which waits for sign-in where it must. */
const open = ({ screen, refId }: TapTarget) => {
  const route = screen === 'tracker' ? { name: 'Home', state: { routes: [{ name: 'Tracker' }] } } : destinations[screen](refId)
  openLink(getPathFromState({ routes: [route] }, linking.config))
}

export const newsScreens: Screens = { open, isInFront }

/** The news that leads to the screen in front. The history is left out, as its rows are read one by one. */
export const newsInFront = () => {
  const params: Record<string, unknown> = { ...frontRoute()?.params }
  const refId = [params.id, params.refId, params.threadId].find((value) => typeof value === 'string')
  const others = ['notifications', refId === supportThreadId(useSession.getState().user?.id ?? '') ? 'chat' : 'support']
  const screen = newsScreenSchema.options.find((option) => !others.includes(option) && isInFront({ screen: option, refId: refId ?? '' }))
  return screen && { screen, refId }
}
