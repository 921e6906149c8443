import { StyleSheet, View } from 'react-native'
import type { LedgerStanding } from '@slr/contract'
import { Icon, Inline, Notice, Text } from '@/components/ui'
import { useLedgerWords } from '@/hooks/ledger/useLedgerWords'
import type { LedgerView } from '@/hooks/ledger/view'
import type { Preview } from '@/hooks/previewOf'
import { useTexts } from '@/hooks/useTexts'
import { ledgerTexts } from '@/lang/ledger/words'
import { radius, sizes, space, useTheme } from '@/theme'

interface BeforeAndAfterProps {
  label: string
  before: string
  /** Absent until it is known. The panel keeps its size, so that no button moves. */
  after?: string
}

export const BeforeAndAfter = ({ label, before, after }: BeforeAndAfterProps) => {
  const t = useTexts(ledgerTexts)
  const { text, fill } = useTheme().colors.tones.active
  return (
    <View
      accessible
      role="group"
      aria-label={after ? t('beforeAndAfter', { label, before, after }) : label}
      style={[styles.panel, { backgroundColor: fill }]}
    >
      <Text variant="small" tone="active">{label}</Text>
      <Inline>
        <Text tone="active">{before}</Text>
        <Icon name="arrow-forward" size={sizes.smallIcon} color={text} />
        <Text variant="title" tone="active">{after ?? '…'}</Text>
      </Inline>
    </View>
  )
}

interface BalanceChangeProps {
  view: LedgerView
  preview: Preview<{ before: LedgerStanding, after: LedgerStanding, feesRemovedMinor?: number }>
  /** The other party has yet to agree. */
  once?: 'confirmed' | 'accepted'
}

/** What is left to pay before and after a move, and what else the move would bring about. */
export const BalanceChange = ({ view, preview: { value }, once }: BalanceChangeProps) => {
  const { t, term, money } = useLedgerWords(view)
  const { before = view.standing, after, feesRemovedMinor = 0 } = value ?? {}
  const overpaidMinor = (after?.overpaidMinor ?? 0) - before.overpaidMinor
  const outcomes = [
    feesRemovedMinor > 0 && t('feeRemoved', { amount: money(feesRemovedMinor) }),
    after && after.feesMinor > before.feesMinor && t('feeAdded', { amount: money(after.feesMinor - before.feesMinor) }),
    overpaidMinor > 0 && t('wouldOverpay', { amount: money(overpaidMinor) }),
    before.balanceMinor > 0 && after?.balanceMinor === 0 && t(`completes_${view.kind}`),
    before.balanceMinor === 0 && !!after?.balanceMinor && view.kind === 'loan' && t('reopens'),
  ].filter(Boolean)
  return (
    <>
      <BeforeAndAfter
        label={once ? t(`leftOnce_${once}`) : term('leftToPay')}
        before={money(before.balanceMinor)}
        after={after && money(after.balanceMinor)}
      />
      {outcomes.length > 0 && <Notice tone="waiting" icon="info-outline" message={outcomes.join(' ')} />}
    </>
  )
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.card },
})
