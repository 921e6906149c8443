import type { ReactNode } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { Icon, Text, type IconName } from '@/components/ui'
import { makeStyles, radius } from '@/theme'

interface TileProps {
  size: number
  /** A picture to show. Without one, the tile shows its icon. */
  uri?: string
  icon: IconName
  caption?: string
  children?: ReactNode
}

/** The square face of a file. */
export const Tile = ({ size, uri, icon, caption, children }: TileProps) => {
  const styles = useStyles()
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <Icon name={icon} size={28} />
      {!!caption && (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      )}
      {!!uri && (
        <View style={styles.picture}>
          <Image source={{ uri }} resizeMethod="resize" aria-hidden style={StyleSheet.absoluteFill} />
        </View>
      )}
      {children}
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  // Out of reach, or a browser would offer to save it.
  picture: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.placeholder,
    overflow: 'hidden',
  },
}))
