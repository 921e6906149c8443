import debounce from 'lodash.debounce'
import { useEffect, useMemo, useState } from 'react'

/** A value once it has stopped changing. */
export const useDebounced = <Value>(value: Value, wait = 300) => {
  const [settled, setSettled] = useState(value)
  const settle = useMemo(() => debounce(setSettled, wait), [wait])
  useEffect(() => {
    settle(value)
    return settle.cancel
  }, [settle, value])
  return settled
}
