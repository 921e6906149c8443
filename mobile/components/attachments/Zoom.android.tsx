import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import type { ZoomProps } from './Zoom'

/** Android's scroll view cannot zoom, so a pinch enlarges and a drag moves. */
export const Zoom = ({ max, children }: ZoomProps) => {
  const { width, height } = useWindowDimensions()
  const view = useSharedValue({ scale: 1, x: 0, y: 0 })

  const change = (factor: number, right: number, down: number) => {
    'worklet'
    const before = view.get()
    const scale = clamp(before.scale * factor, 1, max)
    const slack = (scale - 1) / 2
    const grown = scale / before.scale
    view.set({
      scale,
      x: clamp(before.x * grown + right, -slack * width, slack * width),
      y: clamp(before.y * grown + down, -slack * height, slack * height),
    })
  }
  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onChange(({ scaleChange }) => change(scaleChange, 0, 0))
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => change(1, changeX, changeY))
  const placed = useAnimatedStyle(() => ({
    transform: [{ translateX: view.get().x }, { translateY: view.get().y }, { scale: view.get().scale }],
  }))

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag)}>
      <View style={styles.frame}>
        <Animated.View testID="zoomed" style={[styles.content, placed]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' }, content: { flex: 1 } })
