import fc from 'fast-check'
import {
  changesReviewedFacts,
  featureKey,
  isListed,
  LINK_ALPHABET,
  LINK_TOKEN_LENGTH,
  linkCode,
  linkPath,
  mayOpenListing,
  maySeeProtectedDetails,
  pickDay,
  readLink,
  readSearch,
  searchBeginnings,
  searchText,
  tidyFeatures,
  widerSearches,
} from '.'

const seeded = { seed: 3, numRuns: 300 }

const finds = (typed: string, stored: string) => {
  const search = readSearch(typed)
  return (
    search !== null
    && search.pattern.test(searchText(stored))
    && search.beginnings.every((beginning) => searchBeginnings(stored).includes(beginning))
  )
}

describe('search', () => {
  test.each([
    ['schwanthalerhohe', 'Schwanthalerhöhe'],
    ['FÜRSTENRIED', 'Thalkirchen-Obersendling-Forstenried-Fürstenried-Solln'],
    ['berg am', 'Berg am Laim'],
    ['laim berg', 'Berg am Laim'],
    ['schwabing-west', 'Schwabing West'],
    ['schwabing west', 'Schwabing-West'],
    ['wifi', 'Wi-Fi'],
    ['wi-fi', 'WiFi'],
    ['hay', 'L’Haÿ-les-Roses'],
    ['st johns', 'St. John\'s'],
    ['giessen', 'Gießen'],
    ['lodz', 'Łódź'],
    ['istanbul', 'İstanbul'],
    ['ΑΘΗΝΑ', 'Αθήνα'],
    ['моск', 'Москва'],
    ['渋谷', '東京都渋谷区'],
    ['都渋谷区', '東京都渋谷区'],
    ['ｶﾒﾗ', '一眼カメラ'],
    ['เทพ', 'กรุงเทพมหานคร'],
    ['wifi', '無料WiFi'],
    ['SW1A1AA', 'London SW1A 1AA'],
    ['Koln', 'Koeln'],
    ['قاهره', 'القاهرة'],
  ])('%s finds %s', (typed, stored) => expect(finds(typed, stored)).toBe(true))

  test.each([
    ['Koeln', 'Köln'],
    ['Aarhus', 'Århus'],
    ['St-Etienne', 'Saint-Étienne'],
    ['Sankt Pölten', 'St. Poelten'],
    ['bikes', 'bike'],
    ['batteries', 'battery'],
    ['boxes', 'box'],
    ['jeux vélos', 'jeu velo'],
    ['chevaux', 'cheval'],
    ['SW1A1AA', 'SW1A 1AA'],
    ['1012AB', '1012 AB'],
    ['11455', '114 55'],
    ['شيراز', 'شیراز'],
    ['كرج ١٢', 'کرج ۱۲'],
    ['تهـران 12', 'تهران ۱۲'],
  ])('%s and %s find each other', (one, other) => expect([finds(one, other), finds(other, one)]).toEqual([true, true]))

  test.each([
    ['Parking', 'No parking', false],
    ['Parking', 'parkings', true],
    ['Spare batteries', 'spare battery', true],
    ['Küche', 'Kueche', true],
    ['Wi Fi', 'wi-fi', true],
    ['🐶', '🐶\ufe0f', true],
    ['🐶', '🐱', false],
  ])('the tags %s and %s are the same: %s', (one, other, same) => expect(featureKey(one) === featureKey(other)).toBe(same))

  test('a wider search leaves out the last part first', () => {
    expect(widerSearches('Saint Malo, France')).toEqual([
      { text: 'Saint Malo', leftOut: 'France' },
      { text: 'France', leftOut: 'Saint Malo' },
    ])
    expect([widerSearches('red van')[0], widerSearches('Lyon,')]).toEqual([{ text: 'red', leftOut: 'van' }, []])
  })

  test.each([
    ['Nantes', 'Nanterre'],
    ['blue', 'Bluff'],
    ['sendling', 'Obersendling'],
    ['schwanthalerhoxx', 'Schwanthalerhöhe'],
    ['berg west', 'Berg am Laim'],
    ['(', 'Old town (north)'],
    ['.*', 'Anywhere'],
    ['a.*e', 'Anywhere'],
    ['谷渋', '東京都渋谷区'],
  ])('%s does not find %s', (typed, stored) => expect(finds(typed, stored)).toBe(false))

  test('any text finds itself, and the index never hides what the pattern accepts', () => {
    const text = fc.oneof(
      fc.string({ unit: 'grapheme', maxLength: 12 }),
      fc.string({ unit: fc.constantFrom(...'abÉ -’東京'), maxLength: 14 }),
    )
    fc.assert(
      fc.property(text, text, (typed, stored) => {
        expect(finds(stored, stored)).toBe(readSearch(stored) !== null)
        expect(finds(typed, stored)).toBe(readSearch(typed)?.pattern.test(searchText(stored)) ?? false)
      }),
      seeded,
    )
  })

  test('features split at commas and keep their first spelling', () => {
    expect(tidyFeatures(['Wi-Fi, balcony', 'wifi', ' ', 'Balcony', '🐕', '🚲'])).toEqual(['Wi-Fi', 'balcony', '🐕', '🚲'])
  })
})

