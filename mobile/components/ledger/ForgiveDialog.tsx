import { useWatch } from 'react-hook-form'
import { ledgerMoveSchemas } from '@slr/contract'
import { maxAmountMinor } from '@slr/rules'
import { AmountField } from '@/components/form'
import { Notice } from '@/components/ui'
import { useMovePreview } from '@/hooks/ledger/useLedger'
import { useLedgerWords } from '@/hooks/ledger/useLedgerWords'
import { useMoveForm } from '@/hooks/ledger/useMoveForm'
import type { LedgerPartProps, LedgerView } from '@/hooks/ledger/view'
import { useTexts } from '@/hooks/useTexts'
import type { Form } from '@/hooks/useZodForm'
import { ledgerMoveTexts } from '@/lang/ledger/moves'
import { BalanceChange } from './BalanceChange'
import { MoveDialog } from './MoveDialog'

const schema = ledgerMoveSchemas.forgive.required({ amountMinor: true })

const Outcome = ({ view, form }: { view: LedgerView, form: Form<ReturnType<typeof schema.parse>> }) => {
  const amountMinor = useWatch({ control: form.control, name: 'amountMinor' })
  return <BalanceChange view={view} preview={useMovePreview(view, 'forgive', schema.safeParse({ amountMinor }).data)} />
}

/** Forgives a part or all of what is left, once no mark waits. */
export const ForgiveDialog = ({ view, ask, onClose }: LedgerPartProps & { onClose: () => void }) => {
  const t = useTexts(ledgerMoveTexts)
  const { money, name } = useLedgerWords(view)
  const { dealId, currency, standing } = view
  const start = { amountMinor: Math.min(standing.balanceMinor, maxAmountMinor(currency)) }
  const move = useMoveForm({ dealId, schema, start, send: (body) => view.send('forgive', body), onDone: onClose })
  const payment = standing.payments.find(({ status }) => status === 'marked')
  return (
    <MoveDialog
      move={move}
      title={t('forgive')}
      label={t('forgiveIt')}
      hint={t('forgive_hint', { name })}
      danger
      disabled={!!payment}
      note="note"
      onClose={onClose}
    >
      {payment && (
        <Notice
          tone="waiting"
          message={t('answerFirst', { name, amount: money(payment.amountMinor) })}
          action={{ label: t('answerIt'), onPress: () => ask({ action: 'confirm', payment }) }}
        />
      )}
      <AmountField form={move.form} name="amountMinor" label={t('amountForgiven')} currency={currency} />
      <Outcome view={view} form={move.form} />
    </MoveDialog>
  )
}
