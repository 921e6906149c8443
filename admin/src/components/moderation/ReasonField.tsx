import { MenuItem, TextField } from '@mui/material'
import { reportReasonSchema, type ReportReason } from '@slr/contract'
import { reportReasonTexts } from '@slr/lang'
import { useTexts } from '@/hooks/useTexts'
import { moderationTexts } from '@/lang/moderation'

interface ReasonFieldProps {
  value: ReportReason
  onChange: (reason: ReportReason) => void
}

/** The reason for a take-down, which the owner sees. */
export const ReasonField = ({ value, onChange }: ReasonFieldProps) => {
  const t = useTexts(moderationTexts)
  const nameOf = useTexts(reportReasonTexts)
  return (
    <TextField select label={t('ownerReason')} value={value} onChange={(event) => onChange(reportReasonSchema.parse(event.target.value))}>
      {reportReasonSchema.options.map((reason) => <MenuItem key={reason} value={reason}>{nameOf(reason)}</MenuItem>)}
    </TextField>
  )
}
