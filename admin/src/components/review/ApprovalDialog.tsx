import { useState } from 'react'
import { TextField, Typography } from '@mui/material'
import { reviewApi, type CaseDetail } from '@slr/contract'
import { badgeTexts } from '@slr/lang'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { useWrite } from '@/hooks/useApi'
import { useTexts } from '@/hooks/useTexts'
import { reviewTexts } from '@/lang/review'

interface ApprovalDialogProps {
  review: CaseDetail
  onDone: () => void
  onClose: () => void
}

/** Grants a badge, and takes the expiry date of an ID. */
export const ApprovalDialog = ({ review: { id, kind, label, version }, onDone, onClose }: ApprovalDialogProps) => {
  const t = useTexts(reviewTexts)
  const badge = useTexts(badgeTexts)(kind === 'id' ? 'identityVerified' : 'ownerVerified')
  const write = useWrite(reviewApi.approve)
  const [expiresOn, setExpiresOn] = useState('')
  const confirm = () => write.mutate({ params: { id }, body: { version, expiresOn: expiresOn || undefined } }, { onSuccess: onDone })

  return (
    <ConfirmDialog
      title={t('approveTitle', { badge })}
      confirmLabel={t('approve')}
      focusConfirm={kind !== 'id'}
      write={write}
      onConfirm={confirm}
      onClose={onClose}
    >
      <Typography>{t('approveHelp', { label })}</Typography>
      {kind === 'id' && (
        <TextField
          type="date"
          label={t('expiry')}
          helperText={t('expiryHelp')}
          value={expiresOn}
          onChange={(event) => setExpiresOn(event.target.value)}
          slotProps={{ inputLabel: { shrink: true } }}
          autoFocus
        />
      )}
    </ConfirmDialog>
  )
}
