import { useFocusEffect } from '@react-navigation/native'
import { upgradeSchema, userChangesSchema } from '@slr/contract'
import { accountTexts } from '@/lang/account'
import { accountService } from '@/services/accountService'
import { userService } from '@/services/userService'
import { deleteAccount } from '@/stores/accountDeletion'
import { queryClient } from '@/stores/queries'
import { refreshUser, setUser } from '@/stores/session'
import { useAction } from './useAction'
import { useTexts } from './useTexts'
import { useUser } from './useUser'
import { useZodForm } from './useZodForm'

const nameSchema = userChangesSchema.pick({ displayName: true }).required()

const refresh = () => void refreshUser()

/** The account, read again each time the screen is shown, since staff can change its plan or badge. */
export const useFreshUser = () => {
  useFocusEffect(refresh)
  return useUser()
}

export const useRename = (displayName: string, onDone: () => void) => {
  const form = useZodForm(nameSchema, { displayName })
  const save = useAction(async (changes: { displayName: string }) => setUser(await userService.update(changes)), { form, onDone })
  return { form, submit: form.handleSubmit(save.run), busy: save.busy }
}

export const useUpgrade = (onDone: () => void) => {
  const t = useTexts(accountTexts)
  const form = useZodForm(upgradeSchema, { code: '' })
  const upgrade = useAction(async ({ code }: { code: string }) => {
    await setUser(await accountService.upgrade(code))
    void queryClient.invalidateQueries({ predicate: ({ meta }) => !meta?.temporary })
  }, { form, success: t('upgraded'), onDone })
  return { form, submit: form.handleSubmit(upgrade.run), busy: upgrade.busy }
}

export const useDeleteAccount = () => {
  const t = useTexts(accountTexts)
  const user = useUser()
  return useAction(() => deleteAccount(user), { success: t('deleted') })
}
