import { createContext, useCallback, useRef } from 'react'
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native'
import { space } from '@/theme'

/** Scrolls a view into sight. */
export const RevealContext = createContext<(view: View | null) => void>(() => {})

/** A scroll view whose buttons work with the keyboard open, and which can bring a field with an error into sight. */
export const FormScroll = ({ children, contentContainerStyle, ...props }: ScrollViewProps) => {
  const scroll = useRef<ScrollView>(null)
  const content = useRef<View>(null)

  const reveal = useCallback((view: View | null) => {
    if (content.current) {
      view?.measureLayout(content.current, (_x, y) => scroll.current?.scrollTo({ y: Math.max(0, y - 2 * space.xxl) }))
    }
  }, [])

  return (
    <RevealContext value={reveal}>
      <ScrollView {...props} ref={scroll} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fill}>
        <View ref={content} collapsable={false} style={contentContainerStyle}>{children}</View>
      </ScrollView>
    </RevealContext>
  )
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } })
