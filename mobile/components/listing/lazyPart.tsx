import debounce from 'lodash.debounce'
import { useEffect, useReducer, type ComponentType } from 'react'
import { useOnline } from '@/stores/network'
import { queryClient } from '@/stores/queries'

const QUIET_MS = 100

/** Runs each time the reads from the server have all ended, until the returned function is called. */
const whenQuiet = (run: () => void) => {
  const check = debounce(() => queryClient.isFetching() === 0 && run(), QUIET_MS)
  const stop = queryClient.getQueryCache().subscribe(check)
  check()
  return () => {
    stop()
    check.cancel()
  }
}

/**
 * A heavy part whose code is loaded only when it is shown, and after the screen's own data. `Fallback` stands in until then.
 * React.lazy could not try a failed fetch again when the network returns.
 */
export const lazyPart = <Props extends object>(
  importPart: () => Promise<{ default: ComponentType<Props> }>,
  Fallback: ComponentType<Props>,
) => {
  let Part = Fallback
  const load = async () => {
    Part = (await importPart()).default
    return Part
  }

  const LazyPart = (props: Props) => {
    const online = useOnline()
    const [Shown, show] = useReducer((_: ComponentType<Props>, loaded: ComponentType<Props>) => loaded, Part)
    useEffect(() => (Shown === Fallback ? whenQuiet(() => void load().then(show, () => {})) : undefined), [Shown, online])
    return <Shown {...props} />
  }
  return LazyPart
}
