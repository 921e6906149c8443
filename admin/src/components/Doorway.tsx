import type { FormEvent, ReactNode } from 'react'
import { Alert, Box, Card, Stack, Typography } from '@mui/material'
import { productTexts } from '@slr/lang'
import { useTexts } from '@/hooks/useTexts'

interface DoorwayProps {
  title: string
  help: string
  error?: Error | null
  onSubmit: () => void
  children: ReactNode
}

/** The small centred form shown to someone who is not inside yet. */
export const Doorway = ({ title, help, error, onSubmit, children }: DoorwayProps) => {
  const t = useTexts(productTexts)
  const submit = (event: FormEvent) => {
    event.preventDefault()
    onSubmit()
  }

  return (
    <Box component="main" sx={{ display: 'grid', placeItems: 'center', minHeight: '100dvh', p: 2 }}>
      <Card sx={{ width: 1, maxWidth: 420, p: 4 }}>
        <Stack component="form" spacing={2.5} onSubmit={submit}>
          <div>
            <Typography variant="overline">{t('appName')}</Typography>
            <Typography variant="h1">{title}</Typography>
          </div>
          <Typography color="textSecondary">{help}</Typography>
          {error && <Alert severity="error">{error.message}</Alert>}
          {children}
        </Stack>
      </Card>
    </Box>
  )
}
