import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

/** Draws a control that takes no touch and that a screen reader skips. */
export const Decoration = ({ children }: PropsWithChildren) => <View aria-hidden pointerEvents="none">{children}</View>
