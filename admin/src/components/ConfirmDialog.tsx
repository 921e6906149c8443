import { useId, type FormEvent, type ReactNode } from 'react'
import { Alert, Button, Dialog, DialogActions, DialogContent, DialogTitle, Stack } from '@mui/material'
import { useTexts } from '@/hooks/useTexts'
import { shellTexts } from '@/lang/shell'

interface ConfirmDialogProps {
  title: string
  confirmLabel: string
  danger?: boolean
  disabled?: boolean
  /** Puts the focus on the confirming button, where the dialog has no field. */
  focusConfirm?: boolean
  /** The write that confirming starts, for its progress and its error. */
  write: { isPending: boolean, error: Error | null }
  onConfirm: () => void
  onClose: () => void
  children: ReactNode
}

/** Asks before a write. It is open while it is rendered, and a stray click outside loses nothing typed. */
export const ConfirmDialog = ({
  title,
  confirmLabel,
  danger,
  disabled,
  focusConfirm,
  write,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps) => {
  const t = useTexts(shellTexts)
  const titleId = useId()
  const submit = (event: FormEvent) => {
    event.preventDefault()
    onConfirm()
  }

  return (
    <Dialog open fullWidth aria-labelledby={titleId} onClose={(_, reason) => reason === 'escapeKeyDown' && onClose()}>
      {/* With no box of its own, a long dialog scrolls between its title and its buttons. */}
      <form onSubmit={submit} style={{ display: 'contents' }}>
        <DialogTitle id={titleId}>{title}</DialogTitle>
        <DialogContent sx={{ py: 1 }}>
          <Stack spacing={2}>
            {children}
            {write.error && <Alert severity="error">{write.error.message}</Alert>}
          </Stack>
        </DialogContent>
        <DialogActions sx={{ p: 2 }}>
          <Button onClick={onClose}>{t('cancel')}</Button>
          <Button
            type="submit"
            variant="contained"
            color={danger ? 'error' : 'primary'}
            autoFocus={focusConfirm}
            disabled={disabled}
            loading={write.isPending}
          >
            {confirmLabel}
          </Button>
        </DialogActions>
      </form>
    </Dialog>
  )
}
