import { useState } from 'react'
import { TextField, Typography } from '@mui/material'
import { proApi, type Profile } from '@slr/contract'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { useWrite } from '@/hooks/useApi'
import { useTexts } from '@/hooks/useTexts'
import { proTexts } from '@/lang/pro'
import { showNotice } from '@/stores/notice'

interface GrantProDialogProps {
  onClose: () => void
}

export const GrantProDialog = ({ onClose }: GrantProDialogProps) => {
  const t = useTexts(proTexts)
  const grant = useWrite(proApi.grant)
  const [username, setUsername] = useState('')
  const onSuccess = (person: Profile) => {
    showNotice(t('granted', { username: person.username }))
    onClose()
  }
  const confirm = () => grant.mutate({ body: { username } }, { onSuccess })
  return (
    <ConfirmDialog title={t('grant')} confirmLabel={t('grant')} write={grant} onConfirm={confirm} onClose={onClose}>
      <Typography>{t('grantHelp')}</Typography>
      <TextField label={t('username')} value={username} onChange={(event) => setUsername(event.target.value)} autoFocus required />
    </ConfirmDialog>
  )
}

interface EndProDialogProps {
  person: Profile
  onClose: () => void
}

export const EndProDialog = ({ person: { id, username }, onClose }: EndProDialogProps) => {
  const t = useTexts(proTexts)
  const end = useWrite(proApi.end)
  const onSuccess = () => {
    showNotice(t('ended', { username }))
    onClose()
  }
  const confirm = () => end.mutate({ params: { userId: id } }, { onSuccess })
  return (
    <ConfirmDialog
      title={t('endTitle', { username })}
      confirmLabel={t('end')}
      danger
      focusConfirm
      write={end}
      onConfirm={confirm}
      onClose={onClose}
    >
      <Typography>{t('endHelp')}</Typography>
    </ConfirmDialog>
  )
}
