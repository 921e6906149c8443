import { useEffect } from 'react'
import { View } from 'react-native'
import type { LedgerStanding } from '@slr/contract'
import { lastDueDate } from '@slr/rules'
import { Icon, Stack, Text, Touchable } from '@/components/ui'
import { useLedgerWords } from '@/hooks/ledger/useLedgerWords'
import type { LedgerView } from '@/hooks/ledger/view'
import { makeStyles, radius, space, useTheme } from '@/theme'

interface ExtraChoiceProps {
  view: LedgerView
  /** The loan after each way of using the extra. */
  covering: LedgerStanding
  shortened: LedgerStanding
  shorten: boolean
  onChange: (shorten: boolean) => void
}

/** What a payment beyond what is due does: both results side by side, to choose from. */
export const ExtraChoice = ({ view, covering, shortened, shorten, onChange }: ExtraChoiceProps) => {
  const { t, money, day } = useLedgerWords(view)
  const styles = useStyles()
  const { colors } = useTheme()
  // A choice that is no longer on show must not be sent.
  useEffect(() => () => onChange(false), [onChange])

  const linesOf = (after: LedgerStanding) => [
    after.next?.dueDate && t('nextPayment', { amount: money(after.next.amountMinor), date: day(after.next.dueDate) }),
    t('lastPayment', { date: day(lastDueDate(after) ?? after.today) }),
    covering.totalInterestMinor > 0 && t('interestInAll', { amount: money(after.totalInterestMinor) }),
  ].filter(Boolean).join('\n')

  return (
    <Stack gap="sm" role="radiogroup" aria-label={t('extra')}>
      {[false, true].map((way) => (
        <Touchable
          key={String(way)}
          role="radio"
          aria-checked={way === shorten}
          onPress={() => onChange(way)}
          style={[styles.way, way === shorten && styles.chosen]}
        >
          <Icon
            name={way === shorten ? 'radio-button-checked' : 'radio-button-unchecked'}
            color={way === shorten ? colors.primary : colors.muted}
          />
          <View style={styles.words}>
            <Text variant="strong">{t(way ? 'finishSooner' : 'coverNext')}</Text>
            <Text variant="small" color="muted">{linesOf(way ? shortened : covering)}</Text>
          </View>
        </Touchable>
      ))}
    </Stack>
  )
}

const useStyles = makeStyles((colors) => ({
  way: {
    flexDirection: 'row',
    gap: space.gap,
    padding: space.gap,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
  chosen: { borderColor: colors.primary },
  words: { flex: 1 },
}))
