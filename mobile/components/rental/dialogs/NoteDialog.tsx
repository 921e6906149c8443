import { MAX_RENTAL_FILES, rentalNoteSchema, type RentalMoveName } from '@slr/contract'
import { AttachmentPicker } from '@/components/attachments'
import { TextField } from '@/components/form'
import { Dialog, Notice, Text } from '@/components/ui'
import { useRentalMove } from '@/hooks/useRentals'
import { useRentalWords } from '@/hooks/useRentalWords'
import { useTexts } from '@/hooks/useTexts'
import { useUploads } from '@/hooks/useUploads'
import { unsavedIn, useZodForm } from '@/hooks/useZodForm'
import { questionTexts } from '@/lang/rentalSteps'
import type { RentalDialogProps } from '../parts'

/** The moves that ask a question and take a note. */
export const NOTED_MOVES = {
  decline: { danger: true },
  cancel: { danger: true },
  payment_not_received: { danger: true },
  undo_handover: {},
  handover_not_received: { danger: true },
  add_condition: { photos: true },
  returned: { photos: true },
  not_returned: {},
  deposit_disagree: { photos: true },
  deposit_not_received: { danger: true },
} satisfies Partial<Record<RentalMoveName, Look>>

interface Look {
  danger?: boolean
  photos?: boolean
}

export const NoteDialog = ({ rental, label, onClose, action }: RentalDialogProps & { action: keyof typeof NOTED_MOVES }) => {
  const { t, format } = useRentalWords(rental)
  const question = useTexts(questionTexts)
  const { danger, photos }: Look = NOTED_MOVES[action]
  const form = useZodForm(rentalNoteSchema, { note: '' })
  const uploads = useUploads({ kind: 'other', max: MAX_RENTAL_FILES })
  const { run, busy } = useRentalMove(rental, { form, onDone: onClose })
  const seen = { ...photos && { photoIds: uploads.ids }, keptMinor: rental.settlement?.keptMinor }
  const onPress = form.handleSubmit(({ note }) => run({ action, note: note || undefined, ...seen }))
  const isEarly = action === 'returned' && rental.today < rental.endDate && rental.balanceMinor > 0
  return (
    <Dialog
      title={question(`${action}Title`)}
      closeLabel={t('keep')}
      onClose={onClose}
      unsaved={unsavedIn(form, uploads)}
      action={{ label, onPress, busy, needsServer: 'asOffered', danger, disabled: uploads.pending }}
    >
      <Text color="muted">{question(`${action}Hint`)}</Text>
      {isEarly && <Notice tone="waiting" message={question('returnedEarly', { date: format.day(rental.endDate) })} />}
      <TextField form={form} name="note" label={t('note')} multiline />
      {photos && <AttachmentPicker uploads={uploads} label={t('photos')} />}
    </Dialog>
  )
}
