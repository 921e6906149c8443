import { useWatch } from 'react-hook-form'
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

const PersonSearch = ({ form }: CounterpartyFieldsProps) => {
  const t = useTexts(loanFormTexts)
  const format = useFormat()
  const { colors } = useTheme()
  const typed = useWatch({ control: form.control, name: 'counterpartyUsername' })
  const { people, settled } = useUserSearch(typed)
  const chosen = people.find(({ username }) => username.toLowerCase() === typed.trim().replace(/^@/, '').toLowerCase())
  const choose = (username: string) => form.setValue('counterpartyUsername', username, { shouldDirty: true, shouldValidate: true })
  return (
    <>
      <TextField form={form} name="counterpartyUsername" label={t('username')} icon="search" autoCapitalize="none" autoCorrect={false} autoComplete="off" maxLength={40} />
      {people.slice(0, MAX_SUGGESTIONS).map((person) => (
        <Row
          key={person.id}
          left={<Initials person={person} />}
          title={format.person(person)}
          detail={person.displayName}
          right={(
            <Inline>
              <Badges owner={person} compact plain />
              {person === chosen && <Icon name="check-circle" color={colors.success} />}
            </Inline>
          )}
          onPress={person === chosen ? undefined : () => choose(person.username)}
        />
      ))}
      {settled && people.length === 0 && <Text variant="small" color="muted">{t('nobody')}</Text>}
    </>
  )
}

/** Who the loan is with: someone found by username, or whoever gets the link. */
export const CounterpartyFields = ({ form }: CounterpartyFieldsProps) => {
  const t = useTexts(loanFormTexts)
  const [role, shareLink] = useWatch({ control: form.control, name: ['role', 'shareLink'] })
  const ways = [{ value: false, label: t('byUsername'), icon: 'alternate-email' }, { value: true, label: t('byLink'), icon: 'link' }] as const
  return (
    <Section title={t(`who_${role}`)} icon="person">
      <ChoiceField form={form} name="shareLink" label={t('how')} hideLabel options={ways} />
      {shareLink ? <Text variant="small" color="muted">{t('linkHint')}</Text> : <PersonSearch form={form} />}
    </Section>
  )
}
