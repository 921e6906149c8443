import { Box, ButtonBase, Skeleton, Stack, Typography } from '@mui/material'
import { useState } from 'react'
import { moderationApi, type StaffListing } from '@slr/contract'
import { useFile, useObjectUrl } from '@/hooks/useApi'
import { useTexts } from '@/hooks/useTexts'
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
    <ButtonBase aria-label={label} aria-pressed={large} onClick={() => setLarge(!large)} sx={{ gridColumn: large ? '1 / -1' : 'auto', cursor: 'zoom-in' }}>
      {url
        ? <Box component="img" src={url} alt="" sx={{ ...styles.photo, aspectRatio: large ? 'auto' : '3 / 2' }} />
        : <Skeleton variant="rounded" sx={{ ...styles.photo, height: 'auto', aspectRatio: '3 / 2' }} />}
    </ButtonBase>
  )
}

interface ListingFactsProps {
  listing: StaffListing
}

/** What a listing claims to be: its title, type, location, words and photos. */
export const ListingFacts = ({ listing }: ListingFactsProps) => {
  const t = useTexts(reviewTexts)
  return (
    <Stack spacing={1} sx={{ overflowWrap: 'anywhere' }}>
      <Typography sx={{ fontSize: 20, fontWeight: 700 }}>{listing.title}</Typography>
      <Typography>{reviewTexts.has(listing.type) && t(listing.type)} · {listing.locationText}</Typography>
      <Box sx={styles.photos}>
        {listing.photoKeys.map((key, index) => <Photo key={key} id={listing.id} photoKey={key} label={t('photo', { number: index + 1 })} />)}
      </Box>
      <Typography variant="body2" color="textSecondary" sx={{ whiteSpace: 'pre-line' }}>{listing.description}</Typography>
    </Stack>
  )
}

const styles = {
  photos: { display: 'grid', gridTemplateColumns: 'repeat(3, 1fr)', gap: 1 },
  photo: { width: 1, objectFit: 'cover', borderRadius: 1 },
}
