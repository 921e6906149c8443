import type { PropsWithChildren } from 'react'

/** Draws a control that takes no touch or focus and that a screen reader skips. */
export const Decoration = ({ children }: PropsWithChildren) => <div inert aria-hidden style={{ display: 'flex' }}>{children}</div>
