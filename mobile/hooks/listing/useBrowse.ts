import debounce from 'lodash.debounce'
import { useEffect, useMemo, useState } from 'react'
import { useForm } from 'react-hook-form'
import type { BrowseFilters, BrowseQuery, ListingType, Period, SuggestionQuery } from '@slr/contract'
import { listingService } from '@/services/listingService'
import { listingKeys } from '@/stores/listings'
import { useDebounced } from '../useDebounced'
import { readPageAhead, usePages, useRead } from '../useRead'

/** The filters as their controls hold them. A price of 0 is no bound. */
export interface FilterValues {
  location: string
  q: string
  type: ListingType | null
  features: string[]
  ownerVerified: boolean
  identityVerified: boolean
  currency: string
  period: Period
  minPriceMinor: number
  maxPriceMinor: number
  sort: BrowseQuery['sort']
}

export const isRangeReversed = ({ minPriceMinor, maxPriceMinor }: FilterValues) => maxPriceMinor > 0 && minPriceMinor > maxPriceMinor

export const hasPriceRange = (values: FilterValues) => (values.minPriceMinor > 0 || values.maxPriceMinor > 0) && !isRangeReversed(values)

const verifiedOf = ({ ownerVerified, identityVerified }: FilterValues) => {
  if (ownerVerified) {
    return identityVerified ? 'both' : 'owner'
  }
  return identityVerified ? 'identity' : undefined
}

const filtersOf = (values: FilterValues): BrowseFilters => ({
  location: values.location.trim().slice(0, 200) || undefined,
  q: values.q.trim() || undefined,
  type: values.type ?? undefined,
  features: values.features.join(',') || undefined,
  verified: verifiedOf(values),
  sort: values.sort === 'newest' ? undefined : values.sort,
  ...(hasPriceRange(values) && {
    currency: values.currency,
    period: values.period,
    minPriceMinor: values.minPriceMinor || undefined,
    maxPriceMinor: values.maxPriceMinor || undefined,
  }),
})

/** The filters' form. Nothing here follows it, so each control is drawn again on its own. */
export const useFilterForm = (currency: string) => useForm<FilterValues>({
  defaultValues: {
    location: '',
    q: '',
    type: null,
    features: [],
    ownerVerified: false,
    identityVerified: false,
    currency,
    period: 'day',
    minPriceMinor: 0,
    maxPriceMinor: 0,
    sort: 'newest',
  },
})
export type FilterForm = ReturnType<typeof useFilterForm>

const SETTLE_MS = 200

const browseRead = (filters: BrowseFilters) => ({ key: listingKeys.browse(filters), read: (cursor?: string) => listingService.browse(filters, cursor) })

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
  return { filtered, pages: { ...pages, items } }
}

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
