import { useWatch } from 'react-hook-form'
import { z } from 'zod'
import { daySchema, notedMoveSchema, type LedgerMoveBody } from '@slr/contract'
import { previewLedgerMove } from '@slr/rules'
import { AmountField, CheckboxField, DateField } from '@/components/form'
import { Notice, Text } from '@/components/ui'
import { useLedgerPreview } from '@/hooks/ledger/useLedger'
import { useLedgerWords } from '@/hooks/ledger/useLedgerWords'
import { useMoveForm } from '@/hooks/ledger/useMoveForm'
import { actionsOn, canUndoRelief, type AskedMove, type LedgerPartProps, type LedgerView } from '@/hooks/ledger/view'
import { useTexts } from '@/hooks/useTexts'
import type { Form } from '@/hooks/useZodForm'
import { ledgerMoveTexts } from '@/lang/ledger/moves'
import { BalanceChange } from './BalanceChange'
import { MoveDialog } from './MoveDialog'

/** A payment, a waiver or forgiveness, or with neither the sum lent. */
type Subject = Pick<AskedMove, 'payment' | 'relief'>

const amount = z.int().optional()
const schema = notedMoveSchema.extend({ amountMinor: amount, principalMinor: amount, paidOn: daySchema.optional(), never: z.boolean() })
type Values = z.output<typeof schema>

const bodyOf = ({ payment, relief }: Subject, { never, amountMinor, paidOn, principalMinor, note }: Values): LedgerMoveBody<'correct'> =>
  (payment ?? relief
    ? { paymentId: payment?.id, reliefId: relief?.id, note, ...(never ? { amountMinor: 0 } : { amountMinor, paidOn }) }
    : { principalMinor, note })

/** The way to put it right without asking the other party, where there is one. */
const remedyFor = (view: LedgerView, { payment, relief }: Subject) => {
  if (relief) {
    return canUndoRelief(view, relief) ? 'undo-relief' : undefined
  }
  return payment && (['void', 'retract', 'confirm'] as const).find((action) => actionsOn(view, payment).includes(action))
}

const Fields = ({ view, subject, form }: { view: LedgerView, subject: Subject, form: Form<Values> }) => {
  const t = useTexts(ledgerMoveTexts)
  const { currency, standing: { today } } = view
  const name = ['never', 'amountMinor', 'paidOn', 'principalMinor'] as const
  const [never, amountMinor, paidOn, principalMinor] = useWatch({ control: form.control, name })
  const typed = schema.safeParse({ never, amountMinor, paidOn, principalMinor }).data
  const preview = useLedgerPreview(view, typed && bodyOf(subject, typed), (ledger, body) =>
    view.previewCorrection?.(ledger, body) ?? previewLedgerMove(ledger, { action: 'correct', body }, today))
  const isEntry = Boolean(subject.payment ?? subject.relief)
  return (
    <>
      {!never && <AmountField form={form} name={isEntry ? 'amountMinor' : 'principalMinor'} label={t('rightAmount')} currency={currency} />}
      {!never && subject.payment && <DateField form={form} name="paidOn" label={t('rightDay')} max={today} />}
      {isEntry && <CheckboxField form={form} name="never" label={t('neverHappened')} />}
      <BalanceChange view={view} preview={preview} once={view.other?.deleted ? undefined : 'accepted'} />
    </>
  )
}

/** "Something is wrong": proposes what really happened, with the balance before and after. */
export const CorrectionDialog = ({ view, ask, subject, onClose }: LedgerPartProps & { subject: Subject, onClose: () => void }) => {
  const t = useTexts(ledgerMoveTexts)
  const words = useLedgerWords(view)
  const entry = subject.payment ?? subject.relief
  const recorded = entry ? { amountMinor: entry.amountMinor, paidOn: subject.payment?.paidOn } : { principalMinor: view.principalMinor }
  const move = useMoveForm({
    dealId: view.dealId,
    schema,
    start: { never: false, ...recorded },
    send: (values) => view.send('correct', bodyOf(subject, values)),
    onDone: onClose,
  })
  const remedy = remedyFor(view, subject)
  const isAlone = view.other?.deleted
  const isBlocked = view.standing.correction !== undefined && !move.busy
  return (
    <MoveDialog
      move={move}
      title={t('correct')}
      label={t(isAlone ? 'correctNow' : 'sendCorrection')}
      disabled={isBlocked}
      note="note"
      onClose={onClose}
    >
      <Text>
        <Text variant="strong">{entry ? words.entryName(entry) : words.t('sumLent')}</Text>
        {!isAlone && <Text variant="small" color="muted">{'\n'}{t('correct_hint', { name: words.name })}</Text>}
      </Text>
      {isBlocked && <Notice tone="waiting" message={t('oneCorrection')} />}
      {remedy && (
        <Notice message={t(`${remedy}_remedy`)} action={{ label: t(remedy), onPress: () => ask({ action: remedy, ...subject }) }} />
      )}
      <Fields view={view} subject={subject} form={move.form} />
    </MoveDialog>
  )
}
