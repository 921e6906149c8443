import { useState } from 'react'
import { Button, TextField } from '@mui/material'
import type { GridColDef } from '@mui/x-data-grid'
import { proApi, type Profile } from '@slr/contract'
import { ListPage } from '@/components/ListPage'
import { PagedGrid } from '@/components/PagedGrid'
import { PersonLink } from '@/components/PersonLink'
import { EndProDialog, GrantProDialog } from '@/components/pro/PlanDialogs'
import { useTexts } from '@/hooks/useTexts'
import { proTexts } from '@/lang/pro'
import { call } from '@/services/api'

export const ProMembers = () => {
  const t = useTexts(proTexts)
  const [q, setQ] = useState('')
  const [granting, setGranting] = useState(false)
  const [ending, setEnding] = useState<Profile>()

  const columns: GridColDef<Profile>[] = [
    { field: 'username', headerName: t('person'), flex: 1, minWidth: 140, renderCell: ({ row }) => <PersonLink person={row} /> },
    { field: 'displayName', headerName: t('name'), flex: 1, minWidth: 140 },
    {
      field: 'actions',
      headerName: t('actions'),
      width: 160,
      renderCell: ({ row }) => (
        <Button color="error" onClick={() => setEnding(row)}>
          {t('end')}
        </Button>
      ),
    },
  ]

  return (
    <ListPage
      title={t('members')}
      action={<Button variant="contained" onClick={() => setGranting(true)}>{t('grant')}</Button>}
      filters={<TextField label={t('username')} type="search" value={q} onChange={(event) => setQ(event.target.value)} />}
    >
      <PagedGrid
        label={t('members')}
        listKey={['pro', q]}
        load={(cursor) => call(proApi.members, { query: { q, cursor } })}
        columns={columns}
        empty={t('noMembers')}
      />
      {granting && <GrantProDialog onClose={() => setGranting(false)} />}
      {ending && <EndProDialog person={ending} onClose={() => setEnding(undefined)} />}
    </ListPage>
  )
}
