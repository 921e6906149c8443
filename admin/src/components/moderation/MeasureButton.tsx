import { useState } from 'react'
import { Button, TextField, Typography } from '@mui/material'
import { moderationApi } from '@slr/contract'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { useWrite } from '@/hooks/useApi'
import { useTexts } from '@/hooks/useTexts'
import { moderationTexts } from '@/lang/moderation'
import { showNotice } from '@/stores/notice'

interface MeasureButtonProps {
  measure: 'suspend' | 'reinstate' | 'takeDown' | 'restore'
  /** The account or the listing. */
  id: string
  label: string
}

/** Takes or lifts a measure against an account or a listing, after asking for a note. */
export const MeasureButton = ({ measure, id, label }: MeasureButtonProps) => {
  const t = useTexts(moderationTexts)
  const write = useWrite(moderationApi[measure])
  const [note, setNote] = useState<string>()
  const danger = measure === 'suspend' || measure === 'takeDown'

  const close = () => {
    setNote(undefined)
    write.reset()
  }
  const onSuccess = () => {
    showNotice(t('saved'))
    close()
  }

  return (
    <>
      <Button variant="outlined" color={danger ? 'error' : 'primary'} onClick={() => setNote('')} sx={{ flexShrink: 0 }}>{t(measure)}</Button>
      {note !== undefined && (
        <ConfirmDialog
          title={`${t(measure)} · ${label}`}
          confirmLabel={t(measure)}
          danger={danger}
          write={write}
          onConfirm={() => write.mutate({ params: { id }, body: { note } }, { onSuccess })}
          onClose={close}
        >
          <Typography>{t(`${measure}Help`)}</Typography>
          <TextField label={t('staffNote')} value={note} onChange={(event) => setNote(event.target.value)} autoFocus required />
        </ConfirmDialog>
      )}
    </>
  )
}
