import { FormControl, FormControlLabel, Radio, RadioGroup, Typography } from '@mui/material'
import { useTexts } from '@/hooks/useTexts'
import { shellTexts } from '@/lang/shell'

interface ChoiceProps<Value extends string> {
  label: string
  options: readonly Value[]
  describe: (option: Value) => string
  value: Value | undefined
  onChange: (value: string) => void
  /** Offers "All", which is the empty value. */
  optional?: boolean
}

/** One choice among a few, as radio buttons under a heading. */
export const Choice = <Value extends string>({ label, options, describe, value, onChange, optional }: ChoiceProps<Value>) => {
  const t = useTexts(shellTexts)
  return (
    <FormControl component="fieldset">
      <Typography component="legend" variant="overline">{label}</Typography>
      <RadioGroup value={value ?? ''} onChange={(_, chosen) => onChange(chosen)}>
        {optional && <FormControlLabel value="" label={t('all')} control={<Radio />} />}
        {options.map((option) => <FormControlLabel key={option} value={option} label={describe(option)} control={<Radio />} />)}
      </RadioGroup>
    </FormControl>
  )
}
