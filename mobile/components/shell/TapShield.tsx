import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { TAP_REACH, useLastTap } from '@/stores/lastTap'

const DOUBLE_TAP_MS = 400

/** Covers the spot of the last tap for a moment, so that a double tap never hits a dialog, row or screen that has just come there. */
export const TapShield = () => {
  const { at } = useLastTap()

  // Timed from the drawing and not from the tap, since a slow phone shows what the tap opened only now.
  useEffect(() => {
    const timer = at && setTimeout(() => useLastTap.setState({ at: undefined }), DOUBLE_TAP_MS)
    return () => clearTimeout(timer)
  }, [at])

  return at && <View collapsable={false} style={[styles.shield, { left: at.x - TAP_REACH, top: at.y - TAP_REACH }]} />
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * TAP_REACH, height: 2 * TAP_REACH },
})
