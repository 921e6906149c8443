import { useRef, useState } from 'react'
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native'
import { listingTexts } from '@slr/lang'
import { HeaderButton, Text } from '@/components/ui'
import type { PhotoReference } from '@/hooks/listing/useListingPhoto'
import { useTexts } from '@/hooks/useTexts'
import { listingDetailTexts } from '@/lang/listingDetail'
import { makeStyles, radius, space } from '@/theme'
import { FullSheet } from '../FullSheet'
import { lazyPart } from '../lazyPart'
import { ListingPhoto } from '../ListingPhoto'
import type { SwiperProps } from './Swiper'

const Swiper = lazyPart(() => import('./Swiper'), ({ turn, renderSlide }: SwiperProps) => renderSlide(turn.index))

interface GalleryProps {
  title: string
  photos: Omit<PhotoReference, 'size'>[]
}

interface SlidesProps extends Pick<GalleryProps, 'photos'> {
  first?: number
  /** Absent in the full-screen view, which shows each photo whole. */
  onOpen?: (index: number) => void
  style: StyleProp<ViewStyle>
}

const Slides = ({ photos, first = 0, onOpen, style }: SlidesProps) => {
  const t = useTexts(listingDetailTexts)
  const words = useTexts(listingTexts)
  const styles = useStyles()
  const swiped = useRef(false)
  const [turn, setTurn] = useState({ index: first })
  const [shown, setShown] = useState(first)
  const total = photos.length

  const settle = (index: number) => {
    // A drag against the end settles at once, ahead of its click.
    setTimeout(() => void (swiped.current = false))
    setShown(index)
  }

  const turnTo = (index: number) => {
    setTurn({ index })
    settle(index)
  }

  const slide = (index: number) => {
    const item = photos[index]
    const place = { position: index + 1, total }
    const photo = item && <ListingPhoto {...item} size="detail" whole={!onOpen} style={styles.fill} />
    if (!onOpen) {
      return <View accessible role="img" aria-label={words('photoOf', place)} style={styles.fill}>{photo}</View>
    }
    // A browser counts the end of a drag as a click.
    return (
      <Pressable
        role="button"
        aria-label={t('enlarge', place)}
        tabIndex={index === shown ? 0 : -1}
        onPointerDown={() => void (swiped.current = false)}
        onPress={() => !swiped.current && onOpen(index)}
        style={styles.fill}
      >
        {photo}
      </Pressable>
    )
  }

  return (
    <View style={style}>
      {total > 1
        ? <Swiper count={total} turn={turn} renderSlide={slide} onSwipeStart={() => void (swiped.current = true)} onSettle={settle} />
        : slide(0)}
      {total > 1 && (
        <View style={styles.pager}>
          <HeaderButton repeats icon="chevron-left" label={t('previousPhoto')} disabled={shown === 0} onPress={() => turnTo(shown - 1)} />
          <Text variant="label" color="onHeader" aria-live="polite">{`${shown + 1} / ${total}`}</Text>
          <HeaderButton
            repeats
            icon="chevron-right"
            label={t('nextPhoto')}
            disabled={shown === total - 1}
            onPress={() => turnTo(shown + 1)}
          />
        </View>
      )}
    </View>
  )
}

/** A listing's photos to swipe through. A tap shows them over the whole screen. */
export const Gallery = ({ title, photos }: GalleryProps) => {
  const styles = useStyles()
  const [opened, setOpened] = useState<number>()
  return (
    <>
      <Slides key={photos.map(({ photoKey }) => photoKey).join()} photos={photos} onOpen={setOpened} style={styles.inline} />
      {opened !== undefined && (
        <FullSheet dark title={title} onClose={() => setOpened(undefined)}>
          <Slides photos={photos} first={opened} style={styles.fill} />
        </FullSheet>
      )}
    </>
  )
}

const useStyles = makeStyles((colors) => ({
  inline: { aspectRatio: 3 / 2, borderRadius: radius.card, overflow: 'hidden' },
  fill: { flex: 1, width: '100%' },
  pager: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
}))
