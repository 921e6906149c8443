import { Button, EmptyState } from '@/components/ui'
import { useRentOut } from '@/hooks/listing/useListing'
import { useTexts } from '@/hooks/useTexts'
import { ownListingTexts } from '@/lang/ownListings'

export const NoListings = () => {
  const t = useTexts(ownListingTexts)
  const rentOut = useRentOut()
  return (
    <EmptyState icon="add-home" title={t('empty')} message={t('emptyHint')}>
      <Button needsServer label={t('rentOut')} busy={rentOut.busy} onPress={rentOut.run} />
    </EmptyState>
  )
}
