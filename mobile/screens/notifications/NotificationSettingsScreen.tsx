import { StyleSheet } from 'react-native'
import { notificationApi, notificationKinds } from '@slr/contract'
import { Switch } from '@/components/form'
import { HowSoon } from '@/components/notifications/HowSoon'
import { PermissionNotice } from '@/components/notifications/PermissionNotice'
import { TimeSelect } from '@/components/notifications/TimeSelect'
import { Button, Inline, Notice, Pending, Screen, Section, Text } from '@/components/ui'
import { useNotificationSettings, useReach, useTestNotification, useTimeZoneChange } from '@/hooks/useNotifications'
import { useTexts } from '@/hooks/useTexts'
import { useUser } from '@/hooks/useUser'
import { settingTexts } from '@/lang/notifications'
import { deviceTimeZone } from '@/platform/locale'
import { useOnline } from '@/stores/network'

const NIGHT = { from: '22:00', to: '07:00' }

const spaced = (zone: string) => zone.replace(/_/g, ' ')

const NotificationSettingsScreen = () => {
  const t = useTexts(settingTexts)
  const { timeZone } = useUser()
  const online = useOnline()
  const { query, change } = useNotificationSettings()
  const reach = useReach()
  const test = useTestNotification()
  const move = useTimeZoneChange()
  const deviceZone = deviceTimeZone()
  const zones = { zone: spaced(timeZone), device: spaced(deviceZone) }
  if (!query.data) {
    return <Screen title={t('title')}><Pending query={query} /></Screen>
  }
  const { kindsOff, showDetails, email, quietHours } = query.data

  return (
    <Screen title={t('title')}>
      <PermissionNotice />
      {deviceZone !== timeZone && (
        <Notice
          icon="public"
          message={t('otherZone', zones)}
          action={{ label: t('useZone', zones), onPress: () => move.run(deviceZone) }}
        />
      )}
      <HowSoon email={email} reach={reach} />
      <Section title={t('privacy')} icon="lock-outline">
        <Switch
          needsServer={notificationApi.changeSettings}
          label={t('showDetails')}
          helper={t('showDetailsHint')}
          value={showDetails}
          onChange={(on) => change({ showDetails: on })}
        />
        <Switch
          needsServer={notificationApi.changeSettings}
          label={t('email')}
          helper={t('emailHint')}
          value={email}
          onChange={(on) => change({ email: on })}
        />
      </Section>
      <Section title={t('quiet')} icon="bedtime">
        <Switch
          needsServer={notificationApi.changeSettings}
          label={t('quietOn')}
          helper={t('quietHint', zones)}
          value={!!quietHours}
          onChange={(on) => change({ quietHours: on ? NIGHT : null })}
        />
        {quietHours && (
          <Inline>
            {(['from', 'to'] as const).map((end) => (
              <TimeSelect
                key={end}
                style={styles.half}
                label={t(end)}
                disabled={!online}
                value={quietHours[end]}
                onChange={(time) => change({ quietHours: { ...quietHours, [end]: time } })}
              />
            ))}
          </Inline>
        )}
      </Section>
      <Section title={t('kinds')} icon="notifications-none">
        {notificationKinds.map((kind) => (
          <Switch
            key={kind}
            needsServer={notificationApi.changeSettings}
            label={t(kind)}
            value={!kindsOff.includes(kind)}
            onChange={(on) => change({ kindsOff: on ? kindsOff.filter((other) => other !== kind) : [...kindsOff, kind] })}
          />
        ))}
        <Text variant="small" color="muted">{t('kindsHint')}</Text>
      </Section>
      <Button
        needsServer={notificationApi.test}
        variant="secondary"
        icon="send"
        label={t('test')}
        busy={test.busy}
        onPress={() => test.run()}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  half: { flexBasis: 130, flexGrow: 1 },
})

export default NotificationSettingsScreen
