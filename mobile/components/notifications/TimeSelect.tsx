import { useMemo } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import { canMeanTime } from '@slr/rules'
import { Select } from '@/components/form'
import { useFormat } from '@/hooks/useFormat'

const HALF_HOURS = Array.from({ length: 48 }, (_, n) => `${String(Math.floor(n / 2)).padStart(2, '0')}:${n % 2 ? '30' : '00'}`)

interface TimeSelectProps {
  label: string
  value: string
  /** Offers no time at all, as the empty value, under this name. */
  none?: string
  onChange: (time: string) => void
  disabled?: boolean
  style?: StyleProp<ViewStyle>
}

/** A time of day by the half hour, written as the person's locale writes it. */
export const TimeSelect = ({ value, none, ...props }: TimeSelectProps) => {
  const format = useFormat()
  const options = useMemo(
    () => [...new Set([...HALF_HOURS, value, ...none ? [''] : []])].sort()
      .map((time) => ({ value: time, label: time ? format.time(`2000-01-01T${time}:00`) : none ?? '' })),
    [format, value, none],
  )
  return <Select {...props} options={options} value={value} finds={canMeanTime} />
}
