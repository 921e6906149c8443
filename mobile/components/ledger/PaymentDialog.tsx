import { useCallback, useRef } from 'react'
import { useWatch } from 'react-hook-form'
import { ledgerMoveSchemas } from '@slr/contract'
import { dueNow, maxAmountMinor, owedAsOf, payableNow, unmarkedOn } from '@slr/rules'
import { AmountField, DateField } from '@/components/form'
import { Button, Notice, Text } from '@/components/ui'
import { useMovePreview } from '@/hooks/ledger/useLedger'
import { useLedgerWords } from '@/hooks/ledger/useLedgerWords'
import { useMoveForm } from '@/hooks/ledger/useMoveForm'
import type { AskedMove, LedgerView } from '@/hooks/ledger/view'
import { usePayTo } from '@/hooks/usePayTo'
import { useTexts } from '@/hooks/useTexts'
import type { Form } from '@/hooks/useZodForm'
import { ledgerMoveTexts } from '@/lang/ledger/moves'
import { BalanceChange } from './BalanceChange'
import { ExtraChoice } from './ExtraChoice'
import { MoveDialog } from './MoveDialog'
import { PayLines } from './PayTo'

const schema = ledgerMoveSchemas.record.required({ amountMinor: true, paidOn: true })

interface PaymentProps {
  view: LedgerView
  action: 'paid' | 'record'
  index: number
}

/** It alone follows the typing. */
const Outcome = ({ view, action, index, form }: PaymentProps & { form: Form<ReturnType<typeof schema.parse>> }) => {
  const t = useTexts(ledgerMoveTexts)
  const { money } = useLedgerWords(view)
  const { standing } = view
  const [amountMinor, paidOn, shorten = false] = useWatch({ control: form.control, name: ['amountMinor', 'paidOn', 'shorten'] })
  const body = schema.safeParse({ amountMinor, paidOn }).data
  const installment = standing.installments[index]
  const isExtra = view.kind === 'loan' && !!installment?.dueDate && amountMinor > Math.max(dueNow(standing), unmarkedOn(installment))
  const covering = useMovePreview(view, action, body, index)
  const shortened = useMovePreview(view, action, isExtra && body ? { ...body, shorten: true } : undefined, index)
  const setShorten = useCallback((way: boolean) => form.setValue('shorten', way), [form])

  const owedThenMinor = owedAsOf(standing, index, paidOn || standing.today)
  const setAmount = () => form.setValue('amountMinor', owedThenMinor, { shouldValidate: true })
  return (
    <>
      {owedThenMinor !== installment?.owedMinor && amountMinor > owedThenMinor && (
        <Notice
          message={t('beforeFee', { amount: money(owedThenMinor) })}
          action={{ label: t('use', { amount: money(owedThenMinor) }), onPress: setAmount }}
        />
      )}
      {covering.value && shortened.value && !covering.value.completes && (
        <ExtraChoice
          view={view}
          covering={covering.value.after}
          shortened={shortened.value.after}
          shorten={shorten}
          onChange={setShorten}
        />
      )}
      <BalanceChange view={view} preview={shorten ? shortened : covering} once={action === 'paid' ? 'confirmed' : undefined} />
    </>
  )
}

interface PaymentDialogProps extends PaymentProps, Pick<AskedMove, 'amountMinor'> {
  onClose: () => void
}

/** A payment that the payer marks or the receiver records: how much, on which day, and what it comes to. */
export const PaymentDialog = ({ view, action, index, amountMinor, onClose }: PaymentDialogProps) => {
  const t = useTexts(ledgerMoveTexts)
  const { money, name, installmentName } = useLedgerWords(view)
  const { standing, currency, dealId } = view
  const isMark = action === 'paid'
  const installment = standing.installments[index]
  const allMinor = isMark ? payableNow(standing) : standing.balanceMinor
  const owedMinor = amountMinor || (installment && (unmarkedOn(installment) || installment.owedMinor)) || allMinor
  const startMinor = Math.min(owedMinor, allMinor, maxAmountMinor(currency))

  // The mark keeps the details that are on screen as it is sent.
  const details = usePayTo(dealId)
  const shownId = useRef<string>(undefined)
  shownId.current = details?.id

  const move = useMoveForm({
    dealId,
    schema,
    start: { amountMinor: startMinor, paidOn: standing.today },
    paysOut: isMark,
    send: (body) => view.send(action, { ...body, payToId: shownId.current }, index),
    onDone: onClose,
  })
  const { form } = move
  return (
    <MoveDialog move={move} title={t(action)} files="optional" note="note" onClose={onClose}>
      <Text variant="small" color="muted">{t(`${action}_hint`, { name, installment: installmentName(index) })}</Text>
      {isMark && !!details?.lines.length && <PayLines details={details} name={name} />}
      <AmountField form={form} name="amountMinor" label={t('amountPaid')} currency={currency} />
      {startMinor !== allMinor && allMinor <= maxAmountMinor(currency) && (
        <Button
          small
          variant="text"
          label={t(isMark ? 'payAll' : 'recordAll', { amount: money(allMinor) })}
          onPress={() => form.setValue('amountMinor', allMinor, { shouldValidate: true })}
        />
      )}
      <DateField form={form} name="paidOn" label={t('paidOn')} max={standing.today} />
      <Outcome view={view} action={action} index={index} form={form} />
    </MoveDialog>
  )
}
