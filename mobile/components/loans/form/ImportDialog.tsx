import { problemTexts } from '@slr/lang'
import type { SheetAnswers, SheetReading } from '@slr/rules'
import { Input } from '@/components/form'
import { Button, Dialog, Notice, Row, Stack, Text } from '@/components/ui'
import type { PastPayment } from '@/hooks/loans/offerValues'
import { useSheetImport, type SheetLoan } from '@/hooks/loans/useSheetImport'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { loanFormTexts } from '@/lang/loans/form'
import { PaymentList } from './PaymentList'

interface ReadingProps {
  reading: SheetReading
  currency: string
  answer: (answers: SheetAnswers) => void
}

const Reading = ({ reading, currency, answer }: ReadingProps) => {
  const t = useTexts(loanFormTexts)
  const problems = useTexts(problemTexts)
  const { day } = useFormat()
  if ('payments' in reading) {
    return <PaymentList payments={reading.payments} currency={currency} />
  }
  if ('badRow' in reading) {
    const { number, text, problem, values } = reading.badRow
    return <Notice tone="bad" title={t('badRow', { number, text })} message={problems(problem, values)} />
  }
  if (reading.ask === 'dateOrder') {
    return (
      <Stack gap="xs">
        <Text variant="strong">{t('dateOrder', { example: reading.example })}</Text>
        {reading.readings.map((one) => (
          <Row key={one.order} icon="event" title={day(one.day, 'long')} onPress={() => answer({ dateOrder: one.order })} />
        ))}
      </Stack>
    )
  }
  return (
    <Stack gap="xs">
      <Text variant="strong">{t(reading.ask)}</Text>
      {reading.columns.map(({ column, heading, example }) => (
        <Row
          key={column}
          title={heading || t('column', { number: column + 1 })}
          detail={example}
          onPress={() => answer({ [reading.ask]: column })}
        />
      ))}
    </Stack>
  )
}

interface ImportDialogProps {
  loan: SheetLoan
  /** How many payments are listed already, which these replace. */
  listed: number
  onImport: (payments: PastPayment[]) => void
  onClose: () => void
}

/** Takes past payments from a spreadsheet, all of them or none. */
export const ImportDialog = ({ loan, listed, onImport, onClose }: ImportDialogProps) => {
  const t = useTexts(loanFormTexts)
  const { text, setText, pick, answer, isRead, value: reading, problem } = useSheetImport(loan)
  const payments = isRead && reading && 'payments' in reading ? reading.payments : undefined
  const action = { label: t('usePayments'), disabled: !payments, onPress: () => payments && onImport(payments) }
  return (
    <Dialog title={t('importPayments')} onClose={onClose} action={action} unsaved={() => text.trim() !== ''}>
      <Input
        label={t('rows')}
        helper={t('rowsHint')}
        error={problem}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
      {!reading && <Button small variant="secondary" icon="upload-file" label={t('pickSheet')} busy={pick.busy} onPress={pick.run} />}
      {reading && <Reading reading={reading} currency={loan.currency} answer={answer} />}
      {payments && listed > 0 && <Notice tone="waiting" icon="info-outline" message={t('replacesListed', { count: listed })} />}
    </Dialog>
  )
}
