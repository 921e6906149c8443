import { useEffect } from 'react'
import { createPortal } from 'react-dom'
import { useLanguage } from '@/stores/language'
import type { RootProps } from './Root'

/** Gestures need no root view in a browser, which keeps their library out of the first load. */
export const Root = ({ children, topmost }: RootProps) => {
  const language = useLanguage((state) => state.language)
  useEffect(() => {
    document.documentElement.lang = language
  }, [language])

  return (
    <>
      {children}
      {createPortal(<div style={{ position: 'fixed', top: 0, left: 0, right: 0, zIndex: 10_000 }}>{topmost}</div>, document.body)}
    </>
  )
}
