import { useEffect, useState } from 'react'
import { Image, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { HeaderButton, Text } from '@/components/ui'
import { Overlay } from '@/components/ui/Overlay'
import { useAction } from '@/hooks/useAction'
import { useTexts } from '@/hooks/useTexts'
import { attachmentTexts } from '@/lang/attachments'
import { commonTexts } from '@/lang/common'
import { offerFile } from '@/platform/files'
import type { LocalFile } from '@/platform/fileTypes'
import { column, makeStyles, sizes, space } from '@/theme'
import { Zoom } from './Zoom'

interface ViewerProps {
  file: LocalFile
  label: string
  viewOnly?: boolean
  onClose: () => void
}

/** Fitted to the screen, a picture narrower than this would be a sliver, so it scrolls instead. */
const LEAST_FITTED_RATIO = 1 / 3

/** A picture over the whole screen. */
export const Viewer = ({ file, label, viewOnly, onClose }: ViewerProps) => {
  const t = useTexts(attachmentTexts)
  const common = useTexts(commonTexts)
  const styles = useStyles()
  const { top, bottom } = useSafeAreaInsets()
  const save = useAction(() => offerFile(file))
  const [aspectRatio, setAspectRatio] = useState(1)
  useEffect(() => void Image.getSize(file.uri, (width, height) => setAspectRatio(width / height), () => {}), [file.uri])

  const isLong = aspectRatio < LEAST_FITTED_RATIO
  const picture = (
    <View style={[isLong ? { ...column, aspectRatio } : styles.picture, viewOnly && styles.outOfReach]}>
      <Image source={{ uri: file.uri }} aria-label={label} resizeMode="contain" style={styles.picture} />
    </View>
  )
  return (
    <Overlay label={label} onClose={onClose}>
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={styles.bar}>
          <HeaderButton icon="close" label={common('close')} onPress={onClose} />
          <Text variant="strong" numberOfLines={1} style={styles.title}>{label}</Text>
          {!viewOnly && <HeaderButton icon="file-download" label={t('saveFile')} onPress={save.run} />}
        </View>
        {isLong ? <ScrollView tabIndex={0}>{picture}</ScrollView> : <Zoom max={4}>{picture}</Zoom>}
      </View>
    </Overlay>
  )
}

const useStyles = makeStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.viewer },
  bar: { minHeight: sizes.header, flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs },
  title: { flex: 1, color: colors.onViewer },
  picture: { flex: 1 },
  // A browser offers to save any picture that can be pressed.
  outOfReach: { pointerEvents: 'none' },
}))
