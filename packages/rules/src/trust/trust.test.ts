import { heldWordsIn, passesForStaff } from '.'

test.each([
  'Support',
  'SUPPORT_',
  'supp0rt',
  'support24',
  'sup_port',
  'Admin',
  'adm1n',
  '4dmin',
  'the_admin',
  'ana_support',
  'SupportAna',
  'staffteam',
  'official',
  'Help_Desk',
  'moderateur',
  'SharedLoanRental',
  'shared_loan_fan',
  'slr_team',
  'system',
])('%s passes for staff', (username) => {
  expect(passesForStaff(username)).toBe(true)
})

test.each(['badminton', 'Stafford', 'supporter', 'helen', 'ana_team', 'theo', 'apple', 'Ana_1', '007'])('%s does not', (username) => {
  expect(passesForStaff(username)).toBe(false)
})

test.each([
  ['Pay by GIFT-CARD only', ['gift card']],
  ['gi\u200bft   card', ['gift card']],
  ['Une arme à feu', ['arme a feu']],
  ['ＧＵＮ for hire', ['gun']],
  ['出租手枪一把', ['手枪']],
  ['A burgundy gift, with a card', []],
])('the word list in “%s”', (description, found) => {
  const listing = { title: 'Shed', description, houseRules: '', locationText: 'Lyon', features: [] }
  expect(heldWordsIn(listing, ['gift card', 'gun', 'arme a feu', '手枪', '!!'])).toEqual(found)
})
