import { TextField } from '@/components/form'
import { Dialog, Notice } from '@/components/ui'
import { useRename } from '@/hooks/useAccount'
import { useTexts } from '@/hooks/useTexts'
import { useUser } from '@/hooks/useUser'
import { accountTexts } from '@/lang/account'
import { commonTexts } from '@/lang/common'

interface NameDialogProps {
  onClose: () => void
}

export const NameDialog = ({ onClose }: NameDialogProps) => {
  const t = useTexts(accountTexts)
  const common = useTexts(commonTexts)
  const user = useUser()
  const { form, submit, busy } = useRename(user.displayName, onClose)
  return (
    <Dialog title={t('editName')} onClose={onClose} action={{ label: common('save'), onPress: submit, busy, needsServer: true }}>
      <TextField
        form={form}
        name="displayName"
        label={t('displayName')}
        helper={t('displayNameHelp')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => submit()}
      />
      {user.identityVerified && <Notice tone="waiting" icon="warning-amber" message={t('renameClearsBadge')} />}
    </Dialog>
  )
}
