import { useSearchParams } from 'react-router'

/** One of a list of choices, kept in the page's address so that going back restores it. */
export const useFilter = <Value extends string>(name: string, options: readonly Value[]) => {
  const [params, setParams] = useSearchParams()
  const choose = (value: string) => setParams({ ...Object.fromEntries(params), [name]: value }, { replace: true })
  return [options.find((option) => option === params.get(name)), choose] as const
}
