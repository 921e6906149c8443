import { View } from 'react-native'
import { notificationApi, type AppNotification, type NotificationKind } from '@slr/contract'
import { Card, Icon, IconButton, Text, Touchable, type IconName } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { openNotification, useMarkRead } from '@/hooks/useNotifications'
import { useTexts } from '@/hooks/useTexts'
import { historyTexts } from '@/lang/notifications'
import { makeStyles, radius, space, useTheme } from '@/theme'

const ICONS: Record<NotificationKind, IconName> = {
  request: 'move-to-inbox',
  approval: 'how-to-reg',
  payment: 'payments',
  progress: 'checklist',
  agreement: 'draw',
  chat: 'chat-bubble-outline',
  reminder: 'alarm',
  claim: 'link',
  badge: 'verified-user',
  test: 'notifications-none',
  digest: 'notifications-none',
}

interface NotificationRowProps {
  item: AppNotification
}

export const NotificationRow = ({ item }: NotificationRowProps) => {
  const t = useTexts(historyTexts)
  const styles = useStyles()
  const format = useFormat()
  const mark = useMarkRead()
  const { id, kind, title, body, read, createdAt } = item
  const tone = useTheme().colors.tones[read ? 'neutral' : 'active']
  return (
    <Card flush style={styles.card}>
      <Touchable onPress={() => openNotification(item)} style={styles.main}>
        <View style={[styles.disc, { backgroundColor: tone.fill }]}>
          <Icon name={ICONS[kind]} size={20} color={tone.text} />
        </View>
        <View style={styles.words}>
          <Text variant={read ? 'body' : 'strong'}>{title}</Text>
          {!!body && <Text variant="small" numberOfLines={2}>{body}</Text>}
          <Text variant="caption" color="muted">{format.ago(createdAt)}</Text>
        </View>
      </Touchable>
      <IconButton
        needsServer={notificationApi.markRead}
        icon={read ? 'mail-outline' : 'mark-email-unread'}
        color={read ? 'muted' : 'primary'}
        label={t(read ? 'markUnread' : 'markRead', { title })}
        onPress={() => mark.run({ ids: [id], read: !read })}
      />
    </Card>
  )
}

const useStyles = makeStyles(() => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingRight: space.xs },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  disc: { width: 40, height: 40, borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1, gap: 2 },
}))
