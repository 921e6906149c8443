import { Children, Fragment, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '@/theme'
import { Card } from './Card'
import { Divider } from './Stack'
import { Text } from './Text'

interface MenuProps {
  title?: string
  children: ReactNode
}

/** A group of rows with a line between each. */
export const Menu = ({ title, children }: MenuProps) => (
  <View style={styles.group}>
    {!!title && <Text variant="label" color="muted" role="heading" aria-level={2} style={styles.title}>{title}</Text>}
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => <Fragment key={index}>{index > 0 && <Divider />}{row}</Fragment>)}
    </Card>
  </View>
)

const styles = StyleSheet.create({
  group: { gap: space.xs },
  title: { marginTop: space.xs, paddingHorizontal: space.xs },
  card: { gap: space.xs, paddingVertical: space.xs },
})
