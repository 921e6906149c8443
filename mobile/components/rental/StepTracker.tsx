import type { ReactNode } from 'react'
import { View } from 'react-native'
import { rentalSteps, type Rental, type RentalStep } from '@slr/contract'
import { rentalTermTexts } from '@slr/lang'
import { rentalStepRoles } from '@slr/rules'
import { Icon, Section, Text } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { commonTexts } from '@/lang/common'
import { stepTexts } from '@/lang/rentalSteps'
import { makeStyles, radius, sizes, space, useTheme } from '@/theme'

interface StepProps {
  step: RentalStep
  number: number
  state: 'Done' | 'Next' | 'Later'
  who: string
  children?: ReactNode
}

const Step = ({ step, number, state, who, children }: StepProps) => {
  const t = useTexts(stepTexts)
  const name = useTexts(rentalTermTexts)(step)
  const styles = useStyles()
  const { colors } = useTheme()
  const last = number === rentalSteps.length
  return (
    <View role="listitem" style={styles.step}>
      <View aria-hidden style={styles.rail}>
        <View style={[styles.mark, state === 'Done' && styles.markDone, state === 'Next' && styles.markNext]}>
          {state === 'Done'
            ? <Icon name="check" size={16} color={colors.onPrimary} />
            : <Text variant="caption" maxFontSizeMultiplier={1.2} color={state === 'Next' ? 'primary' : 'muted'}>{number}</Text>}
        </View>
        {!last && <View style={[styles.thread, state === 'Done' && styles.threadDone]} />}
      </View>
      <View style={[styles.body, !last && styles.spaced]}>
        <View style={styles.line}>
          <Text
            role="heading"
            aria-level={3}
            aria-label={t(`step${state}`, { step: name })}
            variant={state === 'Next' ? 'strong' : 'body'}
            color={state === 'Later' ? 'muted' : 'text'}
          >
            {name}
          </Text>
          <Text variant="caption" color="muted">{who}</Text>
        </View>
        {children}
      </View>
    </View>
  )
}

interface StepTrackerProps {
  rental: Rental
  /** Stands under the next step. */
  children: ReactNode
}

/** The nine steps, with who takes each. */
export const StepTracker = ({ rental, children }: StepTrackerProps) => {
  const t = useTexts(stepTexts)
  const common = useTexts(commonTexts)
  const format = useFormat()
  const completed = rentalSteps.indexOf(rental.step) + 1

  const whoTakes = (step: RentalStep) => {
    const [role, second] = rentalStepRoles(step, rental.offered)
    if (!role || second) {
      return t('both')
    }
    const party = rental[role]
    return role === rental.role ? common('you') : party ? format.person(party) : ''
  }

  return (
    <Section
      title={t('steps')}
      icon="checklist"
      action={(
        <Text variant="small" color="muted">
          {t('progress', { count: completed, total: rentalSteps.length })}
        </Text>
      )}
    >
      <View role="list" aria-label={t('steps')}>
        {rentalSteps.map((step, index) => {
          const isNext = index === completed && !rental.outcome
          const ahead = isNext ? 'Next' : 'Later'
          return (
            <Step key={step} step={step} number={index + 1} state={index < completed ? 'Done' : ahead} who={whoTakes(step)}>
              {isNext && children}
            </Step>
          )
        })}
      </View>
    </Section>
  )
}

const useStyles = makeStyles((colors) => ({
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  mark: {
    width: sizes.icon,
    height: sizes.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.round,
  },
  markDone: { borderColor: colors.primary, backgroundColor: colors.primary },
  markNext: { borderWidth: 2, borderColor: colors.primary },
  thread: { flex: 1, width: 2, backgroundColor: colors.border },
  threadDone: { backgroundColor: colors.primary },
  body: { flex: 1, gap: space.xs },
  spaced: { paddingBottom: space.gap },
  line: {
    minHeight: sizes.icon,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
}))
