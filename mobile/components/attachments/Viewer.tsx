import { Image, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { HeaderButton, Text } from '@/components/ui'
import { Overlay } from '@/components/ui/Overlay'
import { useAction } from '@/hooks/useAction'
import { useTexts } from '@/hooks/useTexts'
import { attachmentTexts } from '@/lang/attachments'
import { commonTexts } from '@/lang/common'
import { offerFile } from '@/platform/files'
import type { LocalFile } from '@/platform/fileTypes'
import { makeStyles, sizes, space } from '@/theme'
import { Zoom } from './Zoom'

interface ViewerProps {
  file: LocalFile
  label: string
  viewOnly?: boolean
  onClose: () => void
}

/** A picture over the whole screen. */
export const Viewer = ({ file, label, viewOnly, onClose }: ViewerProps) => {
  const t = useTexts(attachmentTexts)
  const common = useTexts(commonTexts)
  const styles = useStyles()
  const { top, bottom } = useSafeAreaInsets()
  const save = useAction(() => offerFile(file))
  return (
    <Overlay label={label} onClose={onClose}>
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={styles.bar}>
          <HeaderButton icon="close" label={common('close')} onPress={onClose} />
          <Text variant="strong" numberOfLines={1} style={styles.title}>{label}</Text>
          {!viewOnly && <HeaderButton icon="file-download" label={t('saveFile')} onPress={save.run} />}
        </View>
        <Zoom max={4}>
          <View style={[styles.picture, viewOnly && styles.outOfReach]}>
            <Image source={{ uri: file.uri }} aria-label={label} resizeMode="contain" style={styles.picture} />
          </View>
        </Zoom>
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
