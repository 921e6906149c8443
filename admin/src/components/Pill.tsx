import type { ReactElement } from 'react'
import { Chip } from '@mui/material'
import { tones, type Tone } from '@/theme'

interface PillProps {
  label: string
  tone: Tone
  icon?: ReactElement
}

/** A status in a word or two. */
export const Pill = ({ label, tone, icon }: PillProps) => (
  <Chip
    label={label}
    icon={icon}
    sx={{ ...tones[tone], height: 28, fontWeight: 600, '& .MuiChip-icon': { color: 'inherit', fontSize: 18 } }}
  />
)
