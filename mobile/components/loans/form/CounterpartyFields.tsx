import { memo } from 'react'
import { useWatch } from 'react-hook-form'
import type { Profile } from '@slr/contract'
import { Badges } from '@/components/badges'
import { ChoiceField, TextField } from '@/components/form'
import { Icon, Initials, Inline, Row, Section, Text } from '@/components/ui'
import type { OfferForm } from '@/hooks/loans/useOfferForm'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { useUserSearch } from '@/hooks/useUserSearch'
import { loanFormTexts } from '@/lang/loans/form'
import { useTheme } from '@/theme'

interface CounterpartyFieldsProps {
  form: OfferForm
}

const MAX_SUGGESTIONS = 5

const Suggestion = memo(({ form, person, chosen }: CounterpartyFieldsProps & { person: Profile, chosen: boolean }) => {
  const format = useFormat()
  const { colors } = useTheme()
  return (
    <Row
      left={<Initials person={person} />}
      title={format.person(person)}
      detail={person.displayName}
      right={(
        <Inline>
          <Badges owner={person} compact plain />
          {chosen && <Icon name="check-circle" color={colors.success} />}
        </Inline>
      )}
      onPress={chosen ? undefined : () => form.setValue('counterpartyUsername', person.username, { shouldDirty: true, shouldValidate: true })}
    />
  )
})

const PersonSearch = ({ form }: CounterpartyFieldsProps) => {
  const t = useTexts(loanFormTexts)
  const typed = useWatch({ control: form.control, name: 'counterpartyUsername' })
  const { people, settled } = useUserSearch(typed)
  const name = typed.trim().replace(/^@/, '').toLowerCase()
  return (
    <>
      <TextField form={form} name="counterpartyUsername" label={t('username')} icon="search" autoCapitalize="none" autoCorrect={false} autoComplete="off" maxLength={40} />
      {people.slice(0, MAX_SUGGESTIONS).map((person) => (
        <Suggestion key={person.id} form={form} person={person} chosen={person.username.toLowerCase() === name} />
      ))}
      {settled && people.length === 0 && <Text variant="small" color="muted">{t('nobody')}</Text>}
    </>
  )
}

/** Who the loan is with: someone found by username, or whoever gets the link. */
export const CounterpartyFields = memo(({ form }: CounterpartyFieldsProps) => {
  const t = useTexts(loanFormTexts)
  const [role, shareLink] = useWatch({ control: form.control, name: ['role', 'shareLink'] })
  const ways = [{ value: false, label: t('byUsername'), icon: 'alternate-email' }, { value: true, label: t('byLink'), icon: 'link' }] as const
  return (
    <Section title={t(`who_${role}`)} icon="person">
      <ChoiceField form={form} name="shareLink" label={t('how')} hideLabel options={ways} />
      {shareLink ? <Text variant="small" color="muted">{t('linkHint')}</Text> : <PersonSearch form={form} />}
    </Section>
  )
})
