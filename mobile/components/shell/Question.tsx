import { Dialog, Text } from '@/components/ui'
import { useQuestion } from '@/stores/confirm'

/** Shows the question that `confirm` is waiting on. */
export const Question = () => {
  const { open } = useQuestion()
  return open && (
    <Dialog
      title={open.title}
      closeLabel={open.cancelLabel}
      onClose={() => open.answer(false)}
      action={{ label: open.confirmLabel, danger: open.danger, onPress: () => open.answer(true) }}
    >
      {!!open.message && <Text color="muted">{open.message}</Text>}
    </Dialog>
  )
}
