import { Image } from 'expo-image'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { Icon, type IconName } from '@/components/ui'
import { useListingPhoto, type PhotoReference } from '@/hooks/listing/useListingPhoto'
import { makeStyles, useTheme } from '@/theme'

interface PictureProps {
  uri?: string
  /** Shows the whole picture, on no ground of its own. */
  whole?: boolean
  /** Shows what the picture is of, on a tinted ground, where it may be gone for good. */
  standIn?: IconName
  style?: StyleProp<ViewStyle>
}

/** A picture over a grey ground that stands in while it loads. The control around it carries the label. */
export const Picture = ({ uri, whole, standIn, style }: PictureProps) => {
  const styles = useStyles()
  const { colors } = useTheme()
  return (
    <View aria-hidden style={[styles.frame, !whole && styles.ground, standIn && styles.tinted, style]}>
      {standIn ? <Icon name={standIn} size={36} color={colors.tones.active.text} /> : !whole && <Icon name="image" />}
      {!!uri && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          contentFit={whole ? 'contain' : 'cover'}
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  )
}

export const ListingPhoto = ({ whole, standIn, style, ...photo }: PhotoReference & Omit<PictureProps, 'uri'>) =>
  <Picture uri={useListingPhoto(photo)} whole={whole} standIn={standIn} style={style} />

const useStyles = makeStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  ground: { backgroundColor: colors.placeholder },
  tinted: { backgroundColor: colors.tones.active.fill },
}))
