import { MAX_RENTAL_FILES, rentalMoveSchemas, type Listing } from '@slr/contract'
import { AttachmentPicker } from '@/components/attachments'
import { RequestDocuments } from '@/components/badges/RequestDocuments'
import { AmountField, DateField } from '@/components/form'
import { PayLines } from '@/components/ledger/PayTo'
import { Dialog, Pending, Text } from '@/components/ui'
import { useListing } from '@/hooks/listing/useListing'
import { usePayTo } from '@/hooks/usePayTo'
import { useRequiredDocuments } from '@/hooks/useRentalRequest'
import { useRentalMove } from '@/hooks/useRentals'
import { useRentalWords } from '@/hooks/useRentalWords'
import { useUploads } from '@/hooks/useUploads'
import { unsavedIn, useZodForm } from '@/hooks/useZodForm'
import type { RentalDialogProps } from '../parts'

const paymentSchema = rentalMoveSchemas.payment_proof.pick({ amountMinor: true, paidOn: true }).required()

/** Marks the first rent and the deposit as paid. Cash needs no photo. */
export const PayDialog = ({ rental, label, onClose }: RentalDialogProps) => {
  const { t, person } = useRentalWords(rental)
  const payTo = usePayTo(rental.id)
  const uploads = useUploads({ kind: 'proof', max: MAX_RENTAL_FILES })
  const form = useZodForm(paymentSchema, { amountMinor: rental.moveInMinor, paidOn: rental.today })
  const { run, busy } = useRentalMove(rental, { form, onDone: onClose })
  const onPress = form.handleSubmit((paid) => run({ action: 'payment_proof', ...paid, proofIds: uploads.ids, payToId: payTo?.id }))
  const helper = rental.deposit?.owedMinor ? t('withDeposit') : undefined
  const action = { label: t('send'), onPress, busy, needsServer: 'asOffered', disabled: uploads.pending } as const
  return (
    <Dialog title={label} onClose={onClose} action={action} unsaved={unsavedIn(form, uploads)}>
      {!!payTo?.lines.length && <PayLines details={payTo} name={person} />}
      <AmountField form={form} name="amountMinor" label={t('amountPaid')} helper={helper} currency={rental.currency} />
      <DateField form={form} name="paidOn" label={t('dayPaid')} max={rental.today} />
      <AttachmentPicker uploads={uploads} label={t('proof')} />
      <Text variant="small" color="muted">{t('cashHint')}</Text>
    </Dialog>
  )
}

export const ReceiptDialog = ({ rental, label, onClose }: RentalDialogProps) => {
  const { t } = useRentalWords(rental)
  const uploads = useUploads({ kind: 'receipt', max: MAX_RENTAL_FILES })
  const { run, busy } = useRentalMove(rental, { onDone: onClose })
  const onPress = () => run({ action: 'add_receipt', receiptIds: uploads.ids })
  const disabled = uploads.pending || uploads.ids.length === 0
  const action = { label: t('send'), onPress, busy, needsServer: 'asOffered', disabled } as const
  return (
    <Dialog title={label} onClose={onClose} action={action} unsaved={() => uploads.held}>
      <AttachmentPicker uploads={uploads} label={t('receipt')} />
    </Dialog>
  )
}

const AcceptForm = ({ rental, label, onClose, listing }: RentalDialogProps & { listing: Listing }) => {
  const { t } = useRentalWords(rental)
  const { uploads, requiredDocs, docIds, blocked } = useRequiredDocuments(listing)
  const { run, busy } = useRentalMove(rental, { onDone: onClose })
  const onPress = () => run({ action: 'accept_offer', docIds })
  const action = { label, onPress, busy, needsServer: true, disabled: blocked }
  return (
    <Dialog title={label} onClose={onClose} action={action} unsaved={() => requiredDocs.some((kind) => uploads[kind].held)}>
      <Text color="muted">{t('acceptHint')}</Text>
      <RequestDocuments listing={listing} asked={requiredDocs} uploads={uploads} />
    </Dialog>
  )
}

/** Accepting an offer asks for the documents that a request would. */
export const AcceptDialog = (props: RentalDialogProps) => {
  const query = useListing(props.rental.listingId)
  return query.data
    ? <AcceptForm {...props} listing={query.data} />
    : <Dialog title={props.label} onClose={props.onClose}><Pending query={query} /></Dialog>
}
