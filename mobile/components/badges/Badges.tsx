import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Profile } from '@slr/contract'
import { badgeTexts } from '@slr/lang'
import { Dialog, Icon, Inline, Notice, Pill, Stack, Text, Touchable } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { badgeMeaningTexts } from '@/lang/badges'
import { space, useTheme } from '@/theme'

interface BadgesProps {
  owner?: Pick<Profile, 'identityVerified' | 'identityVerifiedAt'> & { displayName?: string }
  listing?: { ownerVerified: boolean, ownerVerifiedAt?: string }
  /** Icons without words, beside a name. */
  compact?: boolean
  /** Not a button, for a place inside another button. */
  plain?: boolean
}

const LOOKS = { ownerVerified: { icon: 'verified', tone: 'good' }, identityVerified: { icon: 'verified-user', tone: 'active' } } as const

/** The badges of a listing and of a person. A tap says what was checked, when, and what is not promised. */
export const Badges = ({ owner, listing, compact, plain }: BadgesProps) => {
  const t = useTexts(badgeMeaningTexts)
  const nameOf = useTexts(badgeTexts)
  const format = useFormat()
  const { tones } = useTheme().colors
  const [explaining, setExplaining] = useState(false)

  const held = [
    ...listing?.ownerVerified ? [{ badge: 'ownerVerified' as const, at: listing.ownerVerifiedAt }] : [],
    ...owner?.identityVerified ? [{ badge: 'identityVerified' as const, at: owner.identityVerifiedAt, name: owner.displayName }] : [],
  ].map((badge) => ({ name: undefined, ...badge, ...LOOKS[badge.badge], label: nameOf(badge.badge) }))
  if (held.length === 0) {
    return null
  }

  const labels = held.map(({ label }) => label).join(', ')
  const marks = (
    <Inline gap="xs">
      {held.map(({ icon, tone, label }) => compact
        ? <Icon key={label} name={icon} size={20} color={tones[tone].text} />
        : <Pill key={label} icon={icon} tone={tone} label={label} />)}
    </Inline>
  )
  if (plain) {
    return compact ? <View accessible role="img" aria-label={labels}>{marks}</View> : marks
  }

  return (
    <>
      <Touchable
        aria-label={t('about', { badges: labels })}
        onPress={() => setExplaining(true)}
        style={[styles.button, compact && styles.compact]}
      >
        {marks}
      </Touchable>
      {explaining && (
        <Dialog title={t('title')} onClose={() => setExplaining(false)}>
          {held.map(({ badge, icon, tone, label, at, name }) => (
            <View key={badge} style={styles.meaning}>
              <Icon name={icon} color={tones[tone].text} />
              <Stack gap="xs" style={styles.words}>
                <Text variant="strong">{label}</Text>
                <Text variant="small">{name ? t('identityNamed', { name }) : t(badge)}</Text>
                {!!at && <Text variant="small" color="muted">{t('checkedOn', { day: format.dayOf(at) })}</Text>}
              </Stack>
            </View>
          ))}
          <Notice tone="neutral" title={t('limitsTitle')} message={t('limits')} />
        </Dialog>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', flexShrink: 1 },
  compact: { alignItems: 'center' },
  meaning: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
})
