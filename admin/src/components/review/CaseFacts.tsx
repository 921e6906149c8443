import type { ReactNode } from 'react'
import VerifiedUser from '@mui/icons-material/VerifiedUser'
import { Alert, AlertTitle, Stack, Typography } from '@mui/material'
import type { CaseDetail } from '@slr/contract'
import { describeGround } from '@slr/lang'
import { ListingFacts } from '@/components/ListingFacts'
import { PersonLink } from '@/components/PersonLink'
import { useLanguage, useTexts, useTimes } from '@/hooks/useTexts'
import { reviewTexts } from '@/lang/review'
import { CaseList } from './CaseList'

interface PartProps {
  title: string
  children: ReactNode
}

const Part = ({ title, children }: PartProps) => (
  <section>
    <Typography component="h2" variant="overline">{title}</Typography>
    {children}
  </section>
)

interface CaseFactsProps {
  review: CaseDetail
}

/** What the document must match, and what else a reviewer should know before deciding. */
export const CaseFacts = ({ review }: CaseFactsProps) => {
  const t = useTexts(reviewTexts)
  const language = useLanguage()
  const times = useTimes()
  const { owner, listing, decidedBy, decidedAt, reason } = review

  return (
    <Stack spacing={2.5}>
      {review.sameFile.length > 0 && (
        <Alert severity="warning" sx={{ '& .MuiAlert-message': { flex: 1 } }}>
          <AlertTitle>{t('sameFile')}</AlertTitle>
          <CaseList cases={review.sameFile} byAccount />
        </Alert>
      )}
      {review.changedSinceSent && <Alert severity="info">{t('changedSinceSent')}</Alert>}
      {review.kind === 'id' ? (
        <Part title={t('nameToMatch')}>
          <Typography sx={styles.name}>{review.label}</Typography>
        </Part>
      ) : (
        <>
          <Part title={t('verifiedName')}>
            {owner.identityVerified ? (
              <Typography sx={styles.name}>
                <VerifiedUser color="primary" />
                {owner.displayName}
              </Typography>
            ) : (
              <Typography color="textSecondary">{t('noVerifiedName', { name: owner.displayName || owner.username })}</Typography>
            )}
          </Part>
          <Part title={t('listingToMatch')}>
            {listing ? <ListingFacts listing={listing} /> : <Typography>{t('listingGone')}</Typography>}
          </Part>
        </>
      )}
      <Part title={t('account')}>
        <Typography><PersonLink person={owner} /> · {t('sent')} {times.at(review.uploadedAt)}</Typography>
      </Part>
      {decidedBy && decidedAt && (
        <Part title={t('decidedBy')}>
          <Typography><PersonLink person={decidedBy} /> · {times.at(decidedAt)}</Typography>
          {review.expiresOn && <Typography>{t('validUntil', { day: times.day(review.expiresOn) })}</Typography>}
          {reason && <Typography>{describeGround(language, reason)} {review.note}</Typography>}
        </Part>
      )}
      <Part title={t('earlier')}>
        {review.earlier.length > 0 ? <CaseList cases={review.earlier} /> : <Typography color="textSecondary">{t('noEarlier')}</Typography>}
      </Part>
    </Stack>
  )
}

const styles = {
  name: { display: 'flex', alignItems: 'center', gap: 1, fontSize: 24, fontWeight: 700, overflowWrap: 'anywhere' },
}
