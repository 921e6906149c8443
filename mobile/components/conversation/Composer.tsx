import { useState } from 'react'
import { Platform, TextInput, View } from 'react-native'
import { isQuestionThread, MAX_MESSAGE_LENGTH } from '@slr/contract'
import { AttachmentPicker } from '@/components/attachments'
import { IconButton, Text } from '@/components/ui'
import { useTexts } from '@/hooks/useTexts'
import { useUploads } from '@/hooks/useUploads'
import { conversationTexts } from '@/lang/conversation'
import { sendOnEnter } from '@/platform/sendKey'
import { drafts } from '@/stores/chat/drafts'
import { queueMessage } from '@/stores/chat/outbox'
import { toast } from '@/stores/toasts'
import { makeStyles, radius, sizes, space, typography, useTheme } from '@/theme'

// A phone's text box grows with its text. A browser's has to be told.
const guessRows = (text: string) => Math.min(5, text.split('\n').reduce((rows, line) => rows + 1 + Math.floor(line.length / 30), 0))

interface ComposerProps {
  threadId: string
  open: boolean
  onSend: () => void
}

/** Writes a message. It works offline, and text typed before the chat closed stays in its box. */
export const Composer = ({ threadId, open, onSend }: ComposerProps) => {
  const t = useTexts(conversationTexts)
  const styles = useStyles()
  const { colors } = useTheme()
  const [typed, setTyped] = useState(drafts.get(threadId) ?? '')
  const [picking, setPicking] = useState(false)
  const photo = useUploads({ kind: 'other', refId: threadId, max: 1, keepAs: `chat/${threadId}` })
  const text = typed.trim()
  const excess = text.length - MAX_MESSAGE_LENGTH
  const ready = open && excess <= 0 && !photo.pending && (text !== '' || photo.ids.length > 0)

  const write = (draft: string) => {
    drafts.set(threadId, draft)
    setTyped(draft)
  }

  const send = () => {
    if (!queueMessage({ threadId, text, imageKey: photo.ids[0] })) {
      return toast.error(t('queueFull'))
    }
    write('')
    setPicking(false)
    photo.clear()
    onSend()
  }

  return (
    <>
      {!open && <Text color="muted" center>{t('readOnly')}</Text>}
      {open && (picking || photo.items.length > 0) && <AttachmentPicker imagesOnly uploads={photo} label={t('photo')} />}
      {excess > 0 && <Text role="alert" variant="small" color="error">{t('tooLong', { count: excess, max: MAX_MESSAGE_LENGTH })}</Text>}
      {(open || !!text) && (
        <View style={styles.row}>
          {!isQuestionThread(threadId) && (
            <IconButton
              needsServer
              icon="add-photo-alternate"
              label={t('addPhoto')}
              disabled={!open}
              onPress={() => setPicking(!picking)}
            />
          )}
          <TextInput
            multiline
            numberOfLines={Platform.OS === 'web' ? guessRows(typed) : undefined}
            aria-label={t('message')}
            placeholder={t('message')}
            placeholderTextColor={colors.muted}
            value={typed}
            onChangeText={write}
            {...sendOnEnter(() => ready && send())}
            style={styles.input}
          />
          <IconButton icon="send" label={t('send')} disabled={!ready} onPress={send} />
        </View>
      )}
    </>
  )
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  input: {
    flex: 1,
    minHeight: sizes.touch,
    maxHeight: 3 * sizes.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    outlineColor: colors.primary,
    borderRadius: radius.control,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}))
