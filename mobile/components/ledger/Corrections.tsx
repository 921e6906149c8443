import { Button, ButtonRow, Notice, Section, Stack, Text } from '@/components/ui'
import { useLedgerWords } from '@/hooks/ledger/useLedgerWords'
import { actionsOn, canUndoRelief, type LedgerPartProps, type LedgerView } from '@/hooks/ledger/view'
import { useAction } from '@/hooks/useAction'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { ledgerMoveTexts } from '@/lang/ledger/moves'
import { BeforeAndAfter } from './BalanceChange'
import { MoveButton } from './MoveButton'

const QuickAnswer = ({ view, action }: { view: LedgerView, action: 'accept-correction' | 'withdraw-correction' }) => {
  const t = useTexts(ledgerMoveTexts)
  const { run, busy } = useAction(() => view.send(action, { correctionId: view.standing.correction?.id }))
  const variant = action === 'accept-correction' ? 'primary' : 'secondary'
  return <Button needsServer="asOffered" variant={variant} label={t(action)} busy={busy} onPress={run} />
}

/** The correction that waits for an answer, with the balance before and after. */
export const PendingCorrection = ({ view, ask }: LedgerPartProps) => {
  const { t, term, money, name, byWhom, correctionWords } = useLedgerWords(view)
  const { actions, standing: { correction } } = view
  if (!correction) {
    return null
  }
  const { subject, claim } = correctionWords(correction)
  return (
    <Section title={t(`correction_${byWhom(correction.by)}`, { name })} icon="published-with-changes">
      <Stack gap="xs">
        <Text color="muted">{subject}</Text>
        <Text variant="strong">{claim}</Text>
        {!!correction.note && <Text>{correction.note}</Text>}
      </Stack>
      <BeforeAndAfter label={term('leftToPay')} before={money(correction.beforeMinor)} after={money(correction.afterMinor)} />
      <ButtonRow>
        {actions.includes('decline-correction') && <MoveButton variant="secondary" ask={ask} move={{ action: 'decline-correction' }} />}
        {actions.includes('accept-correction') && <QuickAnswer view={view} action="accept-correction" />}
        {actions.includes('withdraw-correction') && <QuickAnswer view={view} action="withdraw-correction" />}
      </ButtonRow>
    </Section>
  )
}

/** Declined corrections, which stay on record with both sides' words. */
export const Disagreements = ({ view }: Pick<LedgerPartProps, 'view'>) => {
  const { t, day, name, byWhom, correctionWords } = useLedgerWords(view)
  const { disagreements } = view.standing
  return disagreements.length > 0 && (
    <Section title={t('disagreements')} icon="balance">
      {[...disagreements].reverse().map((declined) => {
        const { subject, claim } = correctionWords(declined)
        const proposer = byWhom(declined.by)
        return (
          <Stack key={declined.id} gap="xs" accessible>
            <Text variant="label">{subject}</Text>
            <Text variant="small">{t(`reason_${proposer}`, { name, reason: [claim, declined.note].filter(Boolean).join(' ') })}</Text>
            <Text variant="small" color="muted">
              {[t(`declined_${proposer}`, { name, date: day(declined.declinedOn) }), declined.answer].filter(Boolean).join(' ')}
            </Text>
          </Stack>
        )
      })}
    </Section>
  )
}

/** The receiver's last entry, for as long as they can undo it alone. It stands near the top, where a slip is first noticed. */
export const LatestUndo = ({ view, ask }: LedgerPartProps) => {
  const { t, entryName } = useLedgerWords(view)
  const { instant } = useFormat()
  const { payments, reliefs } = view.standing
  const [latest] = [
    ...payments.filter((payment) => payment.undoUntil && actionsOn(view, payment).includes('void')),
    ...reliefs.filter((relief) => canUndoRelief(view, relief)),
  ].sort(({ undoUntil: one = '' }, { undoUntil: other = '' }) => other.localeCompare(one))
  if (!latest?.undoUntil) {
    return null
  }
  const undo = () => ask('paidOn' in latest ? { action: 'void', payment: latest } : { action: 'undo-relief', relief: latest })
  return (
    <Notice
      tone="neutral"
      icon="undo"
      title={entryName(latest)}
      message={t('undoUntil', { time: instant(latest.undoUntil) })}
      action={{ label: t('undoThis'), onPress: undo }}
    />
  )
}
