import { List, ListItem, ListItemButton, ListItemText } from '@mui/material'
import { Link } from 'react-router'
import type { Case } from '@slr/contract'
import { describeGround } from '@slr/lang'
import { useLanguage, useTexts, useTimes } from '@/hooks/useTexts'
import { reviewTexts } from '@/lang/review'
import { CaseStatusPill } from './CaseStatusPill'

interface CaseListProps {
  cases: Case[]
  /** Names each case by its account, where they come from several. */
  byAccount?: boolean
}

/** Other cases, each with how it ended and why. */
export const CaseList = ({ cases, byAccount }: CaseListProps) => {
  const t = useTexts(reviewTexts)
  const language = useLanguage()
  const times = useTimes()
  const summary = ({ kind, decidedAt, uploadedAt, reason, note }: Case) =>
    [t(kind), times.at(decidedAt ?? uploadedAt), reason && describeGround(language, reason), note].filter(Boolean).join(' · ')

  return (
    <List dense disablePadding>
      {cases.map((review) => (
        <ListItem key={review.id} disablePadding>
          <ListItemButton component={Link} to={`/queue/${review.id}`} disableGutters sx={{ gap: 1.5 }}>
            <ListItemText primary={byAccount ? `@${review.owner.username} · ${review.label}` : review.label} secondary={summary(review)} />
            <CaseStatusPill status={review.status} />
          </ListItemButton>
        </ListItem>
      ))}
    </List>
  )
}
