import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import type { Rental, RentalAction } from '@slr/contract'
import { Button } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useRentalMove } from '@/hooks/useRentals'
import { useTexts } from '@/hooks/useTexts'
import { rentalTexts } from '@/lang/rental'
import { actionTexts } from '@/lang/rentalSteps'
import { confirm } from '@/stores/confirm'
import { CloseDialog, FilesDialog, NoteDialog, PriceDialog } from './dialogs'

interface ActionButtonProps {
  rental: Rental
  action: RentalAction
  variant?: 'primary' | 'secondary' | 'text'
}

/** The button of one action, with whatever it has to ask first. */
export const ActionButton = ({ rental, action, variant = 'secondary' }: ActionButtonProps) => {
  const t = useTexts(rentalTexts)
  const label = useTexts(actionTexts)(action)
  const format = useFormat()
  const navigation = useNavigation()
  const move = useRentalMove(rental)
  const [asking, setAsking] = useState(false)

  const press = async () => {
    switch (action) {
      case 'sign':
        return navigation.navigate('Agreement', { kind: 'rental', refId: rental.id })
      case 'approve':
      case 'handover':
      case 'confirm_receipt':
        return move.run({ action })
      case 'confirm_payment':
      case 'returned': {
        const title = t(`${action}Title`, { amount: format.money(rental.totalMinor, rental.currency) })
        return await confirm({ title, message: t(`${action}Hint`), confirmLabel: label }) && move.run({ action })
      }
      default:
        return setAsking(true)
    }
  }

  const dialog = { rental, label, onClose: () => setAsking(false) }
  return (
    <>
      <Button needsServer small={variant !== 'primary'} variant={variant} danger={action === 'cancel'} label={label} busy={move.busy} onPress={press} />
      {asking && (action === 'decline' || action === 'cancel' || action === 'payment_not_received') && <NoteDialog {...dialog} action={action} />}
      {asking && (action === 'payment_proof' || action === 'add_receipt') && <FilesDialog {...dialog} action={action} />}
      {asking && action === 'reprice' && <PriceDialog {...dialog} />}
      {asking && action === 'close' && <CloseDialog {...dialog} />}
    </>
  )
}
