import { StyleSheet, View } from 'react-native'
import { IconButton, ProgressBar, Text } from '@/components/ui'
import { useTexts } from '@/hooks/useTexts'
import type { UploadItem, Uploads } from '@/hooks/useUploads'
import { attachmentTexts } from '@/lang/attachments'
import { commonTexts } from '@/lang/common'
import { space } from '@/theme'
import { Tile } from './Tile'

interface UploadRowProps {
  item: UploadItem
  uploads: Uploads
}

/** One picked file: on its way, arrived, or failed with the cause. */
export const UploadRow = ({ item, uploads }: UploadRowProps) => {
  const t = useTexts(attachmentTexts)
  const common = useTexts(commonTexts)
  const { file: { name, type, uri }, progress, upload, failure } = item
  const isPicture = type.startsWith('image/')
  return (
    <View style={styles.row}>
      <Tile size={52} uri={isPicture ? uri : undefined} icon={isPicture ? 'image' : 'description'} />
      <View style={styles.state}>
        <Text variant="small" numberOfLines={1}>{name}</Text>
        {upload && <Text variant="caption" color="success">{t('uploaded')}</Text>}
        {failure && <Text variant="caption" color="error" role="alert">{failure.message}</Text>}
        {!upload && !failure && <ProgressBar value={progress} label={t('uploading', { name })} />}
      </View>
      {failure?.canRetry && (
        <IconButton needsServer icon="refresh" label={t('retryUpload', { name })} onPress={() => uploads.retry(item)} />
      )}
      <IconButton icon="close" color="muted" label={common('removeItem', { name })} onPress={() => uploads.remove(item.key)} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  state: { flex: 1, gap: space.xs, marginLeft: space.md },
})
