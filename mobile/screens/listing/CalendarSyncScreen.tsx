import { MAX_LISTING_FEEDS, type CalendarFeed } from '@slr/contract'
import { problemTexts } from '@slr/lang'
import { TextField } from '@/components/form'
import { useDatesName } from '@/components/listing/parts'
import { Button, IconButton, Inline, Notice, Pending, Row, Screen, Section, Stack, Text } from '@/components/ui'
import { useCalendarSync } from '@/hooks/listing/useSchedule'
import { useFormat } from '@/hooks/useFormat'
import { useSharing } from '@/hooks/useSharing'
import { useTexts } from '@/hooks/useTexts'
import { scheduleTexts } from '@/lang/schedule'
import type { ScreenProps } from '@/navigation/types'

interface FeedProps {
  feed: CalendarFeed
  reading: boolean
  onRead: () => unknown
  onRemove: () => unknown
}

const Feed = ({ feed: { host, readAt, periods, failure, clashes }, reading, onRead, onRemove }: FeedProps) => {
  const t = useTexts(scheduleTexts)
  const problems = useTexts(problemTexts)
  const { instant } = useFormat()
  const nameOf = useDatesName()
  return (
    <Stack gap="xs">
      <Row
        title={host}
        detail={`${t('periods', { count: periods })}\n${t('lastRead', { when: instant(readAt) })}`}
        right={(
          <Inline gap="xs">
            <IconButton needsServer icon="refresh" label={t('readNow', { host })} disabled={reading} onPress={onRead} />
            <IconButton needsServer icon="close" color="muted" label={t('remove', { host })} onPress={onRemove} />
          </Inline>
        )}
      />
      {failure && <Notice tone="waiting" icon="sync-problem" title={t('failed')} message={problems(`feed_${failure}`)} />}
      {clashes.map((dates) => (
        <Notice key={dates.startDate} tone="bad" title={t('clash')} message={t('clashHint', { dates: nameOf(dates, true) })} />
      ))}
    </Stack>
  )
}

const CalendarSyncScreen = ({ route: { params: { id } } }: ScreenProps<'CalendarSync'>) => {
  const t = useTexts(scheduleTexts)
  const { copy } = useSharing()
  const { query, form, add, address, readNow, replaceAddress, removeFeed } = useCalendarSync(id)
  if (!query.data) {
    return <Screen title={t('sync')}><Pending query={query} /></Screen>
  }
  const { url, feeds } = query.data
  const submit = form.handleSubmit(add.run)

  return (
    <Screen title={t('sync')} onRefresh={query.refetch}>
      <Section icon="file-download" title={t('in')}>
        <Text variant="small" color="muted">{t('inHint')}</Text>
        {feeds.map((feed) => (
          <Feed key={feed.id} feed={feed} reading={readNow.busy} onRead={() => readNow.run(feed.id)} onRemove={() => removeFeed(feed)} />
        ))}
        {feeds.length < MAX_LISTING_FEEDS && (
          <>
            <TextField
              form={form}
              name="url"
              label={t('address')}
              helper={t('addressHint')}
              inputMode="url"
              autoCapitalize="none"
              autoCorrect={false}
              onSubmitEditing={() => submit()}
            />
            <Button small needsServer label={t('import')} busy={add.busy} onPress={submit} />
          </>
        )}
      </Section>
      <Section icon="file-upload" title={t('out')}>
        <Text variant="small" color="muted">{t('outHint')}</Text>
        {url
          ? (
              <Stack gap="xs">
                <Text variant="small" selectable>{url}</Text>
                <Button small variant="secondary" icon="content-copy" label={t('copyAddress')} onPress={() => copy(url)} />
                <Button small needsServer variant="text" icon="autorenew" label={t('replace')} onPress={replaceAddress} />
              </Stack>
            )
          : <Button small needsServer variant="secondary" label={t('makeAddress')} busy={address.busy} onPress={address.run} />}
      </Section>
    </Screen>
  )
}

export default CalendarSyncScreen
