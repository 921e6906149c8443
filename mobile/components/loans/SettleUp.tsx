import { useState } from 'react'
import { balanceApi, type Balance } from '@slr/contract'
import { sumOf } from '@slr/rules'
import { BeforeAndAfter } from '@/components/ledger/BalanceChange'
import { Button, ButtonRow, Card, Dialog, Divider, Fact, Notice, Row, Section, Stack, Text } from '@/components/ui'
import { useSettleUp } from '@/hooks/loans/useBalance'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { ledgerMoveTexts } from '@/lang/ledger/moves'
import { balanceTexts } from '@/lang/loans/balance'
import { loanDetailTexts } from '@/lang/loans/detail'
import { loanListTexts } from '@/lang/loans/list'
import type { SettleUpAction } from '@/services/loanService'
import { confirm } from '@/stores/confirm'

interface CurrencyProps {
  person: Balance['person']
  sums: Balance['currencies'][number]
}

const LoanChanges = ({ sums: { currency, settleUp } }: Pick<CurrencyProps, 'sums'>) => {
  const t = useTexts(loanDetailTexts)
  const { money } = useFormat()
  return settleUp?.loans.map(({ id, title, beforeMinor, afterMinor }) => (
    <BeforeAndAfter key={id} label={title || t('loan')} before={money(beforeMinor, currency)} after={money(afterMinor, currency)} />
  ))
}

const Answer = ({ person, sums: { currency, proposal }, action }: CurrencyProps & { action: Exclude<SettleUpAction, 'propose'> }) => {
  const t = useTexts(balanceTexts)
  const { run, busy } = useSettleUp(person.id, action)
  const look = { needsServer: balanceApi[action], variant: action === 'accept' ? 'primary' : 'secondary' } as const
  return <Button {...look} label={t(action)} busy={busy} onPress={() => run({ currency, proposalId: proposal?.id })} />
}

/** The net figure in one currency, and settling up where each owes the other. */
export const CurrencyBalance = ({ person, sums, loans }: CurrencyProps & Pick<Balance, 'loans'>) => {
  const t = useTexts(balanceTexts)
  const list = useTexts(loanListTexts)
  const moves = useTexts(ledgerMoveTexts)
  const format = useFormat()
  const propose = useSettleUp(person.id, 'propose')
  const [asking, setAsking] = useState(false)
  const { currency, youOweMinor, owedToYouMinor, settleUp, proposal } = sums
  const money = (minor: number) => format.money(minor, currency)
  const words = { name: format.person(person), amount: money(settleUp?.amountMinor ?? 0) }
  const netMinor = owedToYouMinor - youOweMinor
  const isMutual = youOweMinor > 0 && owedToYouMinor > 0
  const onLoansMinor = sumOf(loans, (loan) => (loan.state === 'repaying' && loan.currency === currency ? loan.balanceMinor : 0))
  const direction = netMinor > 0 ? 'theyOwe' : 'youOwe'

  const send = async () => {
    await propose.run({ currency })
    setAsking(false)
  }
  return (
    <Card>
      <Stack gap="xs" accessible>
        <Text color="muted">{t(netMinor === 0 ? 'even' : direction, words)}</Text>
        <Text variant="display" color={netMinor > 0 ? 'success' : 'text'}>{money(Math.abs(netMinor))}</Text>
        {youOweMinor + owedToYouMinor > onLoansMinor && <Text variant="small" color="muted">{t('withRent')}</Text>}
      </Stack>
      {isMutual && (
        <Stack gap="xs">
          <Fact label={list('youOwe')} value={money(youOweMinor)} />
          <Fact label={list('owedToYou')} value={money(owedToYouMinor)} />
        </Stack>
      )}
      {proposal && (
        <>
          <Divider />
          <Text variant="strong">{t(`${proposal.reverses ? 'reversal' : 'proposal'}_${proposal.byYou ? 'you' : 'them'}`, words)}</Text>
          <LoanChanges sums={sums} />
          <ButtonRow>
            {(proposal.byYou ? ['withdraw'] as const : ['decline', 'accept'] as const).map((action) => (
              <Answer key={action} person={person} sums={sums} action={action} />
            ))}
          </ButtonRow>
        </>
      )}
      {!proposal && settleUp && <Button needsServer icon="compare-arrows" label={t('settleUp')} onPress={() => setAsking(true)} />}
      {!proposal && !settleUp && isMutual && !person.deleted && <Notice tone="neutral" message={t('marksFirst')} />}
      <Dialog
        visible={asking && !!settleUp}
        title={t('settleUp')}
        closeLabel={moves('back')}
        onClose={() => setAsking(false)}
        action={{ label: t('propose'), onPress: send, busy: propose.busy, needsServer: true }}
      >
        <Text>{t('settleUpHint', words)}</Text>
        <LoanChanges sums={sums} />
      </Dialog>
    </Card>
  )
}

/** Past set-offs. Each can be reversed whole, by consent. */
export const SetOffs = ({ balance: { person, setOffs, currencies } }: { balance: Balance }) => {
  const t = useTexts(balanceTexts)
  const moves = useTexts(ledgerMoveTexts)
  const format = useFormat()
  const propose = useSettleUp(person.id, 'propose')

  const reverse = async ({ id, currency, amountMinor }: Balance['setOffs'][number]) => {
    const message = t('reverseHint', { name: format.person(person), amount: format.money(amountMinor, currency) })
    if (await confirm({ title: t('reverse'), message, confirmLabel: t('propose') })) {
      await propose.run({ currency, reverses: id })
    }
  }
  return setOffs.length > 0 && (
    <Section title={t('setOffs')} icon="compare-arrows">
      {setOffs.map((setOff) => (
        <Row
          key={setOff.id}
          title={format.money(setOff.amountMinor, setOff.currency)}
          detail={format.day(setOff.on)}
          right={!person.deleted && !currencies.some(({ currency, proposal }) => proposal && currency === setOff.currency) && (
            <Button small needsServer variant="text" label={moves('correct')} onPress={() => reverse(setOff)} />
          )}
        />
      ))}
    </Section>
  )
}
