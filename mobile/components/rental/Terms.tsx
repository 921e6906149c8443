import { listingTexts } from '@slr/lang'
import { comingRentDays, describeRentalTerms } from '@slr/rules'
import { ButtonRow, Fact, Section, Text } from '@/components/ui'
import { useRentalWords } from '@/hooks/useRentalWords'
import { useTexts } from '@/hooks/useTexts'
import { ActionButton } from './ActionButton'
import type { RentalProps } from './parts'

export const Terms = ({ rental }: RentalProps) => {
  const { t, format } = useRentalWords(rental)
  const listing = useTexts(listingTexts)
  const { actions, role, houseRules, today } = rental
  const canPropose = actions.includes('propose')
  return (
    <Section title={t('terms')} icon="payments">
      {describeRentalTerms(rental, format.language, format.locale).map(([label, value]) => (
        <Fact key={label} label={label} value={value} />
      ))}
      {!!houseRules && (
        <Text variant="small" selectable>{listing(rental.type === 'place' ? 'rules_place' : 'rules_thing')}{'\n'}{houseRules}</Text>
      )}
      <ButtonRow>
        {actions.includes('reprice') && <ActionButton rental={rental} action="reprice" />}
        {canPropose && <ActionButton rental={rental} action="propose" />}
        {canPropose && role === 'owner' && !actions.includes('reprice') && comingRentDays(rental, today).length > 0 && (
          <ActionButton rental={rental} action="propose_rent" />
        )}
      </ButtonRow>
    </Section>
  )
}
