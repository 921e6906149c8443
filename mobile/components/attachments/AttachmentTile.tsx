import { useState } from 'react'
import { Inline, Touchable } from '@/components/ui'
import { useAction } from '@/hooks/useAction'
import { useDocumentFile } from '@/hooks/useDocumentFile'
import { useTexts } from '@/hooks/useTexts'
import { attachmentTexts } from '@/lang/attachments'
import { openFile } from '@/platform/files'
import { useOnline } from '@/stores/network'
import { sizes } from '@/theme'
import { Tile } from './Tile'
import { Viewer } from './Viewer'

interface StoredFile {
  id: string
  /** Where it is known, a PDF is fetched only when it is opened. */
  contentType?: string
}

interface AttachmentTileProps {
  attachment: StoredFile
  label: string
  size?: number
  /** It is only lent, so a picture cannot be saved. */
  viewOnly?: boolean
}

const PDF = 'application/pdf'

/** A stored document. A picture opens in the viewer, a PDF in the device's own apps. */
export const AttachmentTile = ({ attachment: { id, contentType }, label, size = sizes.tile, viewOnly }: AttachmentTileProps) => {
  const t = useTexts(attachmentTexts)
  const online = useOnline()
  const [viewing, setViewing] = useState(false)
  const { data: file, error, refetch } = useDocumentFile(id, contentType !== PDF)
  const isPdf = (file?.type ?? contentType) === PDF

  const open = useAction(async () => {
    const { data, error: failure } = file ? { data: file, error: null } : await refetch()
    if (!data) {
      throw failure
    }
    return data.type === PDF ? openFile(data) : setViewing(true)
  })

  const pictureIcon = error ? 'broken-image' : 'image'
  return (
    <>
      <Touchable aria-label={t('open', { name: label })} disabled={open.busy || (!file && !online)} onPress={open.run}>
        <Tile
          size={size}
          uri={isPdf ? undefined : file?.uri}
          icon={isPdf ? 'description' : pictureIcon}
          caption={isPdf ? t('pdf') : undefined}
        />
      </Touchable>
      {viewing && file && <Viewer file={file} label={label} viewOnly={viewOnly} onClose={() => setViewing(false)} />}
    </>
  )
}

interface AttachmentsProps {
  items: StoredFile[]
  /** What they are, such as "Proof". Each tile adds its number. */
  label?: string
  size?: number
}

export const Attachments = ({ items, label, size }: AttachmentsProps) => {
  const t = useTexts(attachmentTexts)
  const nameOf = (number: number) => (label ? `${label} ${number}` : t('attachment', { number }))
  return items.length > 0 && (
    <Inline>
      {items.map((item, index) => <AttachmentTile key={item.id} attachment={item} label={nameOf(index + 1)} size={size} />)}
    </Inline>
  )
}
