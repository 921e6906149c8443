import { useState } from 'react'
import { Alert, Button, Stack } from '@mui/material'
import type { CaseDetail } from '@slr/contract'
import { useNextCase } from '@/hooks/useNextCase'
import { useShortcuts } from '@/hooks/useShortcuts'
import { useTexts } from '@/hooks/useTexts'
import { reviewTexts } from '@/lang/review'
import { showNotice } from '@/stores/notice'
import { useSession } from '@/stores/session'
import { ApprovalDialog } from './ApprovalDialog'
import { GroundsDialog } from './GroundsDialog'
import { Key } from './Key'

interface DecisionProps {
  review: CaseDetail
  onChanged: () => void
}

/** The buttons and keys that decide a case. A decision opens the next case. */
export const Decision = ({ review, onChanged }: DecisionProps) => {
  const t = useTexts(reviewTexts)
  const myId = useSession((state) => state.session?.user.id)
  const next = useNextCase()
  // The dialog keeps the case as it was when it opened, so that a later change is refused rather than decided unseen.
  const [asking, setAsking] = useState<{ action: 'approve' | 'reject' | 'revoke', seen: CaseDetail }>()

  const own = review.ownerId === myId
  const rival = review.claimedBy?.id === myId ? undefined : review.claimedBy
  const decidable = review.status === 'pending' && !own && !rival && !next.busy
  const ask = (action: 'approve' | 'reject' | 'revoke') => () => setAsking({ action, seen: review })
  const skip = () => next.open({ skipping: review.id })
  useShortcuts({
    a: decidable ? ask('approve') : undefined,
    r: decidable ? ask('reject') : undefined,
    s: review.status === 'pending' ? skip : undefined,
  })

  const close = () => {
    setAsking(undefined)
    onChanged()
  }
  const moveOn = (outcome: 'approved' | 'rejected') => () => {
    close()
    void next.open({ done: t(outcome, { label: review.label }) })
  }
  const revoked = () => {
    close()
    showNotice(t('revoked', { label: review.label }))
  }

  return (
    <Stack spacing={1.5}>
      {own && <Alert severity="info">{t('own')}</Alert>}
      {rival && <Alert severity="warning">{t('claimed', { name: rival.displayName || rival.username || t('reviewer') })}</Alert>}
      {review.status === 'pending' && (
        <Stack direction="row" spacing={1}>
          <Button variant="contained" color="success" disabled={!decidable} onClick={ask('approve')} aria-keyshortcuts="A" sx={{ flex: 1 }}>
            {t('approve')}<Key name="A" />
          </Button>
          <Button variant="outlined" color="error" disabled={!decidable} onClick={ask('reject')} aria-keyshortcuts="R" sx={{ flex: 1 }}>
            {t('reject')}<Key name="R" />
          </Button>
          <Button disabled={next.busy} onClick={skip} aria-keyshortcuts="S">{t('skip')}<Key name="S" /></Button>
        </Stack>
      )}
      {review.status === 'verified' && (
        <Button variant="outlined" color="error" disabled={own} onClick={ask('revoke')}>
          {t('revoke')}
        </Button>
      )}
      {asking?.action === 'approve' && <ApprovalDialog review={asking.seen} onDone={moveOn('approved')} onClose={close} />}
      {asking?.action === 'reject' && <GroundsDialog action="reject" review={asking.seen} onDone={moveOn('rejected')} onClose={close} />}
      {asking?.action === 'revoke' && <GroundsDialog action="revoke" review={asking.seen} onDone={revoked} onClose={close} />}
    </Stack>
  )
}
