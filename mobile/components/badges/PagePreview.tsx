import { Image } from 'expo-image'
import { StyleSheet } from 'react-native'
import { AttachmentTile } from '@/components/attachments'
import { Card, Row } from '@/components/ui'
import type { UploadItem } from '@/hooks/useUploads'

interface PagePreviewProps {
  item: UploadItem
  label: string
}

/** A page whole and uncropped, as the reviewer will see it. A PDF opens in the device's own viewer. */
export const PagePreview = ({ item: { file, upload }, label }: PagePreviewProps) => {
  if (upload?.contentType === 'application/pdf') {
    return <Card><Row left={<AttachmentTile attachment={upload} label={label} />} title={label} detail={file.name} /></Card>
  }
  return (
    <Card flush>
      <Image
        source={{ uri: file.uri }}
        accessible
        accessibilityLabel={label}
        contentFit="contain"
        cachePolicy="none"
        style={styles.picture}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 4 / 3 },
})
