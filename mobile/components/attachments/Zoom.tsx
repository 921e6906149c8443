import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

export interface ZoomProps {
  max: number
  children: ReactNode
}

/** Lets two fingers enlarge what fills it. A scroll view does that on iOS, and a browser zooms the whole page. */
export const Zoom = ({ max, children }: ZoomProps) => (
  <ScrollView maximumZoomScale={max} contentContainerStyle={styles.content}>
    {children}
  </ScrollView>
)

const styles = StyleSheet.create({ content: { flex: 1 } })
