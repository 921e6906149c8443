import { TextField } from '@mui/material'
import type { GridColDef } from '@mui/x-data-grid'
import { useNavigate, useSearchParams } from 'react-router'
import { moderationApi, type StaffUser } from '@slr/contract'
import { ListPage } from '@/components/ListPage'
import { Standing } from '@/components/moderation/Standing'
import { PagedGrid } from '@/components/PagedGrid'
import { PersonLink } from '@/components/PersonLink'
import { useTexts } from '@/hooks/useTexts'
import { moderationTexts } from '@/lang/moderation'
import { shellTexts } from '@/lang/shell'
import { call } from '@/services/api'

export const People = () => {
  const t = useTexts(moderationTexts)
  const title = useTexts(shellTexts)('people')
  const navigate = useNavigate()
  const [params, setParams] = useSearchParams()
  const q = params.get('q') ?? ''

  const columns: GridColDef<StaffUser>[] = [
    { field: 'username', headerName: t('person'), flex: 1, minWidth: 140, renderCell: ({ row }) => <PersonLink person={row} /> },
    { field: 'displayName', headerName: t('name'), flex: 1, minWidth: 140 },
    { field: 'email', headerName: t('email'), flex: 1.5, minWidth: 180 },
    { field: 'plan', headerName: t('plan'), width: 90, valueGetter: (_, row) => t(row.plan) },
    { field: 'badges', headerName: t('badges'), width: 300, renderCell: ({ row }) => <Standing user={row} /> },
  ]

  return (
    <ListPage
      title={title}
      filters={(
        <TextField
          label={t('search')}
          type="search"
          defaultValue={q}
          onChange={(event) => setParams({ q: event.target.value.trim() }, { replace: true })}
          autoFocus
        />
      )}
    >
      <PagedGrid
        label={title}
        listKey={['people', q]}
        load={async (cursor) => (q ? call(moderationApi.users, { query: { q, cursor } }) : { items: [], nextCursor: null })}
        columns={columns}
        empty={t(q ? 'nobody' : 'searchHelp')}
        onOpen={({ id }) => navigate(`/people/${id}`)}
      />
    </ListPage>
  )
}
