import { memo } from 'react'
import { useWatch } from 'react-hook-form'
import type { Profile } from '@slr/contract'
import { Badges } from '@/components/badges'
import { ChoiceField, TextField } from '@/components/form'
import { Icon, Initials, Inline, Row, Section, Tag, Text } from '@/components/ui'
import { useRecentPeople } from '@/hooks/loans/useLoans'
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

/** Choosing someone moves on to the amount, which saves a tap. */
const choose = (form: OfferForm, { username }: Profile) => {
  form.setValue('counterpartyUsername', username, { shouldDirty: true })
  form.clearErrors('counterpartyUsername')
  if (form.getValues('amountMinor') === undefined) {
    form.setFocus('amountMinor')
  }
}

const RecentPerson = memo(({ form, person, chosen }: CounterpartyFieldsProps & { person: Profile, chosen: boolean }) => (
  <Tag label={useFormat().person(person)} selected={chosen} onPress={() => choose(form, person)} />
))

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
      onPress={chosen ? undefined : () => choose(form, person)}
    />
  )
})

const PersonSearch = ({ form }: CounterpartyFieldsProps) => {
  const t = useTexts(loanFormTexts)
  const typed = useWatch({ control: form.control, name: 'counterpartyUsername' })
  const recent = useRecentPeople()
  const name = typed.trim().replace(/^@/, '').toLowerCase()
  const isChosen = ({ username }: Profile) => username.toLowerCase() === name
  const { people, settled } = useUserSearch(recent.some(isChosen) ? '' : typed)
  return (
    <>
      {recent.length > 0 && (
        <Inline gap="xs" role="group" aria-label={t('recent')}>
          {recent.map((person) => <RecentPerson key={person.id} form={form} person={person} chosen={isChosen(person)} />)}
        </Inline>
      )}
      <TextField
        form={form}
        name="counterpartyUsername"
        label={t('username')}
        icon="search"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        maxLength={40}
      />
      {people.slice(0, MAX_SUGGESTIONS).map((person) => (
        <Suggestion key={person.id} form={form} person={person} chosen={isChosen(person)} />
      ))}
      {settled && people.length === 0 && <Text variant="small" color="muted">{t('nobody')}</Text>}
    </>
  )
}

/** Who the loan is with: someone found by username, or whoever gets the link. */
export const CounterpartyFields = memo(({ form }: CounterpartyFieldsProps) => {
  const t = useTexts(loanFormTexts)
  const [role, shareLink] = useWatch({ control: form.control, name: ['role', 'shareLink'] })
  const ways = [
    { value: false, label: t('byUsername'), icon: 'alternate-email' },
    { value: true, label: t('byLink'), icon: 'link' },
  ] as const
  return (
    <Section title={t(`who_${role}`)} icon="person">
      <ChoiceField form={form} name="shareLink" label={t('how')} hideLabel options={ways} />
      {shareLink ? <Text variant="small" color="muted">{t('linkHint')}</Text> : <PersonSearch form={form} />}
    </Section>
  )
})
