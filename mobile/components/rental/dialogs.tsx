import { useWatch } from 'react-hook-form'
import { z } from 'zod'
import { depositOutcomes, MAX_RENTAL_FILES, problem, rentalClosingSchema, rentalNoteSchema, type Rental } from '@slr/contract'
import { listingTexts } from '@slr/lang'
import { AttachmentPicker } from '@/components/attachments'
import { AmountField, ChoiceField, TextField } from '@/components/form'
import { Dialog, Text } from '@/components/ui'
import { useRentalMove } from '@/hooks/useRentals'
import { useTexts } from '@/hooks/useTexts'
import { useUploads } from '@/hooks/useUploads'
import { useZodForm, type Form } from '@/hooks/useZodForm'
import { commonTexts } from '@/lang/common'
import { rentalTexts } from '@/lang/rental'
import { Quote } from './Quote'

interface DialogProps {
  rental: Rental
  /** The action's name. */
  label: string
  onClose: () => void
}

export const NoteDialog = ({ rental, label, onClose, action }: DialogProps & { action: 'decline' | 'cancel' | 'payment_not_received' }) => {
  const t = useTexts(rentalTexts)
  const form = useZodForm(rentalNoteSchema, { note: '' })
  const { run, busy } = useRentalMove(rental, { form, onDone: onClose })
  const onPress = form.handleSubmit(({ note }) => run({ action, note: note || undefined }))
  return (
    <Dialog title={t(`${action}Title`)} closeLabel={t('keep')} onClose={onClose} action={{ label, onPress, busy, needsServer: true, danger: true }}>
      <Text color="muted">{t(`${action}Hint`)}</Text>
      <TextField form={form} name="note" label={t('note')} multiline />
    </Dialog>
  )
}

export const FilesDialog = ({ rental, label, onClose, action }: DialogProps & { action: 'payment_proof' | 'add_receipt' }) => {
  const t = useTexts(rentalTexts)
  const kind = action === 'payment_proof' ? 'proof' : 'receipt'
  const uploads = useUploads({ kind, max: MAX_RENTAL_FILES })
  const { ids, pending } = uploads
  const { run, busy } = useRentalMove(rental, { onDone: onClose })
  const onPress = () => run(action === 'payment_proof' ? { action, proofIds: ids } : { action, receiptIds: ids })
  return (
    <Dialog title={label} onClose={onClose} action={{ label: t('send'), onPress, busy, needsServer: true, disabled: pending || ids.length === 0 }}>
      {action === 'payment_proof' && <Quote terms={rental} dates={rental} />}
      <AttachmentPicker uploads={uploads} label={t(kind)} />
    </Dialog>
  )
}

const priceFormSchema = z.object({ priceMinor: z.int(), depositMinor: z.int() })

const LiveQuote = ({ rental, form }: Pick<DialogProps, 'rental'> & { form: Form<z.infer<typeof priceFormSchema>> }) => {
  const { priceMinor, depositMinor } = useWatch({ control: form.control })
  return !!priceMinor && <Quote terms={{ ...rental, priceMinor, depositMinor: depositMinor || 0 }} dates={rental} />
}

export const PriceDialog = ({ rental, label, onClose }: DialogProps) => {
  const t = useTexts(rentalTexts)
  const common = useTexts(commonTexts)
  const period = useTexts(listingTexts)(`per_${rental.period}`)
  const form = useZodForm(priceFormSchema, { priceMinor: rental.priceMinor, depositMinor: rental.depositMinor })
  const { run, busy } = useRentalMove(rental, { form, onDone: onClose })
  const onPress = form.handleSubmit((price) => run({ action: 'reprice', ...price }))
  return (
    <Dialog title={label} onClose={onClose} action={{ label: common('save'), onPress, busy, needsServer: true }}>
      <Text color="muted">{t('repriceHint')}</Text>
      <AmountField form={form} name="priceMinor" label={t('pricePer', { period })} currency={rental.currency} />
      <AmountField form={form} name="depositMinor" label={t('deposit')} currency={rental.currency} allowZero />
      <LiveQuote rental={rental} form={form} />
    </Dialog>
  )
}

const closingWithDepositSchema = rentalClosingSchema.refine(({ depositOutcome }) => depositOutcome, { path: ['depositOutcome'], error: problem('required') })

export const CloseDialog = ({ rental, label, onClose }: DialogProps) => {
  const t = useTexts(rentalTexts)
  const hasDeposit = rental.depositMinor > 0
  const form = useZodForm(hasDeposit ? closingWithDepositSchema : rentalClosingSchema, { note: '' })
  const { run, busy } = useRentalMove(rental, { form, onDone: onClose })
  const onPress = form.handleSubmit(({ depositOutcome, note }) => run({ action: 'close', depositOutcome, note: note || undefined }))
  const options = depositOutcomes.map((value) => ({ value, label: t(`deposit_${value}`) }))
  return (
    <Dialog title={label} onClose={onClose} action={{ label, onPress, busy, needsServer: true }}>
      {hasDeposit && <ChoiceField form={form} name="depositOutcome" label={t('depositOutcome')} options={options} />}
      <TextField form={form} name="note" label={t('note')} multiline />
    </Dialog>
  )
}
