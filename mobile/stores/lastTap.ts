import { create } from 'zustand'

export interface Point {
  x: number
  y: number
}

/** How far from the first tap, in points, the second of a double tap can land. */
export const TAP_REACH = 36

/** Where the finger has just been, for as long as another tap there would be half of a double tap. */
export const useLastTap = create<{ at?: Point }>(() => ({}))

/** Notes a tap, and says whether it counts. A key or a screen reader presses at no point, and always counts. */
export const admitTap = ({ x, y }: Partial<Point>) => {
  if (!x || !y) {
    return true
  }
  const { at } = useLastTap.getState()
  // A phone picks a touch's target before a busy app has drawn the shield, so some second taps get this far.
  if (at && Math.abs(at.x - x) <= TAP_REACH && Math.abs(at.y - y) <= TAP_REACH) {
    return false
  }
  useLastTap.setState({ at: { x, y } })
  return true
}
