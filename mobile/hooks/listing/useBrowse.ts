import debounce from 'lodash.debounce'
import { useEffect, useMemo, useState } from 'react'
import { useForm } from 'react-hook-form'
import type { BrowseFilters, BrowseQuery, ListingType, Period, SuggestionQuery } from '@slr/contract'
import { widerSearches, type DateRange } from '@slr/rules'
import { defaultCurrency } from '@/platform/locale'
import { listingService } from '@/services/listingService'
import { listingKeys } from '@/stores/listings'
import { useDebounced } from '../useDebounced'
import { readPageAhead, usePages, useRead } from '../useRead'

/** The filters as their controls hold them. A price of 0 is no bound, and an empty currency is any. */
export interface FilterValues {
  location: string
  q: string
  dates: DateRange | null
  type: ListingType | null
  features: string[]
  ownerVerified: boolean
  identityVerified: boolean
  currency: string
  period: Period | 'any'
  minPriceMinor: number
  maxPriceMinor: number
  sort: BrowseQuery['sort']
}

export const isRangeReversed = ({ minPriceMinor, maxPriceMinor }: FilterValues) => maxPriceMinor > 0 && minPriceMinor > maxPriceMinor

export const hasPriceRange = (values: FilterValues) => (values.minPriceMinor > 0 || values.maxPriceMinor > 0) && !isRangeReversed(values)

/** What typed amounts mean until a currency and a period are chosen. */
export const priceUnitOf = ({ currency, period }: Pick<FilterValues, 'currency' | 'period'>) =>
  ({ currency: currency || defaultCurrency(), period: period === 'any' ? 'day' as const : period })

const verifiedOf = ({ ownerVerified, identityVerified }: FilterValues) => {
  if (ownerVerified) {
    return identityVerified ? 'both' : 'owner'
  }
  return identityVerified ? 'identity' : undefined
}

const filtersOf = (values: FilterValues): BrowseFilters => ({
  location: values.location.trim().slice(0, 200) || undefined,
  q: values.q.trim() || undefined,
  from: values.dates?.startDate,
  to: values.dates?.endDate,
  type: values.type ?? undefined,
  features: values.features.join(',') || undefined,
  verified: verifiedOf(values),
  sort: values.sort === 'newest' ? undefined : values.sort,
  currency: values.currency || undefined,
  period: values.period === 'any' || values.dates ? undefined : values.period,
  ...(hasPriceRange(values) && {
    ...priceUnitOf(values),
    minPriceMinor: values.minPriceMinor || undefined,
    maxPriceMinor: values.maxPriceMinor || undefined,
  }),
})

/** The filters' form. Nothing here follows it, so each control is drawn again on its own. */
export const useFilterForm = () => useForm<FilterValues>({
  defaultValues: {
    location: '',
    q: '',
    dates: null,
    type: null,
    features: [],
    ownerVerified: false,
    identityVerified: false,
    currency: '',
    period: 'any',
    minPriceMinor: 0,
    maxPriceMinor: 0,
    sort: 'newest',
  },
})
export type FilterForm = ReturnType<typeof useFilterForm>

const SETTLE_MS = 200

const browseRead = (filters: BrowseFilters) => ({
  key: listingKeys.browse(filters),
  read: (cursor?: string) => listingService.browse(filters, cursor),
})

/** Gives the Rent tab something to paint from at its first visit. */
export const readBrowseAhead = () => readPageAhead(browseRead({}))

/** The listings that match the filters once the typing has settled. */
export const useBrowse = (form: FilterForm) => {
  const [filters, setFilters] = useState(() => filtersOf(form.getValues()))
  useEffect(() => {
    const settle = debounce(() => setFilters(filtersOf(form.getValues())), SETTLE_MS)
    const stop = form.subscribe({ formState: { values: true }, callback: settle })
    return () => {
      stop()
      settle.cancel()
    }
  }, [form])
  const filtered = Object.values(filters).some((value) => value !== undefined)
  const pages = usePages({ ...browseRead(filters), temporary: filtered })
  // A price that is edited during a scroll by price can bring its card round again.
  const items = useMemo(() => pages.items && [...new Map(pages.items.map((item) => [item.id, item])).values()], [pages.items])
  return { filters, filtered, pages: { ...pages, items } }
}

const MOST_WIDER_TRIES = 4

const findWiderSearch = async (filters: BrowseFilters) => {
  const tries = (['location', 'q'] as const).flatMap((field) => widerSearches(filters[field] ?? '').map((wider) => ({ field, ...wider })))
  for (const wider of tries.slice(0, MOST_WIDER_TRIES)) {
    if ((await listingService.browse({ ...filters, [wider.field]: wider.text })).items.length > 0) {
      return wider
    }
  }
  return null
}

/** For a search that found nothing: the same without one of its words, where that finds something. */
export const useWiderSearch = (filters: BrowseFilters) =>
  useRead({ key: ['widerSearch', filters], read: () => findWiderSearch(filters), temporary: true }).data

/** Locations or features that public listings use and that begin as typed. */
export const useSuggestions = (field: SuggestionQuery['field'], typed: string, enabled: boolean) => {
  const q = useDebounced(typed.trim().slice(0, 200), SETTLE_MS)
  const { data } = useRead({
    key: ['suggestions', field, q],
    read: () => listingService.suggest({ field, q }),
    enabled,
    temporary: true,
    keepPrevious: true,
    staleTime: 30_000,
  })
  return (enabled && data?.items) || []
}
