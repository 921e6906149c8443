import { useState } from 'react'
import { TextField, Typography } from '@mui/material'
import { proApi, type UpgradeCode } from '@slr/contract'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { useWrite } from '@/hooks/useApi'
import { useTexts } from '@/hooks/useTexts'
import { proTexts } from '@/lang/pro'

interface MakeCodeDialogProps {
  onClose: () => void
}

export const MakeCodeDialog = ({ onClose }: MakeCodeDialogProps) => {
  const t = useTexts(proTexts)
  const make = useWrite(proApi.createCode)
  const [note, setNote] = useState('')
  return (
    <ConfirmDialog
      title={t('makeCode')}
      confirmLabel={t('makeCode')}
      write={make}
      onConfirm={() => make.mutate({ body: { note } }, { onSuccess: onClose })}
      onClose={onClose}
    >
      <Typography>{t('makeCodeHelp')}</Typography>
      <TextField label={t('note')} helperText={t('noteHelp')} value={note} onChange={(event) => setNote(event.target.value)} autoFocus />
    </ConfirmDialog>
  )
}

interface WithdrawCodeDialogProps {
  code: UpgradeCode
  onClose: () => void
}

export const WithdrawCodeDialog = ({ code: { id, code }, onClose }: WithdrawCodeDialogProps) => {
  const t = useTexts(proTexts)
  const withdraw = useWrite(proApi.withdrawCode)
  const confirm = () => withdraw.mutate({ params: { id } }, { onSuccess: onClose })
  return (
    <ConfirmDialog
      title={t('withdrawTitle', { code })}
      confirmLabel={t('withdraw')}
      danger
      focusConfirm
      write={withdraw}
      onConfirm={confirm}
      onClose={onClose}
    >
      <Typography>{t('withdrawHelp')}</Typography>
    </ConfirmDialog>
  )
}
