import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { ListingType } from '@slr/contract'
import { Icon, Text, type IconName } from '@/components/ui'
import { makeStyles, radius, sizes, space, useTheme } from '@/theme'

interface RentalHeadingProps {
  type: ListingType
  title: string
  children: ReactNode
}

const ICONS: Record<ListingType, IconName> = { place: 'home', vehicle: 'directions-car', item: 'category' }

/** What is rented: its picture and title, with further lines under the title. */
export const RentalHeading = ({ type, title, children }: RentalHeadingProps) => {
  const styles = useStyles()
  const { colors } = useTheme()
  return (
    <View style={styles.heading}>
      <View style={styles.picture}>
        <Icon name={ICONS[type]} size={32} color={colors.tones.active.text} />
      </View>
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={3}>{title}</Text>
        {children}
      </View>
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  picture: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.tones.active.fill,
  },
  words: { flex: 1, gap: 2 },
}))
