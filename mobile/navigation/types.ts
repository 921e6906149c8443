import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'
import type { AccountParams } from './routes/account'
import type { BadgeParams } from './routes/badges'
import type { ConversationParams } from './routes/conversation'
import type { InboxParams } from './routes/inbox'
import type { ListingParams } from './routes/listings'
import type { LoanParams } from './routes/loans'
import type { NotificationParams } from './routes/notifications'
import type { RentalParams } from './routes/rentals'
import type { TrackerParams } from './routes/tracker'

type Params = AccountParams
  & BadgeParams
  & ConversationParams
  & InboxParams
  & ListingParams
  & LoanParams
  & NotificationParams
  & RentalParams
  & TrackerParams

export const tabNames = ['Loans', 'Rent', 'Tracker', 'Inbox', 'Profile'] as const
export type TabName = (typeof tabNames)[number]

export type TabParams = Pick<Params, TabName>
export type RootParams = {
  [Name in Exclude<keyof Params, TabName> | 'Home']: Name extends keyof Params ? Params[Name] : NavigatorScreenParams<TabParams> | undefined
}

/** The props of a screen, by its route's name. */
export type ScreenProps<Name extends keyof Params> = Name extends TabName
  ? CompositeScreenProps<BottomTabScreenProps<TabParams, Name>, NativeStackScreenProps<RootParams>>
  : Name extends keyof RootParams ? NativeStackScreenProps<RootParams, Name> : never

export type RouteName = keyof Params

export type Screens = { [Name in RouteName]: (props: ScreenProps<Name>) => ReactNode }

export interface Route {
  /** Its link under /app/. Other params go in the query. */
  path: string
  /** Further paths that open it. */
  alias?: string[]
  /** Reads the params that are not strings. */
  parse?: Record<string, (text: string) => unknown>
}

/** One feature's links, by screen. */
export type Routes<Own> = Record<keyof Own, Route>

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types its hooks through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only an interface merges.
    interface RootParamList extends RootParams {}
  }
}
