import { useState } from 'react'
import { languages } from '@slr/lang'
import { Choice } from '@/components/form'
import { Dialog, Row, Text } from '@/components/ui'
import { useTexts } from '@/hooks/useTexts'
import { useUser } from '@/hooks/useUser'
import { accountTexts } from '@/lang/account'
import { chooseOwnLanguage } from '@/stores/accountLanguage'
import { useLanguage } from '@/stores/language'

const ownNames = { en: 'English', fr: 'Français' }

export const LanguageRow = () => {
  const t = useTexts(accountTexts)
  const accountId = useUser().id
  const choice = useLanguage((state) => state.choice)
  const [open, setOpen] = useState(false)
  const options = [
    { value: 'device', label: t('deviceLanguage') } as const,
    ...languages.map((value) => ({ value, label: ownNames[value] })),
  ]

  const choose = (value: (typeof options)[number]['value']) => {
    setOpen(false)
    void chooseOwnLanguage(accountId, value === 'device' ? null : value)
  }

  return (
    <>
      <Row
        icon="language"
        title={t('language')}
        right={<Text color="muted">{choice ? ownNames[choice] : t('deviceLanguage')}</Text>}
        onPress={() => setOpen(true)}
      />
      <Dialog visible={open} title={t('language')} onClose={() => setOpen(false)}>
        <Choice label={t('language')} hideLabel helper={t('languageHelp')} options={options} value={choice ?? 'device'} onChange={choose} />
      </Dialog>
    </>
  )
}