describe('who sees a listing', () => {
  const listing = {
    ownerId: 'owner',
    status: 'active',
    visibility: 'public',
    protectOnlyAfterPayment: true,
    deleted: false,
    ownerSuspended: false,
    held: false,
  } as const
  const stranger = { id: 'stranger', invited: false, blocked: false, renting: false, paid: false }

  test.each([
    ['a stranger, public', {}, {}, true, false],
    ['a stranger, private', { visibility: 'private' }, {}, false, false],
    ['a link holder, private', { visibility: 'private' }, { invited: true }, true, false],
    ['a link holder, paused', { status: 'paused' }, { invited: true }, false, false],
    ['a blocked link holder', {}, { invited: true, blocked: true }, false, false],
    ['a stranger, suspended owner', { ownerSuspended: true }, {}, false, false],
    ['a link holder, held for review', { held: true }, { invited: true }, false, false],
    ['a renter who has not paid', {}, { renting: true }, true, false],
    ['a renter who has paid, deleted', { deleted: true }, { renting: true, paid: true }, true, true],
    ['a stranger, unprotected', { protectOnlyAfterPayment: false }, {}, true, true],
    ['a stranger, unprotected and private', { protectOnlyAfterPayment: false, visibility: 'private' }, {}, false, false],
    ['someone signed out, unprotected', { protectOnlyAfterPayment: false }, { id: undefined }, true, false],
    ['the owner, paused', { status: 'paused' }, { id: 'owner' }, true, true],
    ['the owner, deleted', { deleted: true }, { id: 'owner' }, false, false],
  ] as const)('%s', (_, state, visitor, opens, readsDetails) => {
    expect(mayOpenListing({ ...listing, ...state }, { ...stranger, ...visitor })).toBe(opens)
    expect(maySeeProtectedDetails({ ...listing, ...state }, { ...stranger, ...visitor })).toBe(readsDetails)
  })

  test('browse shows only what is public and active', () => {
    const states = [{}, { visibility: 'private' }, { status: 'paused' }, { deleted: true }, { ownerSuspended: true }] as const
    expect(states.map((state) => isListed({ ...listing, ...state }))).toEqual([true, false, false, false, false])
  })
})

describe('what an ownership reviewer checks', () => {
  const reviewed = { type: 'place' as const, locationText: 'Orléans', photoKeys: ['a', 'b'] }

  test.each([
    ['a new type', { type: 'item' as const }, true],
    ['a new location', { locationText: 'Tours' }, true],
    ['photos reordered', { photoKeys: ['b', 'a'] }, false],
    ['a photo added', { photoKeys: ['a', 'b', 'c'] }, true],
    ['a photo replaced', { photoKeys: ['a', 'c'] }, true],
  ])('%s', (_, edit, changed) => expect(changesReviewedFacts(reviewed, { ...reviewed, ...edit })).toBe(changed))
})

describe('links', () => {
  const token = fc.string({ unit: fc.constantFrom(...LINK_ALPHABET), minLength: LINK_TOKEN_LENGTH, maxLength: LINK_TOKEN_LENGTH })

  test('a link is read back from its code, however typed, and from a message', () => {
    fc.assert(fc.property(fc.record({ kind: fc.constantFrom('invite', 'listing'), token }), (link) => {
      expect(readLink(linkCode(link))).toEqual(link)
      expect(readLink(` ${linkCode(link).toLowerCase().replace(/-/g, ' ').replace(/0/g, 'O').replace(/1/g, 'l')}\n`)).toEqual(link)
      expect(readLink(`Have a look: https://example.com/${linkPath(link)}?from=chat.`)).toEqual(link)
    }), seeded)
  })

  test.each(['', 'hello', 'https://example.com/i/short', `N${'a'.repeat(25)}`])('%j is no link', (text) =>
    expect(readLink(text)).toBeNull())
})

describe('choosing dates', () => {
  const march = (day: number) => `2027-03-${day}`
  const calendar = { today: march(10), taken: [{ startDate: march(15), endDate: march(18) }] }
  const from12 = { startDate: march(12) }

  test.each([
    ['a day that has passed', {}, '2027-03-09', null],
    ['a taken day', {}, march(15), null],
    ['the day on which another rental ends', {}, march(18), { startDate: march(18) }],
    ['a return on the day another rental begins', from12, march(15), { ...from12, endDate: march(15) }],
    ['a day beyond taken dates starts again', from12, march(20), { startDate: march(20) }],
    ['an earlier day starts again', from12, march(11), { startDate: march(11) }],
    ['the same day clears', from12, march(12), {}],
  ])('%s', (_, picked, day, next) => expect(pickDay(picked, day, calendar)).toEqual(next))

  test('a block cannot end on a taken day', () => expect(pickDay(from12, march(15), { ...calendar, holdsLastDay: true })).toBeNull())
})
