import { StyleSheet } from 'react-native'
import { FileRoomNotice } from '@/components/account/FileRoom'
import { FieldNote } from '@/components/form/Outline'
import { Button, Inline, Notice, Stack, Text } from '@/components/ui'
import { useTexts } from '@/hooks/useTexts'
import type { Uploads } from '@/hooks/useUploads'
import { attachmentTexts } from '@/lang/attachments'
import { openSettings } from '@/platform/settings'
import { UploadRow } from './UploadRow'

interface AttachmentPickerProps {
  uploads: Uploads
  label: string
  helper?: string
  error?: string
  /** Leaves out the PDF button. */
  imagesOnly?: boolean
}

const SOURCES = [
  { source: 'camera', icon: 'photo-camera' },
  { source: 'library', icon: 'photo-library' },
  { source: 'pdf', icon: 'description' },
] as const

/** Adds files from the camera, the photo library or a PDF, and shows how each upload stands. */
export const AttachmentPicker = ({ uploads, label, helper, error, imagesOnly }: AttachmentPickerProps) => {
  const t = useTexts(attachmentTexts)
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      {uploads.items.map((item) => <UploadRow key={item.key} item={item} uploads={uploads} />)}
      {uploads.room > 0 && (
        <Inline style={styles.sources}>
          {SOURCES.filter(({ source }) => !imagesOnly || source !== 'pdf').map(({ source, icon }) => (
            <Button
              key={source}
              small
              needsServer
              variant="secondary"
              icon={icon}
              label={t(source)}
              accessibilityLabel={t('source', { source: t(source), label })}
              onPress={() => uploads.pick(source)}
              style={styles.source}
            />
          ))}
        </Inline>
      )}
      {uploads.items.length > 0 && <FileRoomNotice />}
      {uploads.denied && (
        <Notice
          tone="waiting"
          icon="no-photography"
          message={t('denied')}
          action={openSettings && { label: t('openSettings'), onPress: openSettings }}
        />
      )}
      <FieldNote helper={helper} error={error} />
    </Stack>
  )
}

const styles = StyleSheet.create({
  sources: { rowGap: 0 },
  source: { flexGrow: 1 },
})
