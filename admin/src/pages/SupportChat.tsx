import ChevronLeft from '@mui/icons-material/ChevronLeft'
import { Button, Card, Stack, Typography } from '@mui/material'
import { Link, useParams } from 'react-router'
import { PersonLink } from '@/components/PersonLink'
import { Bubble } from '@/components/support/Bubble'
import { ReplyForm } from '@/components/support/ReplyForm'
import { Waiting } from '@/components/Waiting'
import { useSupportChat } from '@/hooks/useSupportChat'
import { useTexts } from '@/hooks/useTexts'
import { proTexts } from '@/lang/pro'
import { pageHeight } from '@/theme'

/** One person's support chat. They see every reply as from Support, with no reviewer's name. */
export const SupportChat = () => {
  const t = useTexts(proTexts)
  const { id = '' } = useParams()
  const { query, thread, messages } = useSupportChat(id)
  if (!thread) {
    return <Waiting query={query} />
  }

  return (
    <Stack spacing={2} sx={styles.page}>
      <Stack direction="row" sx={styles.heading}>
        <Typography variant="h1">{thread.other && <PersonLink person={thread.other} />}</Typography>
        <Button component={Link} to="/support" startIcon={<ChevronLeft />}>{t('allThreads')}</Button>
      </Stack>
      <Card role="log" aria-label={t('support')} tabIndex={0} sx={styles.messages}>
        {messages.map((message) => <Bubble key={message.id} message={message} />)}
        {query.hasNextPage && <Button onClick={() => query.fetchNextPage()} loading={query.isFetchingNextPage}>{t('earlier')}</Button>}
      </Card>
      <ReplyForm threadId={id} />
    </Stack>
  )
}

const styles = {
  page: { height: pageHeight, maxWidth: 820, mx: 'auto', p: 2.5 },
  heading: { alignItems: 'center', justifyContent: 'space-between' },
  messages: { flex: 1, display: 'flex', flexDirection: 'column-reverse', gap: 1, p: 2, overflowY: 'auto' },
}
