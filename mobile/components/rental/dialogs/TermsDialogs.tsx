import { useEffect } from 'react'
import { useWatch } from 'react-hook-form'
import { z } from 'zod'
import { daySchema, rentalNoteSchema } from '@slr/contract'
import { listingTexts } from '@slr/lang'
import { comingRentDays, rentOn } from '@slr/rules'
import { AmountField, DateField, SelectField, TextField } from '@/components/form'
import { Dialog, Text } from '@/components/ui'
import { useRentalMove } from '@/hooks/useRentals'
import { useRentalWords } from '@/hooks/useRentalWords'
import { useTexts } from '@/hooks/useTexts'
import { unsavedIn, useZodForm, type Form } from '@/hooks/useZodForm'
import { commonTexts } from '@/lang/common'
import type { RentalDialogProps, RentalProps } from '../parts'
import { Quote } from '../Quote'

const priceSchema = z.object({ priceMinor: z.int(), depositMinor: z.int() })

const LiveQuote = ({ rental, form }: RentalProps & { form: Form<z.infer<typeof priceSchema>> }) => {
  const { priceMinor, depositMinor } = useWatch({ control: form.control })
  return !!priceMinor && <Quote terms={{ ...rental, priceMinor, depositMinor: depositMinor || 0 }} dates={rental} />
}

export const PriceDialog = ({ rental, label, onClose }: RentalDialogProps) => {
  const { t, term } = useRentalWords(rental)
  const common = useTexts(commonTexts)
  const period = useTexts(listingTexts)(`per_${rental.period}`)
  const { priceMinor, depositMinor } = rental
  const form = useZodForm(priceSchema, { priceMinor, depositMinor })
  // What was not typed follows a change from another device, so that saving never undoes it.
  useEffect(() => {
    const saved = { priceMinor, depositMinor }
    for (const name of priceSchema.keyof().options.filter((field) => !form.getFieldState(field).isDirty)) {
      form.resetField(name, { defaultValue: saved[name] })
    }
  }, [form, priceMinor, depositMinor])
  const { run, busy } = useRentalMove(rental, { form, onDone: onClose })
  const onPress = form.handleSubmit((price) => run({ action: 'reprice', ...price }))
  const action = { label: common('save'), onPress, busy, needsServer: true }
  return (
    <Dialog title={label} onClose={onClose} action={action} unsaved={unsavedIn(form)}>
      <Text color="muted">{t('repriceHint')}</Text>
      <AmountField form={form} name="priceMinor" label={t('pricePer', { period })} currency={rental.currency} />
      <AmountField form={form} name="depositMinor" label={term('deposit')} currency={rental.currency} allowZero />
      <LiveQuote rental={rental} form={form} />
    </Dialog>
  )
}

const endSchema = rentalNoteSchema.extend({ endDate: daySchema })

export const EndDialog = ({ rental, label, onClose }: RentalDialogProps) => {
  const { t, term, person } = useRentalWords(rental)
  const form = useZodForm(endSchema, { endDate: rental.endDate, note: '' })
  const { run, busy } = useRentalMove(rental, { form, onDone: onClose })
  const onPress = form.handleSubmit(({ endDate, note }) => run({ action: 'propose', endDate, note: note || undefined }))
  const action = { label: t('propose'), onPress, busy, needsServer: true }
  return (
    <Dialog title={label} onClose={onClose} action={action} unsaved={unsavedIn(form)}>
      <Text color="muted">{t('proposeHint', { person })}</Text>
      <DateField form={form} name="endDate" label={term('returnDay')} min={rental.startDate} />
      <TextField form={form} name="note" label={t('note')} multiline />
    </Dialog>
  )
}

const rentSchema = rentalNoteSchema.extend({ priceMinor: z.int(), from: daySchema })

export const NewRentDialog = ({ rental, label, onClose }: RentalDialogProps) => {
  const { t, format, person } = useRentalWords(rental)
  const period = useTexts(listingTexts)(`per_${rental.period}`)
  const days = comingRentDays(rental, rental.today)
  const form = useZodForm(rentSchema, { priceMinor: rentOn(rental, rental.endDate), from: days[0], note: '' })
  const { run, busy } = useRentalMove(rental, { form, onDone: onClose })
  const onPress = form.handleSubmit(({ note, ...rent }) => run({ action: 'propose', ...rent, note: note || undefined }))
  const action = { label: t('propose'), onPress, busy, needsServer: true }
  return (
    <Dialog title={label} onClose={onClose} action={action} unsaved={unsavedIn(form)}>
      <Text color="muted">{t('proposeHint', { person })}</Text>
      <AmountField form={form} name="priceMinor" label={t('pricePer', { period })} currency={rental.currency} />
      <SelectField form={form} name="from" label={t('fromRentDay')} options={days.map((value) => ({ value, label: format.day(value) }))} />
      <TextField form={form} name="note" label={t('note')} multiline />
    </Dialog>
  )
}
