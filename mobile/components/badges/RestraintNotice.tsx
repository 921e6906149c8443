import { Linking } from 'react-native'
import type { Profile, Restraint } from '@slr/contract'
import { Notice } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useOperator } from '@/hooks/useOperator'
import { useTexts } from '@/hooks/useTexts'
import { useUser } from '@/hooks/useUser'
import { restraintTexts } from '@/lang/restraints'

interface RestraintNoticeProps {
  deal: { restraints?: Restraint[], paymentPaused?: boolean }
  other?: Profile
}

const Warning = ({ restraint, paused, other }: { restraint: Restraint, paused?: boolean, other?: Profile }) => {
  const t = useTexts(restraintTexts)
  const format = useFormat()
  const { contactEmail } = useOperator()
  const whose = restraint.userId === useUser().id ? '_own' : ''
  const effect = restraint.ended ? 'ended' : paused ? 'paused' : 'goes_on'
  return (
    <Notice
      tone={effect === 'goes_on' || whose ? 'waiting' : 'bad'}
      icon="gpp-maybe"
      title={t(`${restraint.measure}${whose}`, { name: other ? format.person(other) : '' })}
      message={t(`${effect}${whose}`)}
      action={contactEmail && !whose ? { label: t('contact'), onPress: () => Linking.openURL(`mailto:${contactEmail}`) } : undefined}
    />
  )
}

/** Says that staff have acted against a party or the listing, and what that means for this loan or rental. */
export const RestraintNotice = ({ deal: { restraints = [], paymentPaused }, other }: RestraintNoticeProps) => {
  const ofOther = restraints.filter(({ userId }) => userId === other?.id)
  const restraint = ofOther.find(({ measure }) => measure === 'suspension') ?? ofOther[0] ?? restraints[0]
  return restraint && <Warning restraint={restraint} paused={paymentPaused} other={other} />
}
