import { View } from 'react-native'
import { planSchema, type Plan } from '@slr/contract'
import { planLimits } from '@slr/rules'
import { Card, Icon, Text } from '@/components/ui'
import { useTexts } from '@/hooks/useTexts'
import { accountTexts } from '@/lang/account'
import { makeStyles, space, useTheme } from '@/theme'

export const planFeatures = ['deals', 'listings', 'privateItems', 'supportChat', 'reminderManagement'] as const
type Feature = (typeof planFeatures)[number]

interface PlanTableProps {
  current: Plan
  /** The limit that was hit. */
  marked?: Feature
}

/** The plans side by side, from the limits that the server enforces. */
export const PlanTable = ({ current, marked }: PlanTableProps) => {
  const t = useTexts(accountTexts)
  const styles = useStyles()
  const { colors } = useTheme()

  const inWords = (limit: number | boolean) => {
    if (typeof limit === 'boolean') {
      return t(limit ? 'included' : 'notIncluded')
    }
    return limit === Infinity ? t('unlimited') : String(limit)
  }

  const cell = (plan: Plan, feature: Feature) => {
    const limit = planLimits[plan][feature]
    return typeof limit === 'boolean' ? (
      <Icon name={limit ? 'check' : 'remove'} size={22} color={limit ? colors.tones.active.text : colors.muted} />
    ) : (
      <Text variant={plan === 'pro' ? 'strong' : 'body'} tone={plan === 'pro' ? 'active' : undefined} maxFontSizeMultiplier={1.1} center>
        {inWords(limit)}
      </Text>
    )
  }

  return (
    <Card flush>
      <View style={styles.row}>
        <View style={styles.name} />
        {planSchema.options.map((plan) => (
          <View key={plan} style={[styles.cell, styles[plan]]}>
            <Text variant="strong" tone={plan === 'pro' ? 'active' : undefined} maxFontSizeMultiplier={1.2} center>{t(plan)}</Text>
            {plan === current && <Text variant="caption" center>{t('yourPlan')}</Text>}
          </View>
        ))}
      </View>
      {planFeatures.map((feature) => (
        <View
          key={feature}
          accessible
          role="group"
          aria-label={t('planRow', { feature: t(feature), free: inWords(planLimits.free[feature]), pro: inWords(planLimits.pro[feature]) })}
          style={[styles.row, styles.ruled]}
        >
          <View style={styles.name}><Text variant={feature === marked ? 'label' : 'small'}>{t(feature)}</Text></View>
          {planSchema.options.map((plan) => <View key={plan} style={[styles.cell, styles[plan]]}>{cell(plan, feature)}</View>)}
        </View>
      ))}
    </Card>
  )
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', minHeight: 50 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
  name: { width: '48%', justifyContent: 'center', paddingLeft: space.md, paddingVertical: space.sm },
  cell: { alignItems: 'center', justifyContent: 'center', paddingVertical: space.sm },
  free: { width: '24%' },
  pro: { width: '28%', backgroundColor: colors.tones.active.fill },
}))
