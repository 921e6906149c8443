import { StyleSheet, View } from 'react-native'
import { Attachments } from '@/components/attachments'
import { Stack, Text } from '@/components/ui'
import { useRentalWords } from '@/hooks/useRentalWords'
import { space } from '@/theme'
import type { RentalProps } from './parts'

const MOMENTS = ['handover', 'return'] as const

/** What was noted at the handover, beside what was noted at the return. */
export const ConditionColumns = ({ rental }: RentalProps) => {
  const { t, format } = useRentalWords(rental)
  return rental.conditions.length > 0 && (
    <View style={styles.columns}>
      {MOMENTS.map((moment) => {
        const noted = rental.conditions.filter(({ at }) => at === moment)
        return (
          <Stack key={moment} gap="sm" role="group" aria-label={t(`at_${moment}`)} style={styles.column}>
            <Text variant="label">{t(`at_${moment}`)}</Text>
            {noted.length === 0 && <Text variant="small" color="muted">{t('nothingNoted')}</Text>}
            {noted.map(({ by, on, note, files }, position) => (
              <Stack key={position} gap="xs">
                <Attachments items={files} label={t(`at_${moment}`)} size={64} />
                {!!note && <Text variant="small" selectable>{note}</Text>}
                <Text variant="caption" color="muted">{format.person(rental[by] ?? rental.owner)}, {format.day(on)}</Text>
              </Stack>
            ))}
          </Stack>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: space.md },
  column: { flex: 1 },
})
