import { reportReasonSchema } from '@slr/contract'
import { reportReasonTexts } from '@slr/lang'
import { SelectField, TextField } from '@/components/form'
import { Dialog, Text } from '@/components/ui'
import { useReport, type Reported } from '@/hooks/useSafety'
import { useTexts } from '@/hooks/useTexts'
import { unsavedIn } from '@/hooks/useZodForm'
import { safetyTexts } from '@/lang/safety'

interface ReportDialogProps {
  title: string
  reported: Reported
  onClose: () => void
}

export const ReportDialog = ({ title, reported, onClose }: ReportDialogProps) => {
  const t = useTexts(safetyTexts)
  const reasonName = useTexts(reportReasonTexts)
  const { form, submit, busy } = useReport(reported, onClose)
  const action = { label: t('sendReport'), onPress: submit, busy, needsServer: true }
  return (
    <Dialog title={title} onClose={onClose} action={action} unsaved={unsavedIn(form)}>
      <Text variant="small" color="muted">
        {t('reportHint')}
      </Text>
      <SelectField
        form={form}
        name="reason"
        label={t('reason')}
        options={reportReasonSchema.options.map((value) => ({ value, label: reasonName(value) }))}
      />
      <TextField form={form} name="note" label={t('details')} multiline />
    </Dialog>
  )
}
