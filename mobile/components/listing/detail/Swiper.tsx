import type { ReactElement } from 'react'
import { Platform, StyleSheet } from 'react-native'
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel'

export interface SwiperProps {
  count: number
  first: number
  renderSlide: (index: number) => ReactElement
  onSwipeStart: () => void
  onSettle: (index: number) => void
}

/** The screen must still scroll from a finger on the photo. */
const leaveVerticalDrags = (gesture: CarouselPanGesture) => {
  gesture.activeOffsetX([-10, 10])
  gesture.config.touchAction = 'pan-y'
}

// The carousel turns a page only for a drag that is still moving as it ends, and a mouse comes to rest first.
const snapping = Platform.select({ web: { snapMode: 'nearest', snapMomentum: 0.12, overscrollEnabled: false } as const })

/** Slides to swipe through. It has a file of its own, so that the web loads its animation libraries only when it is shown. */
const Swiper = ({ count, first, renderSlide, onSwipeStart, onSettle }: SwiperProps) => (
  <Carousel
    {...snapping}
    data={Array.from({ length: count }, (_, index) => index)}
    defaultIndex={first}
    loop={false}
    renderWindowSize={3}
    renderItem={({ item }) => renderSlide(item)}
    onConfigurePanGesture={leaveVerticalDrags}
    onScrollStart={onSwipeStart}
    onSnapToItem={onSettle}
    style={styles.fill}
  />
)

const styles = StyleSheet.create({
  fill: { flex: 1, width: '100%' },
})

export default Swiper
