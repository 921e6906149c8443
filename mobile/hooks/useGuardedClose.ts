import { NavigationContext, type EventListenerCallback, type EventMapCore, type NavigationState } from '@react-navigation/native'
import { use, useEffect, useEffectEvent } from 'react'
import { useDiscardQuestion } from './useZodForm'

type OnLeaving = EventListenerCallback<EventMapCore<NavigationState>, 'beforeRemove'>

/** Closes a dialog, after a question if that would lose input. A browser's Back, which leaves the screen under it, asks too. */
export const useGuardedClose = (close: () => void, unsaved?: () => boolean) => {
  const navigation = use(NavigationContext)
  const mayDiscard = useDiscardQuestion()

  const onLeaving = useEffectEvent<OnLeaving>((event) => {
    if (unsaved?.() && !event.defaultPrevented) {
      event.preventDefault()
      void mayDiscard().then((yes) => yes && navigation?.dispatch(event.data.action))
    }
  })
  useEffect(() => navigation?.addListener('beforeRemove', (event) => onLeaving(event)), [navigation])

  return () => (unsaved?.() ? void mayDiscard().then((yes) => yes && close()) : close())
}
