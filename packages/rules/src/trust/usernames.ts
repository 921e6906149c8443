/** A search with fewer letters finds only people with whom the searcher has had a loan or a rental. */
export const LETTERS_TO_FIND_STRANGERS = 3

const lookAlikes: Record<string, string> = { 0: 'o', 1: 'i', l: 'i', 3: 'e', 4: 'a', 5: 's', 7: 't' }

/** A spelling that is the same for words that look the same: `Supp0rt`, `admln`. */
const outline = (text: string) => text.toLowerCase().replace(/[01l3457]/g, (character) => lookAlikes[character] ?? character)

const anyOf = (words: string) => `(?:${words.split(' ').map(outline).join('|')})`

const roles = anyOf('support admin administrator administrateur assistance staff moderator moderateur moderation reviewer helpdesk')
const fillers = anyOf('the app slr official officiel team equipe help aide security securite system service customer')

const isRole = new RegExp(`^${roles}$`)
const isAllStaffWords = new RegExp(`^(?:${roles}|${fillers})+$`)

/** Whether people could take a username for the service's own. Ordinary words that only hold one, such as `badminton`, pass. */
export const passesForStaff = (username: string) => {
  const joined = username.replaceAll('_', '')
  const parts = username.replace(/([a-z])([A-Z])/g, '$1_$2').split('_')
  const spellings = (text: string) => [outline(text), outline(text.replace(/^\d+|\d+$/g, ''))]
  return outline(joined).includes(outline('sharedloan'))
    || spellings(joined).some((spelling) => isAllStaffWords.test(spelling))
    || parts.flatMap(spellings).some((spelling) => isRole.test(spelling))
}
