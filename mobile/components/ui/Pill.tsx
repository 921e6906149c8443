import { StyleSheet, View } from 'react-native'
import { sizes, space, useTheme, type Tone } from '@/theme'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

interface PillProps {
  label: string
  tone?: Tone
  icon?: IconName
}

/** A status. */
export const Pill = ({ label, tone = 'neutral', icon }: PillProps) => {
  const { text, fill } = useTheme().colors.tones[tone]
  return (
    <View style={styles.holder}>
      <View style={[styles.pill, { backgroundColor: fill }]}>
        {icon && <Icon name={icon} size={16} color={text} />}
        <Text variant="label" tone={tone} style={styles.label}>{label}</Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  // Keeps the pill at its own width in a column, and centred in a row.
  holder: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    minHeight: sizes.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.gap,
    borderRadius: sizes.pill / 2,
  },
  label: { flexShrink: 1, fontSize: 13 },
})
