import type { ComingPayment } from '@slr/rules'
import { PaymentCard } from '@/components/comingUp/PaymentCard'
import { Totals } from '@/components/comingUp/Totals'
import { Button, EmptyState, Notice, PagedList, Screen, Stack, Text } from '@/components/ui'
import { useCalendarFile, useComingUp } from '@/hooks/useComingUp'
import { useTexts } from '@/hooks/useTexts'
import { comingUpTexts } from '@/lang/comingUp'

const groupOf = ({ status }: ComingPayment) => (status === 'overdue' ? 'overdueGroup' : 'dueGroup')

const ComingUpScreen = () => {
  const t = useTexts(comingUpTexts)
  const { payments, totals, lastDay, query, hasDeals } = useComingUp()
  const save = useCalendarFile(payments)
  // With no copy of the deals to be had, the Tracker's part is still worth showing.
  const isPartial = !hasDeals && (query.isPaused || !!query.error) && payments.length > 0
  const items = hasDeals || isPartial ? payments : undefined

  const header = !!items?.length && (
    <>
      {isPartial && <Notice tone="waiting" icon="cloud-off" message={t('partial')} />}
      <Totals totals={totals} lastDay={lastDay} />
    </>
  )
  const footer = hasDeals && payments.length > 0 && (
    <Stack gap="xs">
      <Button small variant="secondary" icon="event" label={t('save')} busy={save.busy} onPress={() => save.run()} />
      <Text variant="caption" color="muted" center>{t('saveHint')}</Text>
    </Stack>
  )
  return (
    <Screen title={t('title')} scroll={false} footer={footer}>
      <PagedList
        pages={{ ...query, items, hasMore: false, loadingMore: false, loadMore: () => {} }}
        header={header}
        empty={<EmptyState icon="event-available" title={t('empty')} message={t('emptyHint')} />}
        renderItem={(payment, index) => {
          const group = groupOf(payment)
          const above = payments[index - 1]
          const startsGroup = !above || groupOf(above) !== group
          return (
            <Stack gap="sm">
              {startsGroup && <Text variant="label" color="muted" role="heading" aria-level={2}>{t(group)}</Text>}
              <PaymentCard payment={payment} />
            </Stack>
          )
        }}
      />
    </Screen>
  )
}

export default ComingUpScreen
