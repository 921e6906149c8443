import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { loanTexts } from '@slr/lang'
import { DateField, TextField } from '@/components/form'
import { Inline, Tag, Text } from '@/components/ui'
import { todayOf, type OfferValues } from '@/hooks/loans/offerValues'
import type { OfferForm } from '@/hooks/loans/useOfferForm'
import { useTexts } from '@/hooks/useTexts'
import { loanFormTexts } from '@/lang/loans/form'
import { LateFields, OtherTermsField } from './TermFields'

const EXTRAS = ['addInterest', 'addLateFee', 'addStartDate', 'otherTerms'] as const
type Extra = (typeof EXTRAS)[number]

/** What each term is to these values: of no use, folded, or filled in. */
const statesOf = (values: OfferValues): Record<Extra, 'useless' | 'folded' | 'filled'> => {
  const isDated = values.inInstallments || Boolean(values.dueDate)
  const state = (applies: boolean, isFilled: unknown) => (applies ? (isFilled ? 'filled' : 'folded') : 'useless')
  return {
    addInterest: state(isDated, values.annualRatePpm),
    addLateFee: state(isDated, values.lateFeeMinor || values.graceDays),
    addStartDate: state(!values.alreadyFunded, values.startDate !== todayOf(values)),
    otherTerms: state(true, values.otherTerms),
  }
}

/** The terms that most loans do without. Each is one tap away, and stays open once it has been. */
export const OptionalTerms = ({ form, currency }: { form: OfferForm, currency: string }) => {
  const t = useTexts(loanFormTexts)
  const term = useTexts(loanTexts)
  const states = useWatch({ control: form.control, compute: statesOf })
  const [opened, setOpened] = useState<Extra[]>([])
  const [asked, setAsked] = useState<Extra>()
  const newlyFilled = EXTRAS.filter((extra) => states[extra] === 'filled' && !opened.includes(extra))
  if (newlyFilled.length > 0) {
    setOpened([...opened, ...newlyFilled])
  }

  const open = (extra: Extra) => {
    setOpened([...opened, extra])
    setAsked(extra)
  }
  const isShown = (extra: Extra) => states[extra] !== 'useless' && opened.includes(extra)
  const folded = EXTRAS.filter((extra) => states[extra] !== 'useless' && !opened.includes(extra))
  return (
    <>
      {isShown('addInterest') && (
        <TextField
          form={form}
          name="annualRatePpm"
          label={t('rate')}
          helper={term('interestLaw')}
          inputMode="decimal"
          maxLength={12}
          right={<Text variant="label" color="muted">%</Text>}
          autoFocus={asked === 'addInterest'}
        />
      )}
      {isShown('addLateFee') && <LateFields form={form} currency={currency} autoFocus={asked === 'addLateFee'} />}
      {isShown('addStartDate') && <DateField form={form} name="startDate" label={term('startDate')} />}
      {isShown('otherTerms') && <OtherTermsField form={form} autoFocus={asked === 'otherTerms'} />}
      {folded.length > 0 && (
        <Inline gap="xs">{folded.map((extra) => <Tag key={extra} icon="add" label={t(extra)} onPress={() => open(extra)} />)}</Inline>
      )}
    </>
  )
}
