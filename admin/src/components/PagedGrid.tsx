import { useState } from 'react'
import ChevronLeft from '@mui/icons-material/ChevronLeft'
import ChevronRight from '@mui/icons-material/ChevronRight'
import { Card, IconButton, Stack, Typography } from '@mui/material'
import { DataGrid, type GridColDef } from '@mui/x-data-grid'
import { useQuery } from '@tanstack/react-query'
import type { Page } from '@slr/contract'
import { useTexts } from '@/hooks/useTexts'
import { shellTexts } from '@/lang/shell'
import { Waiting } from './Waiting'

interface PagedGridProps<Row extends { id: string }> {
  label: string
  /** Names the list with its filters. A change goes back to the first page. */
  listKey: unknown[]
  load: (cursor: string | undefined) => Promise<Page<Row>>
  columns: GridColDef<Row>[]
  empty: string
  onOpen?: (row: Row) => void
}

const REFRESH_MS = 20_000

const Pages = <Row extends { id: string }>({ label, listKey, load, columns, empty, onOpen }: PagedGridProps<Row>) => {
  const t = useTexts(shellTexts)
  const [cursors, setCursors] = useState<string[]>([])
  const cursor = cursors.at(-1)
  const page = useQuery({ queryKey: ['read', ...listKey, cursor], queryFn: () => load(cursor), refetchInterval: REFRESH_MS })
  const next = page.data?.nextCursor

  return (
    <Card sx={styles.card}>
      {page.data
        ? (
            <DataGrid
              aria-label={label}
              rows={page.data.items}
              columns={columns}
              localeText={{ noRowsLabel: empty }}
              onRowClick={({ row }) => onOpen?.(row)}
              onCellKeyDown={({ row }, event) => event.key === 'Enter' && event.target === event.currentTarget && onOpen?.(row)}
              getRowHeight={() => 'auto'}
              hideFooter
              disableColumnMenu
              disableColumnSorting
              disableRowSelectionOnClick
              sx={{ ...styles.grid, '& .MuiDataGrid-row': { cursor: onOpen && 'pointer' } }}
            />
          )
        : <Waiting query={page} />}
      <Stack direction="row" spacing={1} sx={styles.footer}>
        <Typography variant="body2" color="textSecondary">
          {t('page', { number: cursors.length + 1 })}
        </Typography>
        <IconButton aria-label={t('previousPage')} disabled={!cursor} onClick={() => setCursors(cursors.slice(0, -1))}>
          <ChevronLeft />
        </IconButton>
        <IconButton aria-label={t('nextPage')} disabled={!next} onClick={() => next && setCursors([...cursors, next])}>
          <ChevronRight />
        </IconButton>
      </Stack>
    </Card>
  )
}

/** A grid that the server pages by cursor. */
export const PagedGrid = <Row extends { id: string }>(props: PagedGridProps<Row>) => (
  <Pages key={JSON.stringify(props.listKey)} {...props} />
)

const styles = {
  card: { flex: 1, minHeight: 360, display: 'flex', flexDirection: 'column' },
  // Rows grow to fit their words, so that no name or note is cut off.
  grid: {
    border: 0,
    '& .MuiDataGrid-cell': { display: 'flex', alignItems: 'center', minHeight: 52, py: 0.5, overflowWrap: 'anywhere' },
    '& .MuiDataGrid-columnHeaderTitle': { fontWeight: 700 },
  },
  footer: { alignItems: 'center', justifyContent: 'flex-end', px: 1, borderTop: 1, borderColor: 'divider' },
}
