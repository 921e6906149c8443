import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { supportThreadId } from '@slr/contract'
import { productTexts } from '@slr/lang'
import { EmailRow } from '@/components/account/EmailRow'
import { FileRoomRow } from '@/components/account/FileRoom'
import { LanguageRow } from '@/components/account/LanguageRow'
import { NameDialog } from '@/components/account/NameDialog'
import { Badges, IdentityRow } from '@/components/badges'
import { UnreadMark } from '@/components/conversation/UnreadMark'
import { OperatorMenu } from '@/components/operator/OperatorLinks'
import { Card, HeaderButton, Initials, Inline, Menu, Pill, Row, Screen, Text } from '@/components/ui'
import { useFreshUser } from '@/hooks/useAccount'
import { useAction } from '@/hooks/useAction'
import { useDataDownload, useOpenSupport } from '@/hooks/useOwnAccount'
import { useTexts } from '@/hooks/useTexts'
import { accountTexts } from '@/lang/account'
import { ownAccountTexts } from '@/lang/ownAccount'
import { payToTexts } from '@/lang/payTo'
import type { ScreenProps } from '@/navigation/types'
import { confirm } from '@/stores/confirm'
import { refreshUser, signOut } from '@/stores/session'
import { space } from '@/theme'

const ProfileScreen = ({ navigation }: ScreenProps<'Profile'>) => {
  const t = useTexts(accountTexts)
  const product = useTexts(productTexts)
  const payTo = useTexts(payToTexts)
  const own = useTexts(ownAccountTexts)
  const user = useFreshUser()
  const leave = useAction(signOut)
  const [renaming, setRenaming] = useState(false)
  const threadId = supportThreadId(user.id)
  const isPro = user.plan === 'pro'
  const proMark = !isPro && <Pill label={t('pro')} tone="active" />
  const openSupport = useOpenSupport()
  const download = useDataDownload()

  const askToSignOut = async () => {
    if (await confirm({ title: t('signOutTitle'), message: t('signOutMessage'), confirmLabel: t('signOut') })) {
      await leave.run()
    }
  }

  return (
    <Screen
      title={t('profile')}
      onRefresh={refreshUser}
      actions={<HeaderButton icon="edit" label={t('editName')} onPress={() => setRenaming(true)} />}
    >
      <Card>
        <View style={styles.person}>
          <Initials person={user} size={64} />
          <View style={styles.names}>
            {!!user.displayName && <Text variant="title">{user.displayName}</Text>}
            <Text variant={user.displayName ? 'body' : 'title'}>@{user.username}</Text>
            {!!user.email && <Text variant="small" color="muted" numberOfLines={1} ellipsizeMode="middle">{user.email}</Text>}
          </View>
        </View>
        <Inline>
          <Pill label={t(`${user.plan}Plan`)} tone={isPro ? 'active' : 'neutral'} icon={isPro ? 'workspace-premium' : undefined} />
          <Badges owner={user} />
        </Inline>
      </Card>

      <Menu title={t('account')}>
        <IdentityRow />
        <Row icon="account-balance" title={payTo('own')} onPress={() => navigation.navigate('PayTo')} />
        <Row icon="workspace-premium" title={t(isPro ? 'yourPlan' : 'upgrade')} onPress={() => navigation.navigate('Upgrade')} />
        <FileRoomRow />
        <Row icon="support-agent" title={t('supportChat')} right={proMark || <UnreadMark threadId={threadId} />} onPress={openSupport} />
      </Menu>

      <Menu title={t('settings')}>
        <Row icon="notifications-none" title={t('notificationSettings')} onPress={() => navigation.navigate('NotificationSettings')} />
        <Row icon="alarm" title={t('reminders')} right={proMark} onPress={() => navigation.navigate('Reminders')} />
        <LanguageRow />
        <Row icon="block" title={t('blockedPeople')} onPress={() => navigation.navigate('BlockedPeople')} />
      </Menu>

      <Menu title={own('heading')}>
        <EmailRow />
        <Row icon="devices" title={own('devices')} onPress={() => navigation.navigate('Devices')} />
        <Row
          icon="file-download"
          title={own('download')}
          detail={own(download.busy ? 'downloading' : 'downloadHint')}
          needsServer="toRead"
          onPress={download.run}
        />
      </Menu>

      <OperatorMenu />

      <Menu>
        <Row icon="logout" title={t('signOut')} onPress={askToSignOut} />
        <Row icon="delete-outline" title={t('deleteAccount')} danger onPress={() => navigation.navigate('DeleteAccount')} />
      </Menu>

      <Text variant="caption" color="muted" center>{product('disclaimer')}</Text>
      {renaming && <NameDialog onClose={() => setRenaming(false)} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1 },
})

export default ProfileScreen
