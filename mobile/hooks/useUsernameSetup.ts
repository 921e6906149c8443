import { z } from 'zod'
import { usernameSchema } from '@slr/contract'
import { passesForStaff } from '@slr/rules'
import { deviceTimeZone } from '@/platform/locale'
import { userService } from '@/services/userService'
import { useLanguage } from '@/stores/language'
import { setUser } from '@/stores/session'
import { useAction } from './useAction'
import { useDebounced } from './useDebounced'
import { useRead } from './useRead'
import { useZodForm } from './useZodForm'

const formSchema = z.object({ username: usernameSchema, acceptTerms: z.boolean() })

/** What is known of a name as it is typed. A failed check says nothing: saving decides. */
export const useAvailability = (typed: string) => {
  const username = usernameSchema.safeParse(typed).data
  const asked = useDebounced(username)
  const {
    data: free,
    error,
    isPaused,
  } = useRead({ key: ['usernameFree', asked], read: () => userService.isAvailable(asked ?? ''), enabled: !!asked, temporary: true })

  if (!username) {
    // Too short is only unfinished; a wrong character or one too many is worth saying at once.
    return { state: usernameSchema.safeParse(typed.trim().padEnd(4, 'a')).success ? 'unknown' : 'invalid' } as const
  }
  if (passesForStaff(username)) {
    return { state: 'reserved' } as const
  }
  if (asked === username && free !== undefined) {
    return { state: free ? 'free' : 'taken', username } as const
  }
  return { state: error || isPaused ? 'unknown' : 'checking' } as const
}

export const useUsernameSetup = () => {
  const form = useZodForm(formSchema, { username: '', acceptTerms: false })
  const save = useAction(
    (chosen: z.output<typeof formSchema>) =>
      userService.update({ ...chosen, timeZone: deviceTimeZone(), language: useLanguage.getState().language }),
    { form, onDone: setUser },
  )
  return { form, submit: form.handleSubmit(save.run), busy: save.busy }
}
