import { memo } from 'react'
import { View } from 'react-native'
import { AttachmentTile } from '@/components/attachments'
import { Button, Icon, Inline, Text } from '@/components/ui'
import { isWaiting, type ChatLine } from '@/hooks/useChat'
import { useFormat } from '@/hooks/useFormat'
import { useSharing } from '@/hooks/useSharing'
import { useTexts } from '@/hooks/useTexts'
import { useUser } from '@/hooks/useUser'
import { commonTexts } from '@/lang/common'
import { conversationTexts } from '@/lang/conversation'
import { dropMessage } from '@/stores/chat/outbox'
import { makeStyles, radius, space } from '@/theme'

const PHOTO_SIZE = 180

interface BubbleProps {
  line: ChatLine
  otherName: string
  /** A day or "New messages", where one begins here. */
  heading?: string
}

/** One message, with its time or with why it has not arrived. */
export const Bubble = memo(({ line, otherName, heading }: BubbleProps) => {
  const t = useTexts(conversationTexts)
  const common = useTexts(commonTexts)
  const styles = useStyles()
  const format = useFormat()
  const { copy } = useSharing()
  const { id: userId } = useUser()
  const mine = isWaiting(line) || line.senderId === userId
  const refusal = isWaiting(line) ? line.refusal : undefined

  return (
    <View>
      {!!heading && <Text variant="caption" color="muted" center style={styles.heading}>{heading}</Text>}
      <View style={[styles.bubble, mine ? styles.mine : styles.theirs]}>
        {!!line.imageKey && <AttachmentTile attachment={{ id: line.imageKey }} label={t('photo')} size={PHOTO_SIZE} />}
        {!!line.text && <Text selectable accessibilityLabel={`${mine ? common('you') : otherName}: ${line.text}`}>{line.text}</Text>}
        <Inline gap="xs" style={styles.status}>
          {isWaiting(line) && <Icon name={refusal ? 'error-outline' : 'schedule'} size={14} />}
          <Text variant="caption" color="muted">{isWaiting(line) ? t(refusal ? 'notDelivered' : 'queued') : format.time(line.sentAt)}</Text>
        </Inline>
      </View>
      {!!refusal && (
        <View style={styles.refused}>
          <Text variant="small" color="error">{refusal}</Text>
          <Inline>
            {!!line.text && <Button small variant="text" label={t('copyText')} onPress={() => copy(line.text)} />}
            <Button small danger variant="text" label={t('discard')} onPress={() => dropMessage(line.clientId)} />
          </Inline>
        </View>
      )}
    </View>
  )
})

const useStyles = makeStyles((colors) => ({
  heading: { marginVertical: space.sm },
  bubble: {
    maxWidth: '82%',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  mine: { alignSelf: 'flex-end', backgroundColor: colors.tones.active.fill, borderColor: colors.tones.active.fill },
  theirs: { alignSelf: 'flex-start', backgroundColor: colors.card, borderColor: colors.border },
  status: { alignSelf: 'flex-end' },
  refused: { alignItems: 'flex-end', marginTop: space.xs },
}))
