import { useEffect, useReducer, useState, type ComponentType } from 'react'
import { Broken } from '@/components/shell/Broken'
import { Placeholders, Screen } from '@/components/ui'
import { useOnline } from '@/stores/network'

const loaders: (() => Promise<unknown>)[] = []

/**
 * A screen whose code a browser fetches apart from the first load. What two screens share joins the first load,
 * so a heavy shared part is made lazy too, with a `Fallback` that stands in until it arrives.
 * React.lazy would hold each screen back for 300 ms and could not retry a failed fetch.
 */
export const lazyScreen = <Props extends object>(importScreen: () => Promise<{ default: ComponentType<Props> }>, Fallback?: ComponentType<Props>) => {
  let Loaded: ComponentType<Props> | undefined
  const load = async () => {
    Loaded ??= (await importScreen()).default
  }
  loaders.push(load)

  const LazyScreen = (props: Props) => {
    const online = useOnline()
    const [, redraw] = useReducer((count: number) => count + 1, 0)
    const [failed, setFailed] = useState(false)
    const [shown] = useState(Loaded !== undefined)

    const fetchScreen = () => void load().then(redraw, () => setFailed(true))
    useEffect(() => (shown ? undefined : fetchScreen()), [shown, online])

    if (Loaded) {
      return <Loaded {...props} />
    }
    if (Fallback) {
      return <Fallback {...props} />
    }
    return failed ? <Broken cause="network" onRetry={fetchScreen} /> : <Screen title=""><Placeholders /></Screen>
  }
  return LazyScreen
}

/** Fetches the remaining screens one by one, so that they open at once, and offline too. */
export const preloadScreens = async () => {
  for (const load of loaders) {
    await load()
  }
}
