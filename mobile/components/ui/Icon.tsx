import MaterialIcons from '@expo/vector-icons/MaterialIcons'
import type { ComponentProps } from 'react'
import { sizes, useTheme } from '@/theme'

export type IconName = ComponentProps<typeof MaterialIcons>['name']

export interface IconProps {
  name: IconName
  size?: number
  color?: string
}

/** A Material icon. It is decoration: the control around it carries the label. */
export const Icon = ({ name, size = sizes.icon, color }: IconProps) => {
  const { colors } = useTheme()
  return <MaterialIcons name={name} size={size} color={color ?? colors.muted} aria-hidden />
}
