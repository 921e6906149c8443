import { useEffect, useEffectEvent } from 'react'

/** Runs an action on a single key, except while a dialog is open or a field is being typed in. */
export const useShortcuts = (actions: Record<string, (() => void) | undefined>) => {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const action = actions[event.key.toLowerCase()]
    const busy = event.target instanceof Element && event.target.closest('input, textarea, [role=presentation]')
    if (action && !busy && !event.defaultPrevented && !event.repeat && !event.metaKey && !event.ctrlKey && !event.altKey) {
      event.preventDefault()
      action()
    }
  })

  useEffect(() => {
    const listener = (event: KeyboardEvent) => onKey(event)
    window.addEventListener('keydown', listener)
    return () => window.removeEventListener('keydown', listener)
  }, [])
}
