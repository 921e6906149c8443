import { useState } from 'react'
import { ADDRESS_UNDO_DAYS } from '@slr/contract'
import { TextField } from '@/components/form'
import { Button, Dialog, Row, Text } from '@/components/ui'
import { useAddressCode, useNewAddress } from '@/hooks/useOwnAccount'
import { useTexts } from '@/hooks/useTexts'
import { useUser } from '@/hooks/useUser'
import { ownAccountTexts } from '@/lang/ownAccount'

type Step = 'address' | 'code' | undefined

interface StepProps {
  goTo: (step: Step) => void
}

const plainKeys = { autoCapitalize: 'none', autoCorrect: false } as const
const codeKeys = { inputMode: 'numeric', autoComplete: 'one-time-code' } as const

const AddressDialog = ({ goTo }: StepProps) => {
  const t = useTexts(ownAccountTexts)
  const { form, submit, busy } = useNewAddress(() => goTo('code'))
  const action = { label: t('sendCode'), onPress: submit, busy, needsServer: true }
  return (
    <Dialog title={t('changeEmail')} onClose={() => goTo(undefined)} action={action}>
      <Text color="muted">{t('changeHint')}</Text>
      <TextField {...plainKeys} form={form} name="email" label={t('newAddress')} inputMode="email" onSubmitEditing={() => submit()} />
      <Text variant="small" color="muted">{t('undoHint', { days: ADDRESS_UNDO_DAYS })}</Text>
    </Dialog>
  )
}

const CodeDialog = ({ goTo }: StepProps) => {
  const t = useTexts(ownAccountTexts)
  const [email = ''] = useState(useUser().pendingEmail)
  const close = () => goTo(undefined)
  const { form, submit, busy } = useAddressCode(close)
  return (
    <Dialog title={t('changeEmail')} onClose={close} action={{ label: t('confirm'), onPress: submit, busy, needsServer: true }}>
      <Text color="muted">{t('codeHint', { email })}</Text>
      <TextField {...codeKeys} form={form} name="code" label={t('code')} onSubmitEditing={() => submit()} />
      <Button small variant="text" label={t('startAgain')} onPress={() => goTo('address')} />
    </Dialog>
  )
}

/** Changes the account's address. The server remembers one that waits for its code, so that step outlives a restart. */
export const EmailRow = () => {
  const t = useTexts(ownAccountTexts)
  const { pendingEmail } = useUser()
  const [step, goTo] = useState<Step>()
  return (
    <>
      <Row
        icon="mail-outline"
        title={t('changeEmail')}
        detail={pendingEmail && t('awaitingCode', { email: pendingEmail })}
        onPress={() => goTo(pendingEmail ? 'code' : 'address')}
      />
      {step === 'address' && <AddressDialog goTo={goTo} />}
      {step === 'code' && <CodeDialog goTo={goTo} />}
    </>
  )
}
