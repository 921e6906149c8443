import { Alert, Box, Button, CircularProgress } from '@mui/material'
import { useTexts } from '@/hooks/useTexts'
import { shellTexts } from '@/lang/shell'

interface WaitingProps {
  query: { error: Error | null, refetch: () => unknown }
}

/** Stands in for a read that has not arrived: a spinner, or its error with a way to try again. */
export const Waiting = ({ query: { error, refetch } }: WaitingProps) => {
  const t = useTexts(shellTexts)
  return (
    <Box sx={{ display: 'grid', placeItems: 'center', p: 4, flex: 1 }}>
      {error
        ? <Alert severity="error" sx={{ alignItems: 'center' }} action={<Button color="inherit" onClick={() => refetch()}>{t('retry')}</Button>}>{error.message}</Alert>
        : <CircularProgress aria-label={t('loading')} />}
    </Box>
  )
}
