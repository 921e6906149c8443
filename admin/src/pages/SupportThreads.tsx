import type { GridColDef } from '@mui/x-data-grid'
import { useNavigate } from 'react-router'
import { chatApi, type SupportThread } from '@slr/contract'
import { ListPage } from '@/components/ListPage'
import { PagedGrid } from '@/components/PagedGrid'
import { Pill } from '@/components/Pill'
import { useTexts, useTimes } from '@/hooks/useTexts'
import { proTexts } from '@/lang/pro'
import { call } from '@/services/api'

export const SupportThreads = () => {
  const t = useTexts(proTexts)
  const times = useTimes()
  const navigate = useNavigate()

  const status = ({ unread }: SupportThread) =>
    unread > 0 ? <Pill label={t('unread', { count: unread })} tone="waiting" /> : <Pill label={t('read')} tone="neutral" />

  const columns: GridColDef<SupportThread>[] = [
    { field: 'user', headerName: t('person'), flex: 1, minWidth: 140, valueGetter: (_, row) => `@${row.user.username}` },
    { field: 'name', headerName: t('name'), flex: 1, minWidth: 140, valueGetter: (_, row) => row.user.displayName },
    { field: 'unread', headerName: t('status'), width: 150, renderCell: ({ row }) => status(row) },
    { field: 'lastMessageAt', headerName: t('lastMessage'), width: 200, valueGetter: (_, row) => times.at(row.lastMessageAt) },
  ]

  return (
    <ListPage title={t('support')}>
      <PagedGrid
        label={t('support')}
        listKey={['support']}
        load={(cursor) => call(chatApi.supportThreads, { query: { cursor } })}
        columns={columns}
        empty={t('noThreads')}
        onOpen={({ id }) => navigate(`/support/${id}`)}
      />
    </ListPage>
  )
}
