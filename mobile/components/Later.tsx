import { useDeferredValue, type ReactNode } from 'react'

interface LaterProps {
  /** What stands above it is short this time, so it is drawn at once. */
  inSight?: boolean
  children: ReactNode
}

/** The lower part of a long screen. It is drawn just after the first paint, in slices that a tap can interrupt. */
export const Later = ({ inSight = false, children }: LaterProps) => useDeferredValue(true, inSight) && children
