import { useWatch } from 'react-hook-form'
import { z } from 'zod'
import { MAX_RENTAL_FILES, rentalNoteSchema } from '@slr/contract'
import { AttachmentPicker } from '@/components/attachments'
import { AmountField, TextField } from '@/components/form'
import { Dialog, Fact, Notice, Text } from '@/components/ui'
import { useRentalMove } from '@/hooks/useRentals'
import { useRentalWords } from '@/hooks/useRentalWords'
import { useUploads } from '@/hooks/useUploads'
import { unsavedIn, useZodForm } from '@/hooks/useZodForm'
import { ConditionColumns } from '../Condition'
import type { RentalDialogProps } from '../parts'

const formSchema = rentalNoteSchema.extend({ depositKeptMinor: z.int(), towardRentMinor: z.int() })

/** Accounts for what the owner holds. A reason and photos are asked for only once something is kept. */
export const CloseDialog = ({ rental, label, onClose }: RentalDialogProps) => {
  const { t, term, money, person, other } = useRentalWords(rental)
  const { heldMinor, balanceMinor, currency, settlement } = rental
  const form = useZodForm(formSchema, {
    depositKeptMinor: settlement?.keptMinor ?? 0,
    towardRentMinor: settlement?.towardRentMinor ?? 0,
    note: settlement?.note ?? '',
  })
  const keptMinor = useWatch({ control: form.control, name: 'depositKeptMinor' }) || 0
  const uploads = useUploads({ kind: 'other', max: MAX_RENTAL_FILES })
  const { run, busy } = useRentalMove(rental, { form, onDone: onClose })
  const onPress = form.handleSubmit(({ depositKeptMinor, towardRentMinor, note }) => run({
    action: 'close',
    depositKeptMinor,
    note: note || undefined,
    ...keptMinor > 0 && { towardRentMinor, photoIds: uploads.ids },
  }))
  const asksAnswer = keptMinor > 0 && !other?.deleted
  const action = { label: asksAnswer ? t('send') : label, onPress, busy, needsServer: 'asOffered', disabled: uploads.pending } as const
  return (
    <Dialog title={label} onClose={onClose} action={action} unsaved={unsavedIn(form, uploads)}>
      {heldMinor > 0 && (
        <>
          <ConditionColumns rental={rental} />
          <Fact label={term('held')} value={money(heldMinor)} />
          <AmountField form={form} name="depositKeptMinor" label={t('amountKept')} currency={currency} allowZero />
          <Fact strong label={term('givenBack')} value={money(Math.max(0, heldMinor - keptMinor))} />
        </>
      )}
      {balanceMinor > 0 && rental.role === 'owner' && <Notice tone="waiting" message={t('stillOwed', { amount: money(balanceMinor) })} />}
      {balanceMinor > 0 && keptMinor > 0 && (
        <AmountField form={form} name="towardRentMinor" label={term('towardRent')} currency={currency} allowZero />
      )}
      <TextField form={form} name="note" label={t(keptMinor > 0 ? 'reason' : 'note')} multiline />
      {keptMinor > 0 && <AttachmentPicker uploads={uploads} label={t('photos')} />}
      {heldMinor > 0 && !other?.deleted && (
        <Text variant="small" color="muted">{t(asksAnswer ? 'keptHint' : 'givenBackHint', { person })}</Text>
      )}
    </Dialog>
  )
}
