import type { FieldValues } from 'react-hook-form'
import { currencyCodes, isCurrency } from '@slr/rules'
import { useTexts } from '@/hooks/useTexts'
import { commonTexts } from '@/lang/common'
import { deviceCurrency } from '@/platform/locale'
import { useLanguage } from '@/stores/language'
import { SelectField, type SelectFieldProps } from './Select'

/** The currency that a new form starts with: the device's own. */
export const defaultCurrency = () => {
  const code = deviceCurrency()
  return code && isCurrency(code) ? code : 'USD'
}

const options = [...new Set([defaultCurrency(), 'USD', 'EUR', 'GBP', 'CAD', 'CHF', ...currencyCodes])].map((code) => ({ value: code, label: code }))

const names = new Map<string, string>()

/** Hermes has no Intl.DisplayNames, so the name is cut from a written amount. */
const nameOf = (currency: string, language: string) => {
  const key = `${language} ${currency}`
  const name = names.get(key) ?? (2).toLocaleString(language, { style: 'currency', currency, currencyDisplay: 'name' }).replace(/^[\d\s.,]+/, '')
  names.set(key, name)
  return name
}

export const CurrencyField = <Values extends FieldValues, Output>(props: Omit<SelectFieldProps<Values, Output>, 'options' | 'label'>) => {
  const t = useTexts(commonTexts)
  const language = useLanguage((state) => state.language)
  return <SelectField {...props} label={t('currency')} options={options} describe={(code) => nameOf(String(code), language)} />
}
