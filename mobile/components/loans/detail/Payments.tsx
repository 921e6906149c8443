import { Fragment } from 'react'
import { StyleSheet } from 'react-native'
import type { LoanPayment } from '@slr/contract'
import { answerablePayments, shownPaymentStatus, sumOf } from '@slr/rules'
import { Attachments } from '@/components/attachments'
import { ButtonRow, Divider, Inline, Pill, RowWindow, Section, Stack, Text } from '@/components/ui'
import { useLoanWords } from '@/hooks/loans/useLoanWords'
import { space } from '@/theme'
import { toneOf } from '../status'
import { MoveButton, type LoanPartProps } from './MoveButton'

const ANSWERS = ['not-received', 'confirm', 'retract', 'void'] as const
const NAMED_PARTS = 3
const FIRST_SHOWN = 5

const Payment = ({ loan, ask, payment }: LoanPartProps & { payment: LoanPayment }) => {
  const { t, term, money, day } = useLoanWords(loan)
  const { amountMinor, paidOn, source, note, files, parts } = payment
  const status = shownPaymentStatus(loan, payment)
  const principal = parts.filter((part) => part.principalMinor > 0)
  const feesMinor = sumOf(parts, (part) => part.feeMinor)
  const covered = [
    ...principal.slice(0, NAMED_PARTS).map((part) => t('partPrincipal', { amount: money(part.principalMinor), number: part.index + 1 })),
    principal.length > NAMED_PARTS && t('partMore', { count: principal.length - NAMED_PARTS }),
    feesMinor > 0 && t('partFee', { amount: money(feesMinor) }),
  ].filter(Boolean)
  const answers = ANSWERS.filter((action) => loan.actions.includes(action) && answerablePayments[action](payment))
  const isAsked = answers.includes('not-received')
  return (
    <Stack gap="sm">
      <Inline spread>
        <Text variant="strong">{money(amountMinor)}</Text>
        <Pill label={term(status)} tone={toneOf[status]} />
      </Inline>
      <Text variant="small" color="muted">{day(paidOn)} · {term(`source_${source}`)}</Text>
      {covered.length > 0 && status !== 'unanswered' && <Text variant="small" color="muted">{t('covers', { parts: covered.join(', ') })}</Text>}
      {!!note && <Text variant="small">{note}</Text>}
      <Attachments items={files} label={t('proof')} />
      {isAsked
        ? (
            <ButtonRow>
              {answers.map((action) => <MoveButton key={action} variant={action === 'confirm' ? 'primary' : 'secondary'} ask={ask} move={{ action, payment }} />)}
            </ButtonRow>
          )
        : (
            <Inline style={styles.quiet}>
              {answers.map((action) => <MoveButton key={action} small variant="text" ask={ask} move={{ action, payment }} />)}
              {loan.actions.includes('attach') && status !== 'withdrawn' && <MoveButton small variant="text" ask={ask} move={{ action: 'attach', payment }} />}
            </Inline>
          )}
    </Stack>
  )
}

interface PaymentsProps extends LoanPartProps {
  /** Those that wait for an answer, or all the others. */
  waiting?: boolean
}

/** Payments, newest first, each with its proofs and the answers that it can get. */
export const Payments = ({ loan, ask, waiting = false }: PaymentsProps) => {
  const { t, term } = useLoanWords(loan)
  const payments = loan.payments.filter(({ status }) => (status === 'marked' && loan.state === 'repaying') === waiting).reverse()
  return payments.length > 0 && (
    <Section title={waiting ? t('toConfirm') : term('payments')} icon={waiting ? 'pending-actions' : 'receipt-long'}>
      <RowWindow
        rows={payments}
        first={FIRST_SHOWN}
        style={styles.list}
        renderRow={(payment, { isFirst }) => (
          <Fragment key={payment.id}>
            {!isFirst && <Divider />}
            <Payment loan={loan} ask={ask} payment={payment} />
          </Fragment>
        )}
      />
    </Section>
  )
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  // Lines the words of a bare button up with the text above it.
  quiet: { marginHorizontal: -space.sm, marginVertical: -space.xs },
})
