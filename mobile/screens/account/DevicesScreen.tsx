import { ownAccountApi, type SignedInDevice } from '@slr/contract'
import { Button, Card, EmptyState, PagedList, Pill, Row, Screen, Text } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useDevices, useDeviceSignOut } from '@/hooks/useOwnAccount'
import { useTexts } from '@/hooks/useTexts'
import { ownAccountTexts } from '@/lang/ownAccount'

interface DeviceProps {
  session: SignedInDevice
}

const Device = ({ session }: DeviceProps) => {
  const t = useTexts(ownAccountTexts)
  const format = useFormat()
  const { current, device, browser, signedInAt, lastUsedAt } = session
  const name = (device && browser ? t('browserOn', { browser, device }) : device ?? browser) ?? t('unnamed')
  const { signOut, busy } = useDeviceSignOut(session, name)
  const facts = [
    !current && t('lastUsed', { when: format.ago(lastUsedAt) }),
    signedInAt && t('signedIn', { day: format.dayOf(signedInAt) }),
  ]
  const button = { label: t('signOut'), accessibilityLabel: t('signOutDevice', { name }), busy, onPress: signOut }
  return (
    <Card>
      <Row
        icon={device && !browser ? 'smartphone' : 'devices'}
        title={name}
        detail={facts.filter(Boolean).join('\n')}
        right={current && <Pill tone="good" label={t('thisDevice')} />}
      />
      {!current && <Button small variant="secondary" needsServer={ownAccountApi.endSession} {...button} />}
    </Card>
  )
}

const DevicesScreen = () => {
  const t = useTexts(ownAccountTexts)
  return (
    <Screen title={t('devices')} scroll={false}>
      <PagedList
        pages={useDevices()}
        header={<Text variant="small" color="muted">{t('devicesHint')}</Text>}
        renderItem={(session) => <Device session={session} />}
        empty={<EmptyState icon="devices" title={t('noDevices')} />}
      />
    </Screen>
  )
}

export default DevicesScreen
