import { Children, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '@/theme'

interface ButtonRowProps {
  children: ReactNode
}

/** Buttons that share a line, and stack where their labels need the room. */
export const ButtonRow = ({ children }: ButtonRowProps) => {
  const buttons = Children.toArray(children)
  return (
    buttons.length > 0 && (
      <View style={styles.row}>
        {buttons.map((button, index) => (
          <View key={index} style={styles.cell}>
            {button}
          </View>
        ))}
      </View>
    )
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.gap, rowGap: space.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
})
