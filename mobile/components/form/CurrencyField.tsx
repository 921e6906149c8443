import type { FieldValues } from 'react-hook-form'
import { currencyCodes, isCurrency } from '@slr/rules'
import { useTexts } from '@/hooks/useTexts'
import { commonTexts } from '@/lang/common'
import { deviceCurrency } from '@/platform/locale'
import { SelectField, type SelectFieldProps } from './Select'

/** The currency that a new form starts with: the device's own. */
export const defaultCurrency = () => {
  const code = deviceCurrency()
  return code && isCurrency(code) ? code : 'USD'
}

const options = [...new Set([defaultCurrency(), 'USD', 'EUR', 'GBP', 'CAD', 'CHF', ...currencyCodes])].map((code) => ({ value: code, label: code }))

export const CurrencyField = <Values extends FieldValues, Output>(props: Omit<SelectFieldProps<Values, Output>, 'options' | 'label'>) => {
  const t = useTexts(commonTexts)
  return <SelectField {...props} label={t('currency')} options={options} />
}
