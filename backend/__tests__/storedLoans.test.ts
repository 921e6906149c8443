import { readFileSync } from 'node:fs'
import path from 'node:path'
import { gunzipSync } from 'node:zlib'
import { loanStanding } from '@slr/rules'

// Shortening, set-offs and corrections are replayed on every read, so a change to their arithmetic would reprice agreed loans.
// If this fails, migrate the stored loans to what they stood at. Never change the expected figures.

/** Seeded random loans as format 3 stores them, with what each stood at on two days. */
const stored = JSON.parse(gunzipSync(readFileSync(path.join(__dirname, 'fixtures/format-3.loans.gz'))).toString())

test('every stored loan stands at the same balance, interest, fees and installments as when it was stored', () => {
  const shortened = stored.filter(({ loan }) => loan.rate && loan.entries.some(({ shorten }) => shorten))
  expect(shortened.length).toBeGreaterThan(80)
  stored.forEach(({ loan, stood }, n) => {
    for (const standing of stood) {
      expect({ n, ...loanStanding(loan, standing.today) }).toMatchObject({ n, ...standing })
    }
  })
})
