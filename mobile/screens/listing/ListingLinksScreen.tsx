import { useState } from 'react'
import type { Invite, Listing } from '@slr/contract'
import { INVITE_DAYS } from '@slr/rules'
import { ShareLinkPanel } from '@/components/listing/ShareLinkPanel'
import { WithheldNotice } from '@/components/listing/StatusPills'
import { Button, Dialog, EmptyState, IconButton, Initials, Notice, Pending, Row, Screen, Section, Text } from '@/components/ui'
import { useInvites, useListingLinks } from '@/hooks/listing/useLinks'
import { useListing } from '@/hooks/listing/useListing'
import { useFormat } from '@/hooks/useFormat'
import { useTexts } from '@/hooks/useTexts'
import { useUser } from '@/hooks/useUser'
import { commonTexts } from '@/lang/common'
import { linkTexts } from '@/lang/links'
import { ownListingTexts } from '@/lang/ownListings'
import type { ScreenProps } from '@/navigation/types'

const Links = ({ listing, url, invites }: { listing: Listing, url: string, invites: ReturnType<typeof useInvites> }) => {
  const t = useTexts(linkTexts)
  const own = useTexts(ownListingTexts)
  const { person, dayOf } = useFormat()
  const { invite, replace, withdraw } = useListingLinks(listing, invites)
  const [shown, setShown] = useState<Invite>()

  return (
    <Screen title={own('linkAndInvites')} onRefresh={invites.refetch}>
      {listing.status === 'paused' && <Notice tone="waiting" title={own('now_paused')} message={own('pausedHint')} />}
      <Section icon="link" title={t('listingLink')}>
        <Text variant="small" color="muted">{t(`${listing.visibility}Hint`)}</Text>
        <ShareLinkPanel url={url} message={listing.title} />
        <Button small needsServer variant="text" icon="autorenew" label={t('replace')} onPress={replace} />
      </Section>

      <Section icon="person-add" title={t('invites')}>
        <Text variant="small" color="muted">{t('invitesHint', { days: INVITE_DAYS })}</Text>
        {invites.data?.items.map((item) => (
          <Row
            key={item.id}
            left={<Initials person={item.claimer} />}
            title={item.claimer ? person(item.claimer) : t('waiting')}
            detail={item.claimer ? t('claimed') : t('expires', { day: dayOf(item.expiresAt) })}
            right={(
              <>
                {!item.claimer && <IconButton icon="share" label={t('showInvite')} onPress={() => setShown(item)} />}
                <IconButton needsServer icon="close" color="muted" label={t('withdrawLabel')} onPress={() => withdraw(item.token)} />
              </>
            )}
          />
        ))}
        <Button
          small
          needsServer
          variant="secondary"
          icon="add"
          label={t('newInvite')}
          busy={invite.busy}
          onPress={async () => setShown(await invite.run())}
        />
      </Section>

      {shown && (
        <Dialog title={t('invite')} onClose={() => setShown(undefined)}>
          <ShareLinkPanel url={shown.url} message={listing.title} />
        </Dialog>
      )}
    </Screen>
  )
}

const ListingLinksScreen = ({ route: { params: { id } } }: ScreenProps<'ListingLinks'>) => {
  const common = useTexts(commonTexts)
  const title = useTexts(ownListingTexts)('linkAndInvites')
  const user = useUser()
  const query = useListing(id)
  const invites = useInvites(id)
  const { data: listing } = query

  if (listing && listing.ownerId !== user.id) {
    return (
      <Screen title={title}><EmptyState tone="neutral" icon="search-off" title={common('gone')} message={common('goneHint')} /></Screen>
    )
  }
  if (listing?.withheld) {
    return <Screen title={title}><WithheldNotice withheld={listing.withheld} /></Screen>
  }
  return listing?.url
    ? <Links listing={listing} url={listing.url} invites={invites} />
    : <Screen title={title}><Pending query={query} /></Screen>
}

export default ListingLinksScreen
