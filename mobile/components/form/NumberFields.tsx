import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import isInt from 'validator/lib/isInt'
import { problemTexts } from '@slr/lang'
import { editableAmount, parseAmount, type ParsedAmount } from '@slr/rules'
import { Text } from '@/components/ui/Text'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { commonTexts } from '@/lang/common'
import type { Binding } from './Bound'
import { Input, type BoundInputProps } from './Input'

/**
 * Keeps what the person typed as it is, while the form holds the number that it reads as.
 * Text that cannot be read is NaN, which no schema accepts.
 */
const useTypedNumber = <Values extends FieldValues, Output>(
  { form, name }: Binding<Values, Output>,
  read: (text: string) => number | undefined,
  write: (value: number) => string,
) => {
  const { field, fieldState } = useController({ control: form.control, name })
  // The controller shows the default in place of an emptied value.
  const value: number | undefined = form.getValues(name)
  const textOf = (number?: number) => (number === undefined || Number.isNaN(number) ? '' : write(number))
  const [text, setText] = useState(() => textOf(value))
  const agreed = useRef(value)

  const give = (number?: number) => {
    agreed.current = number
    field.onChange(number)
  }

  // The form was reset or set from outside; or the same text now reads otherwise, as in a new currency.
  const reading = read(text)
  const reconcile = useEffectEvent(() => {
    if (!Object.is(value, agreed.current)) {
      agreed.current = value
      setText(textOf(value))
    } else if (text !== '' && !Object.is(reading, value)) {
      give(reading)
    }
  })
  useEffect(() => reconcile(), [value, reading])

  const onChangeText = (typed: string) => {
    setText(typed)
    give(read(typed))
  }
  return { ref: field.ref, value: text, onChangeText, error: fieldState.error?.message }
}

interface AmountProps {
  currency: string
  /** For a fee or a deposit: an empty field is 0. */
  allowZero?: boolean
}

/** An amount as people type it. The form holds minor units, and the reading stands under the field. */
export const AmountField = <Values extends FieldValues, Output>(
  { form, name, currency, allowZero, helper, ...props }: BoundInputProps<Values, Output> & AmountProps,
) => {
  const t = useTexts(commonTexts)
  const problems = useTexts(problemTexts)
  const { locale, money } = useFormat()
  const [typing, setTyping] = useState(false)

  const parse = (text: string): ParsedAmount | undefined =>
    text.trim() === '' ? undefined : parseAmount(text, currency, locale, { allowZero })
  const empty = allowZero ? 0 : undefined
  const input = useTypedNumber(
    { form, name },
    (text) => (parse(text) ? parse(text)?.minor ?? NaN : empty),
    (minor) => (minor === 0 ? '' : editableAmount(minor, currency, locale)),
  )

  const parsed = parse(input.value)
  // "0" on the way to "0.50" is no mistake yet.
  const unfinished = typing && !input.error && /^[0.,]*$/.test(input.value)
  const reading = parsed?.minor === undefined ? undefined : t('readAs', { amount: money(parsed.minor, currency) })
  return (
    <Input
      inputMode="decimal"
      autoCorrect={false}
      maxLength={40}
      placeholder={allowZero ? '0' : undefined}
      right={<Text variant="label" color="muted">{currency}</Text>}
      {...props}
      {...input}
      onFocus={() => setTyping(true)}
      onBlur={() => setTyping(false)}
      helper={[reading, helper].filter(Boolean).join(' · ')}
      error={parsed?.problem && !unfinished ? problems(parsed.problem, parsed.values) : input.error}
    />
  )
}

/** A whole number. The schema gives its limits. */
export const NumberField = <Values extends FieldValues, Output>({ form, name, ...props }: BoundInputProps<Values, Output>) => {
  const problems = useTexts(problemTexts)
  const input = useTypedNumber({ form, name }, readWholeNumber, String)
  const unreadable = Number.isNaN(readWholeNumber(input.value))
  return <Input inputMode="numeric" maxLength={9} {...props} {...input} error={unreadable ? problems('whole_number') : input.error} />
}

const readWholeNumber = (typed: string) => {
  const text = typed.trim()
  if (text === '') {
    return undefined
  }
  return isInt(text) ? Number(text) : NaN
}
