import { useEffect, useReducer, type ComponentType } from 'react'
import { useOnline } from '@/stores/network'

/**
 * A heavy part whose code a browser fetches only when it is shown. `Fallback` stands in until it arrives.
 * React.lazy could not try a failed fetch again when the network returns.
 */
export const lazyPart = <Props extends object>(importPart: () => Promise<{ default: ComponentType<Props> }>, Fallback: ComponentType<Props>) => {
  let Part = Fallback
  const load = async () => {
    Part = (await importPart()).default
    return Part
  }

  const LazyPart = (props: Props) => {
    const online = useOnline()
    const [Shown, show] = useReducer((_: ComponentType<Props>, loaded: ComponentType<Props>) => loaded, Part)
    useEffect(() => void load().then(show, () => {}), [online])
    return <Shown {...props} />
  }
  return LazyPart
}
