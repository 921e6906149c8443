import { useState } from 'react'
import type { Profile } from '@slr/contract'
import { Dialog, HeaderButton, Row } from '@/components/ui'
import { useFormat } from '@/hooks/useFormat'
import { useBlocking, useIsBlocked } from '@/hooks/useSafety'
import { useTexts } from '@/hooks/useTexts'
import { useUser } from '@/hooks/useUser'
import { safetyTexts } from '@/lang/safety'
import { ReportDialog } from './ReportDialog'

interface BlockRowProps {
  userId: string
  name: string
  onBlock: () => unknown
  onUnblock: () => unknown
}

const BlockRow = ({ userId, name, onBlock, onUnblock }: BlockRowProps) => {
  const t = useTexts(safetyTexts)
  return useIsBlocked(userId)
    ? <Row needsServer icon="undo" title={t('unblockPerson', { name })} onPress={onUnblock} />
    : <Row needsServer danger icon="block" title={t('blockPerson', { name })} onPress={onBlock} />
}

interface ReportAndBlockProps {
  person: Profile
  listingId?: string
  /** The link by which a private listing was opened. */
  linkToken?: string
}

/** A header button that reports a listing or a person, or blocks the person. It is absent on what is your own. */
export const ReportAndBlock = ({ person, listingId, linkToken }: ReportAndBlockProps) => {
  const t = useTexts(safetyTexts)
  const user = useUser()
  const name = useFormat().person(person)
  const { block, unblock } = useBlocking(person)
  const [showing, setShowing] = useState<'menu' | 'listing' | 'user'>()
  if (person.id === user.id || person.deleted) {
    return null
  }

  const close = () => setShowing(undefined)
  const closeAnd = (act: () => unknown) => () => {
    close()
    return act()
  }

  return (
    <>
      <HeaderButton icon="outlined-flag" label={t('menu')} onPress={() => setShowing('menu')} />
      {showing === 'menu' && (
        <Dialog title={t('menu')} onClose={close}>
          {!!listingId && <Row needsServer icon="outlined-flag" title={t('reportListing')} onPress={() => setShowing('listing')} />}
          <Row needsServer icon="person-outline" title={t('reportPerson', { name })} onPress={() => setShowing('user')} />
          <BlockRow userId={person.id} name={name} onBlock={closeAnd(block)} onUnblock={closeAnd(unblock)} />
        </Dialog>
      )}
      {showing === 'listing' && !!listingId && (
        <ReportDialog title={t('reportListing')} reported={{ target: 'listing', targetId: listingId, linkToken }} onClose={close} />
      )}
      {showing === 'user' && (
        <ReportDialog title={t('reportPerson', { name })} reported={{ target: 'user', targetId: person.id }} onClose={close} />
      )}
    </>
  )
}
