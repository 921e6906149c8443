import { useState } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { z } from 'zod'
import { daySchema, MAX_INSTALLMENTS } from '@slr/contract'
import { AmountField, ChoiceField, DateField } from '@/components/form'
import { Button, ButtonRow, Dialog, IconButton, Section } from '@/components/ui'
import { todayOf, type PastPayment } from '@/hooks/loans/offerValues'
import type { OfferForm } from '@/hooks/loans/useOfferForm'
import type { SheetLoan } from '@/hooks/loans/useSheetImport'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { unsavedIn, useZodForm } from '@/hooks/useZodForm'
import { commonTexts } from '@/lang/common'
import { ledgerMoveTexts } from '@/lang/ledger/moves'
import { loanFormTexts } from '@/lang/loans/form'
import { ImportDialog } from './ImportDialog'
import { PaymentList } from './PaymentList'

interface PastPaymentsProps {
  form: OfferForm
}

const paymentSchema = z.object({ amountMinor: z.int(), paidOn: daySchema })

const AddDialog = ({ loan, onAdd, onClose }: { loan: SheetLoan, onAdd: (payment: PastPayment) => void, onClose: () => void }) => {
  const t = useTexts(loanFormTexts)
  const moves = useTexts(ledgerMoveTexts)
  const form = useZodForm(paymentSchema, {})
  const action = { label: t('add'), onPress: form.handleSubmit(onAdd) }
  return (
    <Dialog title={t('addPayment')} onClose={onClose} action={action} unsaved={unsavedIn(form)}>
      <AmountField form={form} name="amountMinor" label={moves('amountPaid')} currency={loan.currency} autoFocus />
      <DateField form={form} name="paidOn" label={moves('paidOn')} min={loan.startDate} max={loan.today} />
    </Dialog>
  )
}

const ListedPayments = ({ form, loan }: PastPaymentsProps & { loan: SheetLoan }) => {
  const t = useTexts(loanFormTexts)
  const common = useTexts(commonTexts)
  const { money, day } = useFormat()
  const { field: { value: payments, onChange } } = useController({ control: form.control, name: 'priorPayments' })
  const [dialog, setDialog] = useState<'add' | 'import'>()
  const close = () => setDialog(undefined)
  const list = (listed: PastPayment[]) => {
    close()
    onChange([...listed].sort((one, other) => one.paidOn.localeCompare(other.paidOn)))
  }
  const removeButton = (payment: PastPayment) => (
    <IconButton
      icon="close"
      color="muted"
      label={common('removeItem', { name: `${money(payment.amountMinor, loan.currency)}, ${day(payment.paidOn)}` })}
      onPress={() => list(payments.filter((other) => other !== payment))}
    />
  )
  return (
    <>
      {payments.length > 0 && <PaymentList payments={payments} currency={loan.currency} renderEnd={removeButton} />}
      <ButtonRow>
        {payments.length < MAX_INSTALLMENTS && (
          <Button small variant="secondary" icon="add" label={t('addPayment')} onPress={() => setDialog('add')} />
        )}
        <Button small variant="secondary" icon="table-chart" label={t('importPayments')} onPress={() => setDialog('import')} />
      </ButtonRow>
      {dialog === 'add' && <AddDialog loan={loan} onAdd={(payment) => list([...payments, payment])} onClose={close} />}
      {dialog === 'import' && <ImportDialog loan={loan} listed={payments.length} onImport={list} onClose={close} />}
    </>
  )
}

/** For a loan that began outside the app, before today: what has been repaid so far. */
export const PastPayments = ({ form }: PastPaymentsProps) => {
  const t = useTexts(loanFormTexts)
  const [alreadyFunded, inInstallments, repaid, currency, startDate, timeZone] = useWatch({
    control: form.control,
    name: ['alreadyFunded', 'inInstallments', 'repaid', 'currency', 'startDate', 'timeZone'],
  })
  const today = todayOf({ timeZone })
  const ways = (['nothing', 'as_scheduled', 'as_listed'] as const).filter((way) => inInstallments || way !== 'as_scheduled')
  return alreadyFunded && (startDate < today || repaid !== 'nothing') && (
    <Section title={t('repaidSoFar')} icon="receipt-long">
      <ChoiceField
        form={form}
        name="repaid"
        label={t('repaidSoFar')}
        hideLabel
        options={ways.map((value) => ({ value, label: t(value) }))}
      />
      {repaid === 'as_scheduled' && inInstallments && (
        <DateField form={form} name="paidUntil" label={t('paidUntil')} min={startDate} max={today} />
      )}
      {repaid === 'as_listed' && <ListedPayments form={form} loan={{ currency, startDate, today }} />}
    </Section>
  )
}
