import { z } from 'zod'
import { languages, type Language } from '@slr/lang'
import { defineStored } from '@/platform/storage'
import { userService } from '@/services/userService'
import { chooseLanguage, useLanguage } from './language'
import { setUser, useSession } from './session'

/** The app's language when the account last followed it, or when it signed in here. `chosen` is a choice that it has yet to hear of. */
const followed = defineStored({ name: 'followedLanguage', schema: z.enum([...languages, 'chosen']).optional(), empty: undefined })

/** Mail and notifications follow a change of the app's language. Signing in changes nothing, since the device may be someone else's. */
export const shareLanguage = async () => {
  const { user } = useSession.getState()
  if (!user) {
    return
  }
  const last = await followed.read(user.id)
  const { language } = useLanguage.getState()
  if (last === language) {
    return
  }
  try {
    if (last && user.language !== language) {
      await setUser(await userService.update({ language }))
    }
    await followed.write(language, user.id)
  } catch {
    // It is tried again when the line comes back.
  }
}

/** A person's own choice, for the app and for their account. */
export const chooseOwnLanguage = async (accountId: string, choice: Language | null) => {
  await chooseLanguage(choice)
  await followed.write('chosen', accountId)
  await shareLanguage()
}

/** A choice leaves with the person who made it. */
export const forgetLanguage = (accountId: string) => Promise.all([chooseLanguage(null), followed.remove(accountId)])
