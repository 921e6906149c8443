import type { ReactElement, Ref } from 'react'
import { StyleSheet } from 'react-native'
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel'

export interface SwiperProps {
  count: number
  first: number
  renderSlide: (index: number) => ReactElement
  controls: Ref<CarouselRef>
  onSwipeStart: () => void
  onSettle: (index: number) => void
}

/** The screen must still scroll from a finger on the photo. */
const leaveVerticalDrags = (gesture: CarouselPanGesture) => {
  gesture.activeOffsetX([-10, 10])
  gesture.config.touchAction = 'pan-y'
}

/** Slides to swipe through. It has a file of its own, so that the web loads its animation libraries only when it is shown. */
const Swiper = ({ count, first, renderSlide, controls, onSwipeStart, onSettle }: SwiperProps) => (
  <Carousel
    ref={controls}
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
