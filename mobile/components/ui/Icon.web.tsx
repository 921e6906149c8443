import MaterialIcons from '@expo/vector-icons/MaterialIcons'
import { sizes, useTheme } from '@/theme'
import type { IconProps } from './Icon'

const glyphStyle = { position: 'relative', fontFamily: MaterialIcons.getFontFamily(), userSelect: 'none' } as const

/** A Material icon as one element. The library's component searches the page's fonts for each icon that it draws. */
export const Icon = ({ name, size = sizes.icon, color }: IconProps) => {
  const { colors } = useTheme()
  const glyph = String.fromCodePoint(Number(MaterialIcons.glyphMap[name]))
  return <span aria-hidden style={{ ...glyphStyle, fontSize: size, color: color ?? colors.muted }}>{glyph}</span>
}
