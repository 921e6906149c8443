import { useNavigation } from '@react-navigation/native'
import { ownAccountApi, supportThreadId, type SignedInDevice } from '@slr/contract'
import { planLimits } from '@slr/rules'
import { ownAccountTexts } from '@/lang/ownAccount'
import { offerFile } from '@/platform/files'
import { accountService } from '@/services/accountService'
import { failedWith } from '@/services/apiError'
import { chatService } from '@/services/chatService'
import { chatKeys } from '@/stores/chat/history'
import { confirm } from '@/stores/confirm'
import { useLanguage } from '@/stores/language'
import { queryClient } from '@/stores/queries'
import { setUser, useSession } from '@/stores/session'
import { toast } from '@/stores/toasts'
import { useAction } from './useAction'
import { usePages } from './useRead'
import { useTexts } from './useTexts'
import { useUser } from './useUser'
import { useZodForm } from './useZodForm'

const devicesKey = ['devices']

export const useDevices = () => usePages({ key: devicesKey, read: accountService.devices })

export const useDeviceSignOut = ({ id }: SignedInDevice, name: string) => {
  const t = useTexts(ownAccountTexts)
  const { run, busy } = useAction(async () => {
    // One that has signed itself out meanwhile only has to leave the list.
    await accountService.signOutDevice(id).catch((error: unknown) => failedWith(error, 'not_found') || Promise.reject(error))
    await queryClient.invalidateQueries({ queryKey: devicesKey })
  }, { success: t('signedOut', { name }) })
  const question = { title: t('signOutTitle', { name }), message: t('signOutHint'), confirmLabel: t('signOut'), danger: true }
  return { busy, signOut: async () => await confirm(question) && run() }
}

export const useNewAddress = (onSent: () => void) => {
  const form = useZodForm(ownAccountApi.changeEmail.body, { email: '' })
  const send = useAction(async (email: string) => setUser(await accountService.changeEmail(email)), { form, onDone: onSent })
  return { form, busy: send.busy, submit: form.handleSubmit(({ email }) => send.run(email)) }
}

export const useAddressCode = (onDone: () => void) => {
  const t = useTexts(ownAccountTexts)
  const form = useZodForm(ownAccountApi.confirmEmail.body, { code: '' })
  const send = useAction(async (code: string) => setUser(await accountService.confirmEmail(code)), { form, success: t('changed'), onDone })
  return { form, busy: send.busy, submit: form.handleSubmit(({ code }) => send.run(code)) }
}

export const useDataDownload = () => {
  const t = useTexts(ownAccountTexts)
  const { id, username } = useUser()
  return useAction(async () => {
    const file = await accountService.download(`shared-loan-rental-${username}.zip`, useLanguage.getState().language).catch(() => undefined)
    // A long download can outlast its account's session, and must not reach the next person.
    if (useSession.getState().user?.id === id) {
      await (file ? offerFile(file) : toast.error(t('notDownloaded')))
    }
  })
}

/** Opens the support chat, which someone who once had Pro can still read, or else the upgrade. */
export const useOpenSupport = () => {
  const navigation = useNavigation()
  const { id, plan } = useUser()
  const threadId = supportThreadId(id)
  const hasHistory = async () => queryClient.getQueryData(chatKeys.messages(threadId)) !== undefined
    || chatService.messages(threadId).then(() => true, () => false)
  return useAction(async () => {
    const readable = planLimits[plan].supportChat || await hasHistory()
    return readable ? navigation.navigate('Chat', { threadId }) : navigation.navigate('Upgrade', { kind: 'supportChat', next: 'Chat' })
  }).run
}
