import { Button, EmptyState, Placeholders, Screen } from '@/components/ui'
import { useClaim } from '@/hooks/listing/useLinks'
import { useTexts } from '@/hooks/useTexts'
import { commonTexts } from '@/lang/common'
import { linkTexts } from '@/lang/links'
import type { ScreenProps } from '@/navigation/types'

const FINAL_REASONS = ['not_found', 'invite_claimed', 'invite_expired', 'forbidden']

const InviteScreen = ({ route, navigation }: ScreenProps<'Invite'>) => {
  const t = useTexts(linkTexts)
  const common = useTexts(commonTexts)
  const { failure, run } = useClaim(route.params.token, (kind, id, rentalId) =>
    navigation.replace(rentalId ? 'Rental' : kind === 'loan' ? 'Loan' : 'Listing', { id: rentalId ?? id }))

  return (
    <Screen title={t('invite')}>
      {failure
        ? (
            <EmptyState icon="link-off" title={t('notClaimed')} message={failure.message}>
              {FINAL_REASONS.includes(failure.reason)
                ? <Button label={t('goHome')} onPress={() => navigation.popTo('Home')} />
                : <Button needsServer label={common('retry')} onPress={run} />}
            </EmptyState>
          )
        : <Placeholders count={1} />}
    </Screen>
  )
}

export default InviteScreen
