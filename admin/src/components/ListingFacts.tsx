import { Box, ButtonBase, Skeleton, Stack, Typography } from '@mui/material'
import { useState } from 'react'
import { moderationApi, type ListingCopy } from '@slr/contract'
import { listingTexts } from '@slr/lang'
import { formatMoney } from '@slr/rules'
import { useFile, useObjectUrl } from '@/hooks/useApi'
import { useLanguage, useTexts } from '@/hooks/useTexts'
import { reviewTexts } from '@/lang/review'

interface PhotoProps {
  id: string
  photoKey: string
  label: string
}

const Photo = ({ id, photoKey, label }: PhotoProps) => {
  const [large, setLarge] = useState(false)
  const url = useObjectUrl(useFile(moderationApi.photo, { params: { id, key: photoKey } }).data)
  return (
    <ButtonBase
      aria-label={label}
      aria-pressed={large}
      onClick={() => setLarge(!large)}
      sx={{ gridColumn: large ? '1 / -1' : 'auto', cursor: 'zoom-in' }}
    >
      {url ? (
        <Box component="img" src={url} alt="" sx={{ ...styles.photo, aspectRatio: large ? 'auto' : '3 / 2' }} />
      ) : (
        <Skeleton variant="rounded" sx={{ ...styles.photo, height: 'auto', aspectRatio: '3 / 2' }} />
      )}
    </ButtonBase>
  )
}

interface ListingFactsProps {
  listing: ListingCopy
}

/** What a listing claims to be: its title, type, location, price, words and photos. */
export const ListingFacts = ({ listing }: ListingFactsProps) => {
  const t = useTexts(reviewTexts)
  const language = useLanguage()
  const word = (key: string) => (listingTexts.has(key) ? listingTexts(language, key) : key)
  const money = (minor: number) => formatMoney(minor, listing.currency, language)
  return (
    <Stack spacing={1} sx={{ overflowWrap: 'anywhere' }}>
      <Typography sx={{ fontSize: 20, fontWeight: 700 }}>{listing.title}</Typography>
      <Typography>{word(listing.type)} · {listing.locationText}</Typography>
      <Typography>
        {money(listing.priceMinor)} {word(`per_${listing.period}`)}
        {listing.depositMinor > 0 && ` · ${word('deposit')} ${money(listing.depositMinor)}`}
      </Typography>
      <Box sx={styles.photos}>
        {listing.photoKeys.map((key, index) => (
          <Photo key={key} id={listing.id} photoKey={key} label={t('photo', { number: index + 1 })} />
        ))}
      </Box>
      <Typography variant="body2" color="textSecondary" sx={{ whiteSpace: 'pre-line' }}>
        {[listing.description, listing.houseRules].filter(Boolean).join('\n\n')}
      </Typography>
      {listing.features.length > 0 && <Typography variant="body2" color="textSecondary">{listing.features.join(' · ')}</Typography>}
    </Stack>
  )
}

const styles = {
  photos: { display: 'grid', gridTemplateColumns: 'repeat(3, 1fr)', gap: 1 },
  photo: { width: 1, objectFit: 'cover', borderRadius: 1 },
}
