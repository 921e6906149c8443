import { Section, Text } from '@/components/ui'
import { useCarriedDetails } from '@/stores/carriedDetails'

/** The protected details of one rental, or of all, that an update has left without an offline copy. */
export const CarriedDetails = ({ only }: { only?: string }) => useCarriedDetails(({ rentals }) => rentals)
  .filter(({ id }) => id === (only ?? id))
  .map(({ id, title, protectedDetails }) => (
    <Section key={id} title={title} icon="lock-open">
      <Text selectable>{protectedDetails}</Text>
    </Section>
  ))
