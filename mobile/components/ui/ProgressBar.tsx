import { View } from 'react-native'
import { makeStyles, radius, useTheme, type Tone } from '@/theme'

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number
  label: string
  tone?: Tone
}

export const ProgressBar = ({ value, label, tone }: ProgressBarProps) => {
  const styles = useStyles()
  const { colors } = useTheme()
  const percent = Math.floor(Math.min(1, Math.max(0, value || 0)) * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tone ? colors.tones[tone].text : colors.primary }]} />
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  track: { height: 6, borderRadius: radius.round, backgroundColor: colors.tones.neutral.fill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.round },
}))
