import { StyleSheet, View } from 'react-native'
import { Text } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { space } from '@/theme'

interface OutAndInProps<Sums> {
  totals: Sums[]
  /** What goes out, then what comes in. */
  sides: [Side<Sums>, Side<Sums>]
  /** Stands where a side has no sum. */
  nothing: string
}

interface Side<Sums> {
  label: string
  amountOf: (sums: Sums) => number
}

/** Two totals side by side, with one line for each currency. */
export const OutAndIn = <Sums extends { currency: string }>({ totals, sides, nothing }: OutAndInProps<Sums>) => {
  const { money } = useFormat()
  return (
    <View style={styles.sides}>
      {sides.map(({ label, amountOf }, isIn) => {
        const shown = totals.filter((sums) => amountOf(sums) > 0)
        return (
          <View key={label} accessible style={styles.side}>
            <Text variant="small" color="muted">{label}</Text>
            {shown.length === 0 && <Text variant="amount" color="muted">{nothing}</Text>}
            {shown.map((sums) => (
              <Text key={sums.currency} variant="amount" color={isIn ? 'success' : 'text'}>{money(amountOf(sums), sums.currency)}</Text>
            ))}
          </View>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.sm },
  side: { flexGrow: 1, minWidth: '40%' },
})
