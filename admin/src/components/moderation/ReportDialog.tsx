import { useState } from 'react'
import { Button, Dialog, DialogActions, DialogContent, DialogTitle, Stack, TextField, Typography } from '@mui/material'
import { moderationApi, reportOutcomeSchema, type Report } from '@slr/contract'
import { reportReasonTexts } from '@slr/lang'
import { Choice } from '@/components/Choice'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { useWrite } from '@/hooks/useApi'
import { useTexts } from '@/hooks/useTexts'
import { moderationTexts } from '@/lang/moderation'
import { showNotice } from '@/stores/notice'
import { ReasonField } from './ReasonField'
import { ReportFacts } from './ReportFacts'

interface ReportDialogProps {
  report: Report
  onClose: () => void
}

/** A report with what it is about and, while it is open, the decision on it. */
export const ReportDialog = ({ report, onClose }: ReportDialogProps) => {
  const t = useTexts(moderationTexts)
  const reasonName = useTexts(reportReasonTexts)
  const resolve = useWrite(moderationApi.resolve)
  const [chosen, setChosen] = useState('')
  const [note, setNote] = useState('')
  const [reason, setReason] = useState(report.reason)
  const title = report.heldWords ? t('wordList') : reasonName(report.reason)
  const verbs = { dismissed: report.heldWords ? 'release' : 'dismiss', taken_down: 'takeDown', suspended: 'suspend' } as const
  const outcomes = reportOutcomeSchema.options.filter((option) => option !== 'taken_down' || report.target === 'listing')
  const outcome = outcomes.find((option) => option === chosen)

  if (report.status !== 'open') {
    return (
      <Dialog open fullWidth onClose={onClose}>
        <DialogTitle>{title} · {t(report.status)}</DialogTitle>
        <DialogContent><Stack spacing={2}><ReportFacts report={report} /></Stack></DialogContent>
        <DialogActions><Button onClick={onClose}>{t('close')}</Button></DialogActions>
      </Dialog>
    )
  }

  const onSuccess = () => {
    showNotice(t('saved'))
    onClose()
  }
  const confirm = () => outcome && resolve.mutate({ params: { id: report.id }, body: { outcome, note, reason } }, { onSuccess })

  return (
    <ConfirmDialog
      title={title}
      confirmLabel={t('confirm')}
      danger={outcome !== 'dismissed'}
      disabled={!outcome}
      write={resolve}
      onConfirm={confirm}
      onClose={onClose}
    >
      <ReportFacts report={report} />
      <Choice label={t('outcome')} options={outcomes} describe={(option) => t(verbs[option])} value={outcome} onChange={setChosen} />
      {outcome && <Typography variant="body2" color="textSecondary">{t(`${verbs[outcome]}Help`)}</Typography>}
      {outcome === 'taken_down' && <ReasonField value={reason} onChange={setReason} />}
      <TextField label={t('staffNote')} value={note} onChange={(event) => setNote(event.target.value)} required />
    </ConfirmDialog>
  )
}
