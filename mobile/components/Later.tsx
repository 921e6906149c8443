import { useDeferredValue, type PropsWithChildren } from 'react'

/** The lower part of a long screen. It is drawn just after the first paint, in slices that a tap can interrupt. */
export const Later = ({ children }: PropsWithChildren) => useDeferredValue(true, false) && children
