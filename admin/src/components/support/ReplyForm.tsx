import { useState, type KeyboardEvent, type SyntheticEvent } from 'react'
import { Button, Stack, TextField } from '@mui/material'
import { nanoid } from 'nanoid'
import { chatApi } from '@slr/contract'
import { useWrite } from '@/hooks/useApi'
import { useTexts } from '@/hooks/useTexts'
import { proTexts } from '@/lang/pro'

interface ReplyFormProps {
  threadId: string
}

// The same draft sent twice has one id, so the server keeps it once.
const draftOf = (text: string) => ({ clientId: nanoid(), text })

export const ReplyForm = ({ threadId }: ReplyFormProps) => {
  const t = useTexts(proTexts)
  const send = useWrite(chatApi.send)
  const [draft, setDraft] = useState(() => draftOf(''))
  const ready = draft.text.trim() !== '' && !send.isPending
  const submit = (event: SyntheticEvent) => {
    event.preventDefault()
    if (ready) {
      send.mutate(
        { params: { id: threadId }, body: draft },
        { onSuccess: () => setDraft((current) => (current === draft ? draftOf('') : current)) },
      )
    }
  }
  const sendOnEnter = (event: KeyboardEvent) => event.key === 'Enter' && !event.shiftKey && !event.nativeEvent.isComposing && submit(event)

  return (
    <Stack component="form" direction="row" spacing={1} onSubmit={submit} sx={{ alignItems: 'flex-start' }}>
      <TextField
        label={t('reply')}
        value={draft.text}
        onChange={(event) => setDraft(draftOf(event.target.value))}
        onKeyDown={sendOnEnter}
        error={send.isError}
        helperText={send.error?.message}
        multiline
        maxRows={8}
        fullWidth
        autoFocus
      />
      <Button type="submit" variant="contained" disabled={!draft.text.trim()} loading={send.isPending} sx={{ height: 56, px: 3 }}>
        {t('send')}
      </Button>
    </Stack>
  )
}
