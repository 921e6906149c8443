import { useMemo } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import type { BrowseFilters, BrowseQuery, ListingType, Period, SuggestionQuery } from '@slr/contract'
import { listingService } from '@/services/listingService'
import { listingKeys } from '@/stores/listings'
import { useDebounced } from '../useDebounced'
import { usePages, useRead } from '../useRead'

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
  location: values.location.trim() || undefined,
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

/** The filters, and the listings that match them once the typing has settled. */
export const useBrowse = (currency: string) => {
  const form = useForm<FilterValues>({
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
  const values = useWatch({ control: form.control, compute: (all: FilterValues) => all })
  const filters = useDebounced(useMemo(() => filtersOf(values), [values]), 200)
  const filtered = Object.values(filters).some((value) => value !== undefined)
  const read = (cursor?: string) => listingService.browse(filters, cursor)
  const pages = usePages({ key: listingKeys.browse(filters), read, temporary: filtered, keepPrevious: true })
  // A price that is edited during a scroll by price can bring its card round again.
  const items = useMemo(() => pages.items && [...new Map(pages.items.map((item) => [item.id, item])).values()], [pages.items])
  return { form, values, filtered, pages: { ...pages, items } }
}
export type Browse = ReturnType<typeof useBrowse>

/** Locations or features that public listings use and that begin as typed. */
export const useSuggestions = (field: SuggestionQuery['field'], typed: string, enabled: boolean) => {
  const q = useDebounced(typed.trim(), 200)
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
