import { useState } from 'react'
import { useController } from 'react-hook-form'
import { View } from 'react-native'
import { MAX_LISTING_PHOTOS, type Listing } from '@slr/contract'
import { listingTexts } from '@slr/lang'
import { AttachmentPicker } from '@/components/attachments'
import { Button, IconButton, Inline, Section, Text, Touchable } from '@/components/ui'
import type { ListingEditor } from '@/hooks/listing/useListingEditor'
import { useDraftPhoto } from '@/hooks/listing/useListingPhoto'
import { useTexts } from '@/hooks/useTexts'
import { listingEditorTexts } from '@/lang/listingEditor'
import { makeStyles, radius, space } from '@/theme'
import { ListingPhoto, Picture } from '../ListingPhoto'

interface PhotosSectionProps extends Pick<ListingEditor, 'form' | 'photos'> {
  listing?: Listing
}

const DraftPhoto = ({ photoKey, onExpired }: { photoKey: string, onExpired: (key: string) => void }) =>
  <Picture uri={useDraftPhoto(photoKey, onExpired)} style={useStyles().photo} />

export const PhotosSection = ({ form, photos: { uploads, localUris, dropExpired }, listing }: PhotosSectionProps) => {
  const t = useTexts(listingEditorTexts)
  const words = useTexts(listingTexts)
  const styles = useStyles()
  const { field: { value: keys, onChange }, fieldState } = useController({ control: form.control, name: 'photoKeys' })
  const [chosen, setChosen] = useState('')
  const position = keys.indexOf(chosen)
  const others = keys.filter((key) => key !== chosen)
  const moveTo = (index: number) => onChange([...others.slice(0, index), chosen, ...others.slice(index)])

  const pictureOf = (key: string) => {
    if (listing?.photoKeys.includes(key)) {
      return <ListingPhoto listingId={listing.id} photoKey={key} size="card" style={styles.photo} />
    }
    return localUris[key] ? <Picture uri={localUris[key]} style={styles.photo} /> : <DraftPhoto photoKey={key} onExpired={dropExpired} />
  }

  return (
    <Section
      icon="photo-library"
      title={t('photos')}
      action={<Text variant="small" color="muted">{`${keys.length} / ${MAX_LISTING_PHOTOS}`}</Text>}
    >
      {keys.length > 0 && (
        <View role="radiogroup" aria-label={t('photos')} style={styles.grid}>
          {keys.map((key, index) => (
            <Touchable
              key={key}
              role="radio"
              aria-label={words('photoOf', { position: index + 1, total: keys.length })}
              aria-checked={key === chosen}
              onPress={() => setChosen(key === chosen ? '' : key)}
              style={[styles.tile, key === chosen && styles.chosen]}
            >
              {pictureOf(key)}
              {index === 0 && (
                <Text variant="caption" color="onHeader" numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.cover}>
                  {t('cover')}
                </Text>
              )}
            </Touchable>
          ))}
        </View>
      )}
      {position >= 0 && (
        <Inline spread>
          <IconButton icon="arrow-back" label={t('moveEarlier')} disabled={position === 0} onPress={() => moveTo(position - 1)} />
          <IconButton
            icon="arrow-forward"
            label={t('moveLater')}
            disabled={position === others.length}
            onPress={() => moveTo(position + 1)}
          />
          <Button small variant="text" icon="star-outline" label={t('makeCover')} disabled={position === 0} onPress={() => moveTo(0)} />
          <IconButton icon="delete-outline" color="error" label={t('removePhoto')} onPress={() => onChange(others)} />
        </Inline>
      )}
      <AttachmentPicker imagesOnly uploads={uploads} label={t('addPhotos')} helper={t('photosHint')} error={fieldState.error?.message} />
    </Section>
  )
}

const useStyles = makeStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  tile: { width: '33.33%', padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.control },
  chosen: { borderColor: colors.primary },
  photo: { aspectRatio: 1, borderRadius: radius.card },
  cover: {
    position: 'absolute',
    left: space.xs,
    bottom: space.xs,
    maxWidth: '94%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: colors.header,
  },
}))
