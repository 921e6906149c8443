import type { ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

export interface RootProps {
  children: ReactNode
  /** Drawn over everything, dialogs included. */
  topmost: ReactNode
}

export const Root = ({ children, topmost }: RootProps) => <GestureHandlerRootView>{children}{topmost}</GestureHandlerRootView>
