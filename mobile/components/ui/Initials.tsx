import { StyleSheet, View } from 'react-native'
import { Avatar } from 'react-native-paper'
import { radius, useTheme } from '@/theme'
import { Icon } from './Icon'

interface InitialsProps {
  /** Absent for someone who has not joined yet. Support and a deleted account have no username. */
  person?: { username: string | null, displayName?: string, deleted?: boolean } | null
  size?: number
}

const TONES = ['active', 'good', 'waiting'] as const

/** A person's initials, on a colour that stays theirs. */
export const Initials = ({ person, size = 40 }: InitialsProps) => {
  const { tones } = useTheme().colors
  const username = person?.username ?? ''
  if (!username) {
    const nameless = person?.deleted ? 'person-off' : 'support-agent'
    return (
      <View style={[styles.nobody, { width: size, height: size, backgroundColor: tones.neutral.fill }]}>
        <Icon name={person ? nameless : 'link'} size={size * 0.55} color={tones.neutral.text} />
      </View>
    )
  }
  const words = (person?.displayName || username).split(/[\s_]+/).filter(Boolean)
  const initials = words.filter((_, index) => index === 0 || index === words.length - 1).map((word) => [...word][0]).join('').toUpperCase()
  const tone = TONES[[...username].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % TONES.length]
  const { text, fill } = tones[tone ?? 'neutral']
  return (
    <View aria-hidden>
      <Avatar.Text
        label={initials || username.charAt(0)}
        size={size}
        color={text}
        maxFontSizeMultiplier={1}
        style={{ backgroundColor: fill }}
        labelStyle={{ fontSize: size * 0.4, fontWeight: '600' }}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  nobody: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
})
