import { useState } from 'react'
import { Button, TextField, Typography } from '@mui/material'
import { moderationApi, type ReportReason } from '@slr/contract'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { useWrite } from '@/hooks/useApi'
import { useTexts } from '@/hooks/useTexts'
import { moderationTexts } from '@/lang/moderation'
import { showNotice } from '@/stores/notice'
import { ReasonField } from './ReasonField'

interface MeasureProps {
  measure: 'suspend' | 'reinstate' | 'takeDown' | 'restore'
  /** The account or the listing. */
  id: string
  label: string
}

const isHarsh = ({ measure }: MeasureProps) => measure === 'suspend' || measure === 'takeDown'

interface MeasureDialogProps {
  asked: MeasureProps
  onClose: () => void
}

const MeasureDialog = ({ asked, onClose }: MeasureDialogProps) => {
  const { measure, id, label } = asked
  const t = useTexts(moderationTexts)
  const write = useWrite(moderationApi[measure])
  const [note, setNote] = useState('')
  const [reason, setReason] = useState<ReportReason>('other')
  const onSuccess = () => {
    showNotice(t('saved'))
    onClose()
  }

  return (
    <ConfirmDialog
      title={`${t(measure)} · ${label}`}
      confirmLabel={t(measure)}
      danger={isHarsh(asked)}
      write={write}
      onConfirm={() => write.mutate({ params: { id }, body: { note, ...measure === 'takeDown' && { reason } } }, { onSuccess })}
      onClose={onClose}
    >
      <Typography>{t(`${measure}Help`)}</Typography>
      <TextField label={t('staffNote')} value={note} onChange={(event) => setNote(event.target.value)} autoFocus required />
      {measure === 'takeDown' && <ReasonField value={reason} onChange={setReason} />}
    </ConfirmDialog>
  )
}

/** Takes or lifts a measure against an account or a listing, after asking for a note. */
export const MeasureButton = (props: MeasureProps) => {
  const t = useTexts(moderationTexts)
  // The page behind can change, and offer the opposite measure. The dialog keeps the one that it was opened for.
  const [asked, setAsked] = useState<MeasureProps>()
  return (
    <>
      <Button variant="outlined" color={isHarsh(props) ? 'error' : 'primary'} onClick={() => setAsked(props)} sx={{ flexShrink: 0 }}>
        {t(props.measure)}
      </Button>
      {asked && <MeasureDialog asked={asked} onClose={() => setAsked(undefined)} />}
    </>
  )
}
