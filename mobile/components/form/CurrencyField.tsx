import type { FieldValues } from 'react-hook-form'
import { currencyCodes } from '@slr/rules'
import { useTexts } from '@/hooks/useTexts'
import { commonTexts } from '@/lang/common'
import { defaultCurrency } from '@/platform/locale'
import { useLanguage } from '@/stores/language'
import { SelectField, type SelectFieldProps } from './Select'

export { defaultCurrency }

const options = [...new Set([defaultCurrency(), 'USD', 'EUR', 'GBP', 'CAD', 'CHF', ...currencyCodes])].map((code) => ({
  value: code,
  label: code,
}))

const names = new Map<string, string>()

/** Hermes has no Intl.DisplayNames, so the name is cut from a written amount. */
const nameOf = (currency: string, language: string) => {
  const key = `${language} ${currency}`
  const name
    = names.get(key) ?? (2).toLocaleString(language, { style: 'currency', currency, currencyDisplay: 'name' }).replace(/^[\d\s.,]+/, '')
  names.set(key, name)
  return name
}

type CurrencyFieldProps<Values extends FieldValues, Output> = Omit<SelectFieldProps<Values, Output>, 'options' | 'label'> & {
  /** Offers no currency at all, as the empty value, under this name. */
  none?: string
}

export const CurrencyField = <Values extends FieldValues, Output>({ none, ...props }: CurrencyFieldProps<Values, Output>) => {
  const t = useTexts(commonTexts)
  const language = useLanguage((state) => state.language)
  const offered = none ? [{ value: '', label: none }, ...options] : options
  return (
    <SelectField {...props} label={t('currency')} options={offered} describe={(code) => (code ? nameOf(String(code), language) : '')} />
  )
}
