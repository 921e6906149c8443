import { Alert, Box, Button, Card, Stack, Typography } from '@mui/material'
import { Link, useParams } from 'react-router'
import { moderationApi } from '@slr/contract'
import { badgeTexts } from '@slr/lang'
import { MeasureButton } from '@/components/moderation/MeasureButton'
import { Standing } from '@/components/moderation/Standing'
import { Pill } from '@/components/Pill'
import { CaseList } from '@/components/review/CaseList'
import { Waiting } from '@/components/Waiting'
import { useRead } from '@/hooks/useApi'
import { useTexts, useTimes } from '@/hooks/useTexts'
import { moderationTexts } from '@/lang/moderation'

/** One account: its plan, badges, cases and listings, and the measures that staff can take. */
export const Person = () => {
  const t = useTexts(moderationTexts)
  const badgeName = useTexts(badgeTexts)
  const times = useTimes()
  const { id = '' } = useParams()
  const query = useRead(moderationApi.user, { params: { id } })
  const user = query.data

  if (!user) {
    return <Waiting query={query} />
  }
  const name = user.displayName || user.username || user.email || user.id
  const facts = [[t('email'), user.email], [t('plan'), t(user.plan)], [t('joined'), times.at(user.createdAt)]]

  return (
    <Stack spacing={2} sx={styles.page}>
      <Card sx={styles.card}>
        <Box sx={styles.row}>
          <Box sx={styles.words}>
            <Typography variant="h1">{name}</Typography>
            {user.username && <Typography color="textSecondary">@{user.username}</Typography>}
          </Box>
          <Button component={Link} to={`/audit?userId=${id}`}>{t('seeAudit')}</Button>
          {!user.reviewer && <MeasureButton measure={user.suspendedAt ? 'reinstate' : 'suspend'} id={id} label={name} />}
        </Box>
        <Box><Standing user={user} /></Box>
        <Box component="dl" sx={{ ...styles.row, m: 0, columnGap: 6 }}>
          {facts.map(([label, value]) => (
            <div key={label}>
              <Typography component="dt" variant="overline">{label}</Typography>
              <Typography component="dd">{value}</Typography>
            </div>
          ))}
        </Box>
        {user.openReports > 0 && <Alert severity="warning">{t('openReports', { count: user.openReports })}</Alert>}
      </Card>
      <Card sx={styles.card}>
        <Typography variant="h2">{t('cases')}</Typography>
        {user.cases.length > 0 ? <CaseList cases={user.cases} /> : <Typography color="textSecondary">{t('noCases')}</Typography>}
      </Card>
      <Card sx={styles.card}>
        <Typography variant="h2">{t('listings')}</Typography>
        {user.listings.length === 0 && <Typography color="textSecondary">{t('noListings')}</Typography>}
        {user.listings.map((listing) => (
          <Box key={listing.id} sx={styles.row}>
            <Box sx={styles.words}>
              <Typography>{listing.title}</Typography>
              <Typography variant="body2" color="textSecondary">{listing.locationText}</Typography>
            </Box>
            {listing.ownerVerified && <Pill label={badgeName('ownerVerified')} tone="good" />}
            {listing.takenDown && <Pill label={t('taken_down')} tone="bad" />}
            {listing.held && <Pill label={t('held')} tone="waiting" />}
            {listing.held && <MeasureButton measure="restore" id={listing.id} label={listing.title} />}
            <MeasureButton measure={listing.takenDown ? 'restore' : 'takeDown'} id={listing.id} label={listing.title} />
          </Box>
        ))}
      </Card>
    </Stack>
  )
}

const styles = {
  page: { maxWidth: 880, mx: 'auto', p: 2.5, overflowWrap: 'anywhere' },
  card: { p: 2.5, display: 'grid', gap: 1.5 },
  row: { display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 1.5 },
  words: { flex: '1 1 240px' },
}
