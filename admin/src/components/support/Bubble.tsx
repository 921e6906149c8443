import { Box, Link, Typography } from '@mui/material'
import { documentApi, SUPPORT_SENDER, type Message } from '@slr/contract'
import { Waiting } from '@/components/Waiting'
import { useFile, useObjectUrl } from '@/hooks/useApi'
import { useTexts, useTimes } from '@/hooks/useTexts'
import { proTexts } from '@/lang/pro'
import { tones } from '@/theme'

interface AttachedImageProps {
  id: string
}

const AttachedImage = ({ id }: AttachedImageProps) => {
  const t = useTexts(proTexts)
  const file = useFile(documentApi.file, { params: { id } })
  const url = useObjectUrl(file.data)
  return url ? (
    <Link href={url} target="_blank">
      <Box component="img" src={url} alt={t('image')} sx={styles.image} />
    </Link>
  ) : (
    <Waiting query={file} />
  )
}

interface BubbleProps {
  message: Message
}

/** One message: staff's on the right, the person's on the left. */
export const Bubble = ({ message }: BubbleProps) => {
  const times = useTimes()
  return (
    <Box sx={[styles.bubble, message.senderId === SUPPORT_SENDER ? styles.ours : styles.theirs]}>
      {message.imageKey && <AttachedImage id={message.imageKey} />}
      <Typography sx={styles.text}>{message.text}</Typography>
      <Typography variant="caption" color="textSecondary">{times.at(message.sentAt)}</Typography>
    </Box>
  )
}

const styles = {
  bubble: { maxWidth: '75%', px: 1.5, py: 1, borderRadius: 2 },
  ours: { alignSelf: 'flex-end', bgcolor: tones.active.bgcolor },
  theirs: { alignSelf: 'flex-start', bgcolor: tones.neutral.bgcolor },
  text: { whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' },
  image: { display: 'block', maxWidth: '100%', maxHeight: 320, borderRadius: 1 },
}
