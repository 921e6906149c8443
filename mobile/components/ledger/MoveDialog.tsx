import type { ReactNode } from 'react'
import type { FieldValues, Path } from 'react-hook-form'
import { AttachmentPicker } from '@/components/attachments'
import { TextField } from '@/components/form'
import { Dialog, Text } from '@/components/ui'
import type { useMoveForm } from '@/hooks/ledger/useMoveForm'
import { useTexts } from '@/hooks/useTexts'
import { unsavedIn } from '@/hooks/useZodForm'
import { ledgerMoveTexts } from '@/lang/ledger/moves'

interface MoveDialogProps<Values extends FieldValues, Body extends object> {
  move: ReturnType<typeof useMoveForm<Values, Body>>
  title: string
  /** The main button, where it does not repeat the title. */
  label?: string
  hint?: string
  danger?: boolean
  disabled?: boolean
  files?: 'optional' | 'required'
  note?: 'note' | 'reason'
  children?: ReactNode
  onClose: () => void
}

/** The frame of every move: what it does, its own fields, then files and a note. */
export const MoveDialog = <Values extends FieldValues, Body extends object>(props: MoveDialogProps<Values, Body>) => {
  const { move, title, label = title, hint, danger, files, note, children, onClose } = props
  const t = useTexts(ledgerMoveTexts)
  const disabled = props.disabled || move.files.pending || (files === 'required' && move.files.ids.length === 0)
  const action = { label, onPress: move.submit, busy: move.busy, disabled, danger, needsServer: 'asOffered' } as const
  return (
    <Dialog title={title} closeLabel={t('back')} onClose={onClose} action={action} unsaved={unsavedIn(move.form, move.files)}>
      {!!hint && <Text>{hint}</Text>}
      {children}
      {files && (
        <AttachmentPicker
          uploads={move.files}
          label={t(move.paysOut ? 'proof' : 'receipt')}
          helper={files === 'optional' ? t('optional') : undefined}
        />
      )}
      {note && <TextField form={move.form} name={'note' as Path<Values>} label={t(note)} maxLength={280} />}
    </Dialog>
  )
}
