import { withPlainDigits } from '../digits'
import { decimalMark } from './format'

/** A yearly rate as people type it ("4", "4,5 %"), in parts per million. Undefined where it cannot be read. */
export const parseRate = (typed: string) => {
  const [, whole, fraction = ''] = /^(\d{0,3})(?:[.,٫](\d{0,4}))?\s*[%٪]?$/.exec(withPlainDigits(typed).trim()) ?? []
  return whole || fraction ? Number(`${whole}${fraction.padEnd(4, '0')}`) : undefined
}

/** A rate as it stands in a field, which `parseRate` reads back exactly. */
export const editableRate = (ppm: number, locale: string) => String(ppm / 10_000).replace('.', decimalMark(locale))
