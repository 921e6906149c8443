import { assertDecidable, clearsIdentityBadge, clearsOwnerBadge } from './badges'

const checked = { type: 'place', locationText: 'Lyon, Croix-Rousse', photoKeys: ['a', 'b', 'c', 'd'] }

test.each([
  ['nothing', {}, false],
  ['the type', { type: 'item' }, true],
  ['the location', { locationText: 'Lyon, Vaise' }, true],
  ['the case and spacing of the location', { locationText: ' lyon  croix-rousse' }, false],
  ['the order of the photos', { photoKeys: ['d', 'c', 'b', 'a'] }, false],
  ['more photos', { photoKeys: ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h', 'i'] }, false],
  ['half of the photos', { photoKeys: ['a', 'b', 'x', 'y'] }, false],
  ['most of the photos', { photoKeys: ['a', 'x', 'y', 'z'] }, true],
  ['fewer photos, all of them checked', { photoKeys: ['a'] }, false],
  ['a new photo after most were removed', { photoKeys: ['a', 'x'] }, true],
])('an edit of %s', (_, edit, clears) => {
  expect(clearsOwnerBadge(checked, { ...checked, ...edit })).toBe(clears)
})

test.each([
  ['zoé  example', false],
  ['Zoe\u0301 Example', false],
  ['Zoe Example', true],
  ['Zoé Sample', true],
  ['', true],
])('renaming Zoé Example to "%s"', (name, clears) => {
  expect(clearsIdentityBadge('Zoé Example', name)).toBe(clears)
})

describe('a decision', () => {
  const now = new Date('2027-03-01T10:00:00Z')
  const pending = { ownerId: 'ana', status: 'pending' } as const
  const claimedUntil = (time) => ({ ...pending, claim: { reviewerId: 'kim', until: new Date(`2027-03-01T${time}Z`) } })

  test.each([
    ['on your own case', pending, 'ana', 'case_own'],
    ['on a decided case', { ...pending, status: 'verified' }, 'kim', 'case_decided'],
    ['on a case that a colleague holds', claimedUntil('10:00:01'), 'lee', 'case_claimed'],
  ])('is refused %s', (_, review, reviewerId, problem) => {
    expect(() => assertDecidable(review, reviewerId, now)).toThrow(problem)
  })

  test('is open to the holder, and to anyone once the claim has run out', () => {
    expect(() => assertDecidable(claimedUntil('10:05:00'), 'kim', now)).not.toThrow()
    expect(() => assertDecidable(claimedUntil('10:00:00'), 'lee', now)).not.toThrow()
  })
})
