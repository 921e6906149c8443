import fc from 'fast-check'
import { editableRate, parseRate } from './parseRate'

test.each([
  ['4', 40_000],
  [' 4,5 % ', 45_000],
  ['9.4822', 94_822],
  ['.5', 5000],
  ['۴٫۵', 45_000],
  ['0', 0],
])('reads the rate "%s"', (typed, ppm) => {
  expect(parseRate(typed)).toBe(ppm)
})

test.each(['', '%', '-4', '4.12345', '4 5', 'four'])('does not read "%s" as a rate', (typed) => {
  expect(parseRate(typed)).toBeUndefined()
})

test('reads back any rate that it wrote', () => {
  fc.assert(
    fc.property(fc.nat(360_000), fc.constantFrom('en', 'fr'), (ppm, locale) => parseRate(editableRate(ppm, locale)) === ppm),
    { seed: 4 },
  )
})
