import { useState } from 'react'
import { sizes, space, typography, useTheme } from '@/theme'
import type { DateInputProps } from './DateInput'
import { Outline } from './Outline'

/** A calendar day, typed or chosen with the browser's own picker. */
export const DateInput = ({ value, onChange, min, max = '2199-12-31', ...look }: DateInputProps) => {
  const { dark, colors } = useTheme()
  const [focused, setFocused] = useState(false)
  return (
    <Outline {...look} focused={focused}>
      <input
        type="date"
        aria-label={look.label}
        aria-invalid={!!look.error}
        value={value ?? ''}
        min={min}
        max={max}
        onChange={({ target }) => onChange(target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{ ...inputStyle, color: colors.text, colorScheme: dark ? 'dark' : 'light' }}
      />
    </Outline>
  )
}

const inputStyle = {
  flex: 1,
  minWidth: 0,
  height: sizes.control - 4,
  padding: `0 ${space.md}px`,
  border: 0,
  outline: 0,
  background: 'none',
  font: `${typography.body.fontSize}px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
}
