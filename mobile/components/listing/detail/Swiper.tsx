import type { ReactElement, Ref } from 'react'
import { StyleSheet } from 'react-native'
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel'

export interface SwiperProps {
  count: number
  first: number
  renderSlide: (index: number) => ReactElement
  controls: Ref<CarouselRef>
  onSwipeStart: () => void
  onSettle: (index: number) => void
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
    onConfigurePanGesture={(gesture) => gesture.activeOffsetX([-10, 10])}
    onScrollStart={onSwipeStart}
    onSnapToItem={onSettle}
    style={styles.fill}
  />
)

const styles = StyleSheet.create({
  fill: { flex: 1, width: '100%' },
})

export default Swiper
