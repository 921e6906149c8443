import { useState } from 'react'
import { Alert, Button, Dialog, DialogActions, DialogContent, DialogTitle, Stack, TextField, Typography } from '@mui/material'
import { moderationApi, reportOutcomeSchema, type Report } from '@slr/contract'
import { reportReasonTexts } from '@slr/lang'
import { Choice } from '@/components/Choice'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { ListingFacts } from '@/components/ListingFacts'
import { PersonLink } from '@/components/PersonLink'
import { useWrite } from '@/hooks/useApi'
import { useTexts, useTimes } from '@/hooks/useTexts'
import { moderationTexts } from '@/lang/moderation'
import { showNotice } from '@/stores/notice'

interface ReportDialogProps {
  report: Report
  onClose: () => void
}

const verbs = { dismissed: 'dismiss', taken_down: 'takeDown', suspended: 'suspend' } as const

/** A report with what it is about and, while it is open, the decision on it. */
export const ReportDialog = ({ report, onClose }: ReportDialogProps) => {
  const t = useTexts(moderationTexts)
  const title = useTexts(reportReasonTexts)(report.reason)
  const times = useTimes()
  const resolve = useWrite(moderationApi.resolve)
  const [chosen, setChosen] = useState('')
  const [note, setNote] = useState('')
  const outcomes = reportOutcomeSchema.options.filter((option) => option !== 'taken_down' || report.listing)
  const outcome = outcomes.find((option) => option === chosen)

  const facts = (
    <>
      <Typography>
        {t('person')} <PersonLink person={report.person} /> · {t('reporter')} <PersonLink person={report.reporter} /> · {times.at(report.createdAt)}
      </Typography>
      {report.note && <Alert icon={false} severity="warning" sx={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}>{report.note}</Alert>}
      {report.listing && <ListingFacts listing={report.listing} />}
    </>
  )

  if (report.status !== 'open') {
    return (
      <Dialog open fullWidth onClose={onClose}>
        <DialogTitle>{title} · {t(report.status)}</DialogTitle>
        <DialogContent><Stack spacing={2}>{facts}</Stack></DialogContent>
        <DialogActions><Button onClick={onClose}>{t('close')}</Button></DialogActions>
      </Dialog>
    )
  }

  const onSuccess = () => {
    showNotice(t('saved'))
    onClose()
  }
  const confirm = () => outcome && resolve.mutate({ params: { id: report.id }, body: { outcome, note } }, { onSuccess })

  return (
    <ConfirmDialog title={title} confirmLabel={t('confirm')} danger={outcome !== 'dismissed'} disabled={!outcome} write={resolve} onConfirm={confirm} onClose={onClose}>
      {facts}
      <Choice label={t('outcome')} options={outcomes} describe={(option) => t(verbs[option])} value={outcome} onChange={setChosen} />
      {outcome && <Typography variant="body2" color="textSecondary">{t(`${verbs[outcome]}Help`)}</Typography>}
      <TextField label={t('staffNote')} value={note} onChange={(event) => setNote(event.target.value)} required />
    </ConfirmDialog>
  )
}
