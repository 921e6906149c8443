import { useDeferredValue, useMemo, useState } from 'react'
import { checkSheetSize, readPastPayments, type SheetAnswers } from '@slr/rules'
import { pickText } from '@/platform/pickText'
import { previewOf } from '../previewOf'
import { useAction } from '../useAction'
import { useFormat } from '../useFormat'

export interface SheetLoan {
  currency: string
  startDate: string
  today: string
}

/** Rows from a spreadsheet, pasted or picked, and what they read as. */
export const useSheetImport = ({ currency, startDate, today }: SheetLoan) => {
  const { locale } = useFormat()
  const [sheet, setSheet] = useState<{ text: string, answers: SheetAnswers }>({ text: '', answers: {} })
  const setText = (text: string) => setSheet({ text, answers: {} })
  const pick = useAction(() => pickText(checkSheetSize), { onDone: (text) => text !== undefined && setText(text) })

  const read = useDeferredValue(sheet)
  const preview = useMemo(() => {
    const setting = { currency, locale, today, startDate }
    return previewOf(() => (read.text.trim() ? readPastPayments(read.text, setting, read.answers) : undefined))
  }, [read, currency, locale, today, startDate])
  const answer = (answers: SheetAnswers) => setSheet({ ...sheet, answers: { ...sheet.answers, ...answers } })
  return { text: sheet.text, setText, pick, answer, isRead: read === sheet, ...preview }
}
