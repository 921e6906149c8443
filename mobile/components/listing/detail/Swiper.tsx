import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { useSharedValue, withTiming } from 'react-native-reanimated'
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel'

export interface SwiperProps {
  count: number
  /** The slide to go to. Each new object is a new command. */
  turn: { index: number }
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

const Strip = ({ count, turn, width, renderSlide, onSwipeStart, onSettle }: SwiperProps & { width: number }) => {
  const offset = useSharedValue(-turn.index * width)
  // The carousel's own scrollTo ignores a turn back to the slide that it has not yet left, so this moves its offset.
  const slideTo = useEffectEvent((index: number) => offset.set(withTiming(-index * width)))
  useEffect(() => slideTo(turn.index), [turn])

  return (
    <Carousel
      {...snapping}
      data={Array.from({ length: count }, (_, index) => index)}
      defaultIndex={turn.index}
      itemSize={width}
      scrollOffsetValue={offset}
      loop={false}
      renderWindowSize={3}
      renderItem={({ item }) => renderSlide(item)}
      onConfigurePanGesture={leaveVerticalDrags}
      onScrollStart={onSwipeStart}
      onSnapToItem={onSettle}
      style={styles.fill}
    />
  )
}

/** Slides to swipe through. It has a file of its own, so that the web loads its animation libraries only when it is shown. */
const Swiper = (props: SwiperProps) => {
  const [width, setWidth] = useState(0)
  // A browser gives no width to a screen that another covers.
  return (
    <View
      testID="slides"
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(Math.round(layout.width))}
      style={styles.fill}
    >
      {width > 0 ? <Strip {...props} width={width} /> : props.renderSlide(props.turn.index)}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1, width: '100%' },
})

export default Swiper
