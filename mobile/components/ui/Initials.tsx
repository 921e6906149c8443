import { View } from 'react-native'
import { Avatar } from 'react-native-paper'
import { useTheme } from '@/theme'

interface InitialsProps {
  /** Absent for someone who has not joined yet. */
  person?: { username: string | null, displayName?: string } | null
  size?: number
}

const TONES = ['active', 'good', 'waiting'] as const

/** A person's initials, on a colour that stays theirs. */
export const Initials = ({ person, size = 40 }: InitialsProps) => {
  const { tones } = useTheme().colors
  const username = person?.username ?? ''
  const words = (person?.displayName || username).split(/[\s_]+/).filter(Boolean)
  const initials = words.slice(0, 2).map((word) => [...word][0]).join('').toUpperCase()
  const tone = username ? TONES[[...username].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % TONES.length] : undefined
  const { text, fill } = tones[tone ?? 'neutral']
  return (
    <View aria-hidden>
      <Avatar.Text label={initials || '?'} size={size} color={text} maxFontSizeMultiplier={1} style={{ backgroundColor: fill }} labelStyle={{ fontSize: size * 0.4, fontWeight: '600' }} />
    </View>
  )
}
