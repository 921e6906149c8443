import { Notice, Row } from '@/components/ui'
import { useFileRoom } from '@/hooks/useBounds'
import { useTexts } from '@/hooks/useTexts'
import { boundsTexts } from '@/lang/bounds'

export const FileRoomRow = () => {
  const t = useTexts(boundsTexts)
  const room = useFileRoom()
  return <Row icon="folder-open" title={t('files')} detail={room && t('filesUsed', { used: room.used, quota: room.quota })} />
}

/** Warns, where files are added, before the quota refuses one. */
export const FileRoomNotice = () => {
  const t = useTexts(boundsTexts)
  const room = useFileRoom()
  return room?.nearlyFull && (
    <Notice tone="waiting" icon="folder-open" title={t('filesUsed', { used: room.used, quota: room.quota })} message={t('filesHint')} />
  )
}
