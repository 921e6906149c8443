import { StyleSheet, View, type ViewProps } from 'react-native'
import { space, useTheme } from '@/theme'

interface StackProps extends ViewProps {
  gap?: keyof typeof space
}

/** Children one under another. */
export const Stack = ({ gap = 'gap', style, ...props }: StackProps) => <View {...props} style={[gaps[gap], style]} />

/** Children side by side, wrapping when text is long or large. `spread` pushes them to the two ends. */
export const Inline = ({ gap = 'sm', spread, style, ...props }: StackProps & { spread?: boolean }) => (
  <View {...props} style={[styles.inline, gaps[gap], spread && styles.spread, style]} />
)

export const Divider = () => <View style={[styles.divider, { backgroundColor: useTheme().colors.border }]} />

const gaps = StyleSheet.create(Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])))

const styles = StyleSheet.create({
  inline: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  divider: { height: 1 },
})
