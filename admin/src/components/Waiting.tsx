import { Alert, Box, Button, CircularProgress } from '@mui/material'
import { failedWith } from '@slr/client/core'
import { useTexts } from '@/hooks/useTexts'
import { shellTexts } from '@/lang/shell'

interface WaitingProps {
  query: { error: Error | null, refetch: () => unknown }
}

/** Stands in for a read that has not arrived: a spinner, or its error with a way to try again. */
export const Waiting = ({ query: { error, refetch } }: WaitingProps) => {
  const t = useTexts(shellTexts)
  const isGone = failedWith(error, 'not_found')
  const retry = !isGone && <Button color="inherit" onClick={() => refetch()}>{t('retry')}</Button>
  return (
    <Box sx={{ display: 'grid', placeItems: 'center', p: 2, flex: 1, minHeight: '40dvh' }}>
      {error
        ? <Alert severity={isGone ? 'info' : 'error'} sx={{ alignItems: 'center' }} action={retry}>{error.message}</Alert>
        : <CircularProgress aria-label={t('loading')} />}
    </Box>
  )
}
