import type { ReactNode } from 'react'
import { Box, Stack, Typography } from '@mui/material'
import { useTexts } from '@/hooks/useTexts'
import { shellTexts } from '@/lang/shell'
import { pageHeight } from '@/theme'

interface ListPageProps {
  title: string
  /** The page's main button. */
  action?: ReactNode
  /** What stands in the rail on the left. */
  filters?: ReactNode
  children: ReactNode
}

/** A titled page with a rail of filters beside its grid. */
export const ListPage = ({ title, action, filters, children }: ListPageProps) => {
  const t = useTexts(shellTexts)
  return (
    <Stack direction={{ md: 'row' }} sx={{ height: { md: pageHeight } }}>
      {filters && <Stack component="aside" aria-label={t('filters')} spacing={2} sx={styles.rail}>{filters}</Stack>}
      <Stack spacing={2} sx={styles.content}>
        <Box sx={styles.heading}>
          <Typography variant="h1">{title}</Typography>
          {action}
        </Box>
        {children}
      </Stack>
    </Stack>
  )
}

const styles = {
  rail: {
    width: { md: 260 },
    flexShrink: 0,
    p: 2.5,
    bgcolor: 'background.paper',
    borderRight: 1,
    borderColor: 'divider',
    overflowY: 'auto',
    '& [role=radiogroup]': { flexDirection: { xs: 'row', md: 'column' } },
  },
  content: { flex: 1, minWidth: 0, p: 2.5 },
  heading: { display: 'flex', alignItems: 'center', justifyContent: 'space-between', gap: 2, minHeight: 44 },
}
