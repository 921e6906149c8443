import { supportThreadId } from '@slr/contract'
import { planLimits } from '@slr/rules'
import { planFeatures, PlanTable } from '@/components/account/PlanTable'
import { TextField } from '@/components/form'
import { AskForPro } from '@/components/operator/AskForPro'
import { Button, Notice, Screen, Section, Text } from '@/components/ui'
import { useFreshUser, useUpgrade } from '@/hooks/useAccount'
import { useTexts } from '@/hooks/useTexts'
import { accountTexts } from '@/lang/account'
import type { ScreenProps } from '@/navigation/types'
import { takesUpgradeCodes } from '@/platform/upgradeCodes'

const UpgradeScreen = ({ navigation, route }: ScreenProps<'Upgrade'>) => {
  const t = useTexts(accountTexts)
  const { id, plan } = useFreshUser()
  const { form, submit, busy } = useUpgrade(() => {
    switch (route.params?.next) {
      case 'Chat': return navigation.replace('Chat', { threadId: supportThreadId(id) })
      case 'ListingEditor': return navigation.replace('ListingEditor')
      default: return navigation.goBack()
    }
  })
  const hit = planFeatures.find((feature) => feature === route.params?.kind)
  const limit = hit && planLimits[plan][hit]
  // The plan may have changed since the refusal.
  const reached = hit && (typeof limit === 'number' ? limit <= (route.params?.limit ?? Number(planLimits.free[hit])) : !limit)

  return (
    <Screen title={t(plan === 'pro' ? 'yourPlan' : 'upgrade')}>
      {reached ? (
        <Notice
          tone="waiting"
          icon="lock-outline"
          title={t(limit ? 'limitReached' : 'proFeature')}
          message={t(`${hit}Limit`, { count: Number(limit) })}
        />
      ) : (
        <Notice tone={plan === 'pro' ? 'good' : 'active'} icon="workspace-premium" message={t(plan === 'pro' ? 'onPro' : 'pitch')} />
      )}
      <PlanTable current={plan} marked={hit} />
      {plan === 'free' && takesUpgradeCodes() && (
        <Section title={t('haveCode')} icon="confirmation-number">
          <Text variant="small" color="muted">{t('codeHelp')}</Text>
          <TextField
            form={form}
            name="code"
            label={t('code')}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={() => submit()}
          />
          <Button label={t('redeem')} needsServer busy={busy} onPress={submit} />
        </Section>
      )}
      {plan === 'free' && <AskForPro />}
      {reached && <Button small variant="text" label={t('notNow')} onPress={navigation.goBack} />}
    </Screen>
  )
}

export default UpgradeScreen
