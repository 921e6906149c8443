import { useState } from 'react'
import { problemTexts } from '@slr/lang'
import { readLink } from '@slr/rules'
import { Input } from '@/components/form'
import { Button, Card, Screen, Stack, Text } from '@/components/ui'
import { useTexts } from '@/hooks/useTexts'
import { linkTexts } from '@/lang/links'
import type { ScreenProps } from '@/navigation/types'

const CodeForm = ({ navigation }: Pick<ScreenProps<'EnterCode'>, 'navigation'>) => {
  const t = useTexts(linkTexts)
  const problems = useTexts(problemTexts)
  const [text, setText] = useState('')
  const [refused, setRefused] = useState<string>()

  const open = () => {
    const link = readLink(text)
    if (!link) {
      setRefused(text)
    } else if (link.kind === 'invite') {
      navigation.replace('Invite', { token: link.token })
    } else {
      navigation.replace('Listing', { linkToken: link.token })
    }
  }

  return (
    <>
      <Input
        label={t('codeLabel')}
        value={text}
        error={refused === text ? problems('invite_code_format') : undefined}
        autoFocus
        autoCorrect={false}
        autoCapitalize="characters"
        returnKeyType="go"
        onChangeText={setText}
        onSubmitEditing={open}
      />
      <Button needsServer="toRead" label={t('open')} onPress={open} />
    </>
  )
}

const EnterCodeScreen = ({ navigation }: ScreenProps<'EnterCode'>) => {
  const t = useTexts(linkTexts)
  return (
    <Screen title={t('enterCode')}>
      <Card>
        <Stack gap="md">
          <Text color="muted">{t('codeHint')}</Text>
          <CodeForm navigation={navigation} />
        </Stack>
      </Card>
    </Screen>
  )
}

export default EnterCodeScreen
