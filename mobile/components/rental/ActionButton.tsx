import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { rentalMoveApi, type RentalMoveName } from '@slr/contract'
import { daysBetween, markedTotal, waitingMarks } from '@slr/rules'
import { Button } from '@/components/ui'
import { useRentalMove } from '@/hooks/useRentals'
import { useRentalWords } from '@/hooks/useRentalWords'
import { useTexts } from '@/hooks/useTexts'
import { actionTexts, questionTexts } from '@/lang/rentalSteps'
import { confirm } from '@/stores/confirm'
import { CloseDialog } from './dialogs/CloseDialog'
import { AcceptDialog, PayDialog, ReceiptDialog } from './dialogs/FileDialogs'
import { NOTED_MOVES, NoteDialog } from './dialogs/NoteDialog'
import { EndDialog, NewRentDialog, PriceDialog } from './dialogs/TermsDialogs'
import type { RentalDialogProps, RentalProps } from './parts'

/** A new rent is a proposal with a button of its own. */
export type ButtonAction = RentalMoveName | 'sign' | 'propose_rent'

interface ActionButtonProps extends RentalProps {
  action: ButtonAction
  variant?: 'primary' | 'secondary' | 'text'
}

const DIALOGS = {
  accept_offer: AcceptDialog,
  payment_proof: PayDialog,
  add_receipt: ReceiptDialog,
  reprice: PriceDialog,
  propose: EndDialog,
  propose_rent: NewRentDialog,
  close: CloseDialog,
}

const isIn = <Table extends object>(table: Table, action: string): action is keyof Table & string => action in table

const ActionDialog = ({ action, ...props }: RentalDialogProps & { action: ButtonAction }) => {
  if (isIn(NOTED_MOVES, action)) {
    return <NoteDialog {...props} action={action} />
  }
  const Shown = isIn(DIALOGS, action) && DIALOGS[action]
  return Shown && <Shown {...props} />
}

/** The button of one action, with whatever it has to ask first. It draws nothing unless the action is open to the viewer. */
export const ActionButton = ({ rental, action, variant = 'secondary' }: ActionButtonProps) => {
  const { money, format } = useRentalWords(rental)
  const question = useTexts(questionTexts)
  const labels = useTexts(actionTexts)
  const navigation = useNavigation()
  const { run, busy } = useRentalMove(rental)
  const [asking, setAsking] = useState(false)
  const { rivals, stillOut, startDate, today, settlement, proposal } = rental
  const closing = settlement?.keptMinor && !settlement.answer ? 'amend' : rental.outcome ? 'settle' : 'close'
  const label = labels(action === 'close' ? closing : action)
  const ask = (title: string, message: string) => confirm({ title, message, confirmLabel: label })

  const press = async () => {
    switch (action) {
      case 'sign':
        return navigation.navigate('Agreement', { kind: 'rental', refId: rental.id })
      case 'approve': {
        const warnings = [stillOut && question('stillOut'), rivals && question('rivals', { count: rivals })].filter(Boolean).join(' ')
        return (!warnings || await ask(question('approveTitle'), warnings)) && run({ action })
      }
      case 'handover': {
        const early = question('handoverEarly', { count: daysBetween(today, startDate), date: format.day(startDate) })
        return (today >= startDate || await ask(question('handoverTitle'), early)) && run({ action })
      }
      case 'confirm_payment': {
        const payment = waitingMarks(rental)[0] ?? rental.payments.filter(({ status }) => status === 'not_received').pop()
        const title = question('confirm_paymentTitle', { amount: money(payment?.amountMinor ?? markedTotal(rental)) })
        return await ask(title, question(rental.outcome ? 'confirm_refundHint' : 'confirm_paymentHint'))
          && run({ action, paymentId: payment?.id })
      }
      case 'deposit_agree': {
        const keptMinor = settlement?.keptMinor ?? 0
        return await ask(question('deposit_agreeTitle', { amount: money(keptMinor) }), question('deposit_agreeHint'))
          && run({ action, keptMinor })
      }
      case 'accept_terms':
      case 'decline_terms':
      case 'withdraw_terms':
        return run({ action, proposalId: proposal?.id })
      case 'confirm_receipt':
        return run({ action })
      default:
        return setAsking(true)
    }
  }

  const move = action === 'propose_rent' ? 'propose' : action
  return rental.actions.includes(move) && (
    <>
      <Button
        needsServer={move === 'sign' || rentalMoveApi[move]}
        small={variant !== 'primary'}
        variant={variant}
        danger={action === 'cancel'}
        label={label}
        busy={busy}
        onPress={press}
      />
      {asking && <ActionDialog rental={rental} action={action} label={label} onClose={() => setAsking(false)} />}
    </>
  )
}
