import { navigationRef } from '@/navigation/navigate'
import { listingService } from '@/services/listingService'
import { listingKeys } from '@/stores/listings'
import { useAction } from '../useAction'
import { usePages } from '../useRead'

export const useQuestions = () => usePages({ key: listingKeys.questions, read: listingService.questions })

/** Opens the chat with a listing's owner. */
export const useAskOwner = (id: string, linkToken?: string) =>
  useAction(() => listingService.ask(id, linkToken), { onDone: ({ threadId }) => navigationRef.navigate('Chat', { threadId }) })
