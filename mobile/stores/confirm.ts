import { create } from 'zustand'

interface Question {
  title: string
  message?: string
  confirmLabel: string
  cancelLabel?: string
  danger?: boolean
}

export const useQuestion = create<{ open: (Question & { answer: (yes: boolean) => void }) | null }>(() => ({ open: null }))

/** Asks in a dialog and gives the answer. A newer question answers an older one with no. */
export const confirm = (question: Question) => new Promise<boolean>((resolve) => {
  useQuestion.getState().open?.answer(false)
  const answer = (yes: boolean) => {
    useQuestion.setState({ open: null })
    resolve(yes)
  }
  useQuestion.setState({ open: { ...question, answer } })
})
