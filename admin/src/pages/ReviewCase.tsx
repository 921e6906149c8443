import { useEffect } from 'react'
import ArrowBack from '@mui/icons-material/ArrowBack'
import { Alert, Box, IconButton, Stack, Typography } from '@mui/material'
import { useQuery } from '@tanstack/react-query'
import { Link, useLocation, useParams } from 'react-router'
import { reviewApi } from '@slr/contract'
import { CaseFacts } from '@/components/review/CaseFacts'
import { CaseStatusPill } from '@/components/review/CaseStatusPill'
import { Decision } from '@/components/review/Decision'
import { DocumentViewer } from '@/components/viewer/DocumentViewer'
import { Waiting } from '@/components/Waiting'
import { useTexts, useTimes } from '@/hooks/useTexts'
import { reviewTexts } from '@/lang/review'
import { call } from '@/services/api'
import { pageHeight } from '@/theme'

/** Opens a case, which claims it, and gives the claim up on leaving. It is never re-read behind the reviewer's back. */
const useClaimedCase = (id: string) => {
  // A release that fails costs nothing: the claim runs out by itself.
  useEffect(() => () => void call(reviewApi.release, { params: { id } }).catch(() => undefined), [id])
  return useQuery({ queryKey: ['case', id], queryFn: () => call(reviewApi.open, { params: { id } }), staleTime: Infinity })
}

/** One case: the document beside what it must match. */
export const ReviewCase = () => {
  const t = useTexts(reviewTexts)
  const times = useTimes()
  const { id = '' } = useParams()
  const { search } = useLocation()
  const query = useClaimedCase(id)
  const review = query.data

  if (!review) {
    return <Waiting query={query} />
  }
  const [first, ...others] = review.filesErased ? [] : review.pages

  return (
    <Stack key={id} direction={{ md: 'row' }} sx={{ height: { md: pageHeight } }}>
      <Box sx={styles.document}>
        {first ? <DocumentViewer files={[first, ...others]} /> : <Alert severity="info" sx={{ m: 'auto' }}>{t('erased')}</Alert>}
      </Box>
      <Stack sx={styles.side}>
        <Stack direction="row" spacing={1} sx={styles.heading}>
          <IconButton component={Link} to={{ pathname: '/queue', search }} aria-label={t('back')}><ArrowBack /></IconButton>
          <Box sx={{ flex: 1 }}>
            <Typography variant="h1">{t(review.kind)}</Typography>
            {review.status === 'pending' && (
              <Typography variant="body2" color="textSecondary">
                {t('waitingFor', { time: times.since(review.uploadedAt) })}
              </Typography>
            )}
          </Box>
          <CaseStatusPill status={review.status} />
        </Stack>
        <Box tabIndex={0} sx={styles.facts}><CaseFacts review={review} /></Box>
        <Box sx={styles.decision}><Decision review={review} onChanged={() => void query.refetch()} /></Box>
      </Stack>
    </Stack>
  )
}

const styles = {
  document: { display: 'flex', flex: 1, minWidth: 0, minHeight: 420 },
  side: { width: { md: 440 }, bgcolor: 'background.paper', borderLeft: 1, borderColor: 'divider' },
  heading: { alignItems: 'center', p: 1, pr: 2.5, borderBottom: 1, borderColor: 'divider' },
  facts: { flex: 1, overflowY: 'auto', p: 2.5 },
  decision: { p: 2, borderTop: 1, borderColor: 'divider' },
}
