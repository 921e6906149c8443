import { Image } from 'expo-image'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { Icon } from '@/components/ui'
import { useListingPhoto, type PhotoReference } from '@/hooks/listing/useListingPhoto'
import { makeStyles } from '@/theme'

interface PictureProps {
  uri?: string
  /** Shows the whole picture, on no ground of its own. */
  whole?: boolean
  style?: StyleProp<ViewStyle>
}

/** A picture over a grey ground that stands in while it loads. The control around it carries the label. */
export const Picture = ({ uri, whole, style }: PictureProps) => {
  const styles = useStyles()
  return (
    <View aria-hidden style={[styles.frame, !whole && styles.ground, style]}>
      {!whole && <Icon name="image" />}
      {!!uri && <Image source={{ uri }} accessibilityLabel="" contentFit={whole ? 'contain' : 'cover'} draggable={false} style={StyleSheet.absoluteFill} />}
    </View>
  )
}

export const ListingPhoto = ({ whole, style, ...photo }: PhotoReference & Omit<PictureProps, 'uri'>) => <Picture uri={useListingPhoto(photo)} whole={whole} style={style} />

const useStyles = makeStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  ground: { backgroundColor: colors.placeholder },
}))
