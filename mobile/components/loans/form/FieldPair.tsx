import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '@/theme'

interface FieldPairProps {
  children: [ReactNode, ReactNode]
}

/** A field beside a narrower one. */
export const FieldPair = ({ children: [wide, narrow] }: FieldPairProps) => (
  <View style={styles.pair}>
    <View style={styles.wide}>{wide}</View>
    <View style={styles.narrow}>{narrow}</View>
  </View>
)

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.gap },
  wide: { flex: 3 },
  narrow: { flex: 2 },
})
