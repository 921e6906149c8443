import { withPlainDigits } from '../digits'

const spelling = /^(\d{1,2}?)[:h]?(\d{2})?(?:([ap])m?)?$/
const halfTyped = /^(\d{1,2})[:h](\d)$/

/** Whether typed text, such as "6 pm", "18:00", "18h30" or just "6", can mean this HH:MM time. */
export const canMeanTime = (typed: string, time: string) => {
  const text = withPlainDigits(typed).toLowerCase().replace(/(?<=\d)\.(?=\d)/, ':').replace(/[\s.]/g, '')
  const [, hourText, minutes = '', half] = spelling.exec(text) ?? halfTyped.exec(text) ?? []
  if (hourText === undefined || !time.slice(3).startsWith(minutes)) {
    return false
  }
  const [hour, actual] = [Number(hourText), Number(time.slice(0, 2))]
  if (hour > 12 || (!half && hourText.startsWith('0'))) {
    return hour === actual
  }
  return hour % 12 === actual % 12 && (!half || (half === 'p') === (actual >= 12))
}
