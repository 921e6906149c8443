import { useState, type KeyboardEvent } from 'react'
import { FormControlLabel, Radio, RadioGroup, TextField, Typography } from '@mui/material'
import { reviewApi, type CaseDetail } from '@slr/contract'
import { groundTexts } from '@slr/lang'
import { rejectionGrounds, revocationGrounds } from '@slr/rules'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { useWrite } from '@/hooks/useApi'
import { useTexts } from '@/hooks/useTexts'
import { reviewTexts } from '@/lang/review'
import { Key } from './Key'

interface GroundsDialogProps {
  action: 'reject' | 'revoke'
  review: CaseDetail
  onDone: () => void
  onClose: () => void
}

/** Takes the reason and the note that go with a rejection or a revocation. */
export const GroundsDialog = ({ action, review, onDone, onClose }: GroundsDialogProps) => {
  const t = useTexts(reviewTexts)
  const describe = useTexts(groundTexts)
  const write = useWrite(reviewApi[action])
  const [reason, setReason] = useState('')
  const [note, setNote] = useState('')
  const grounds = action === 'reject' ? rejectionGrounds[review.kind] : revocationGrounds

  // The key's place counts, since a French keyboard gives its digits only with Shift.
  const chooseByNumber = ({ code, currentTarget }: KeyboardEvent) => {
    const radio = currentTarget.querySelectorAll('input')[Number(code.replace(/^(Digit|Numpad)/, '')) - 1]
    radio?.focus()
    radio?.click()
  }
  const confirm = () => write.mutate({ params: { id: review.id }, body: { reason, note, version: review.version } }, { onSuccess: onDone })

  return (
    <ConfirmDialog
      title={t(`${action}Title`)}
      confirmLabel={t(action)}
      danger
      disabled={!reason}
      write={write}
      onConfirm={confirm}
      onClose={onClose}
    >
      <Typography variant="body2" color="textSecondary">
        {t('reasonKeys')}
      </Typography>
      <RadioGroup aria-label={t('reason')} value={reason} onChange={(_, chosen) => setReason(chosen)} onKeyDown={chooseByNumber}>
        {grounds.map((ground, index) => (
          <FormControlLabel
            key={ground}
            value={ground}
            control={<Radio autoFocus={index === 0} />}
            label={<>{describe(ground)}<Key name={String(index + 1)} /></>}
          />
        ))}
      </RadioGroup>
      <TextField
        label={t('note')}
        value={note}
        onChange={(event) => setNote(event.target.value)}
        required={reason === 'other'}
        multiline
        minRows={2}
      />
    </ConfirmDialog>
  )
}
