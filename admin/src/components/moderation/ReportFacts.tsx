import { Alert, Typography } from '@mui/material'
import { listingCopySchema, type ListingCopy, type Report } from '@slr/contract'
import { ListingFacts } from '@/components/ListingFacts'
import { PersonLink } from '@/components/PersonLink'
import { useTexts, useTimes } from '@/hooks/useTexts'
import { moderationTexts } from '@/lang/moderation'

interface ReportFactsProps {
  report: Report
}

const wordsOf = (listing: ListingCopy) => JSON.stringify(listingCopySchema.parse(listing))

/** Who reported what, as it was then, and as it is now where that differs. */
export const ReportFacts = ({ report: { person, reporter, heldWords, note, copy, listing, createdAt } }: ReportFactsProps) => {
  const t = useTexts(moderationTexts)
  const times = useTimes()
  const reported = copy?.listing ?? listing
  return (
    <>
      <Typography>
        {t('person')} <PersonLink person={person} /> · {reporter && <>{t('reporter')} <PersonLink person={reporter} /> · </>}{times.at(createdAt)}
      </Typography>
      {!!copy?.displayName && <Typography>{t('nameThen', { name: copy.displayName })}</Typography>}
      {heldWords && <Alert severity="warning">{t('heldFor', { words: heldWords.join(', ') })}</Alert>}
      {note && <Alert icon={false} severity="warning" sx={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}>{note}</Alert>}
      {reported && <ListingFacts listing={reported} />}
      {reported && !listing && <Alert severity="info">{t('deletedSince')}</Alert>}
      {reported && listing && wordsOf(reported) !== wordsOf(listing) && (
        <>
          <Alert severity="info">{t('editedSince')}</Alert>
          <ListingFacts listing={listing} />
        </>
      )}
    </>
  )
}
