import { Button } from '@mui/material'
import type { GridColDef } from '@mui/x-data-grid'
import { useLocation, useNavigate } from 'react-router'
import { badgeKindSchema, caseStatusSchema, reviewApi, type Case } from '@slr/contract'
import { badgeTexts } from '@slr/lang'
import { Choice } from '@/components/Choice'
import { ListPage } from '@/components/ListPage'
import { PagedGrid } from '@/components/PagedGrid'
import { PersonLink } from '@/components/PersonLink'
import { Pill } from '@/components/Pill'
import { CaseStatusPill } from '@/components/review/CaseStatusPill'
import { useFilter } from '@/hooks/useFilter'
import { useNextCase } from '@/hooks/useNextCase'
import { useTexts, useTimes } from '@/hooks/useTexts'
import { reviewTexts } from '@/lang/review'
import { call } from '@/services/api'

const LONG_WAIT_MS = 24 * 60 * 60 * 1000

export const Queue = () => {
  const t = useTexts(reviewTexts)
  const statusName = useTexts(badgeTexts)
  const times = useTimes()
  const navigate = useNavigate()
  const { search } = useLocation()
  const next = useNextCase()
  const [kind, setKind] = useFilter('kind', badgeKindSchema.options)
  const [status = 'pending', setStatus] = useFilter('status', caseStatusSchema.options)

  const waitingTime = ({ uploadedAt }: Case) =>
    <Pill label={times.since(uploadedAt)} tone={Date.now() - Date.parse(uploadedAt) > LONG_WAIT_MS ? 'waiting' : 'neutral'} />
  const reviewer = ({ claimedBy, decidedBy }: Case) => {
    const person = claimedBy ?? decidedBy
    return person ? <PersonLink person={person} /> : ''
  }

  const columns: GridColDef<Case>[] = [
    { field: 'label', headerName: t('subject'), flex: 2, minWidth: 180 },
    status === 'pending'
      ? { field: 'waiting', headerName: t('waiting'), width: 140, renderCell: ({ row }) => waitingTime(row) }
      : { field: 'status', headerName: t('status'), width: 170, renderCell: ({ row }) => <CaseStatusPill status={row.status} /> },
    { field: 'kind', headerName: t('kind'), width: 120, valueGetter: (_, row) => t(row.kind) },
    { field: 'owner', headerName: t('account'), flex: 1, minWidth: 130, renderCell: ({ row }) => <PersonLink person={row.owner} /> },
    { field: 'pages', headerName: t('pages'), width: 80, valueGetter: (_, row) => row.pages.length },
    { field: 'uploadedAt', headerName: t('sent'), width: 190, valueGetter: (_, row) => times.at(row.uploadedAt) },
    { field: 'reviewer', headerName: t('reviewer'), flex: 1, minWidth: 120, renderCell: ({ row }) => reviewer(row) },
  ]

  return (
    <ListPage
      title={t('title')}
      action={<Button variant="contained" loading={next.busy} onClick={() => next.open()}>{t('start')}</Button>}
      filters={(
        <>
          <Choice label={t('kind')} options={badgeKindSchema.options} describe={t} value={kind} onChange={setKind} optional />
          <Choice label={t('status')} options={caseStatusSchema.options} describe={statusName} value={status} onChange={setStatus} />
        </>
      )}
    >
      <PagedGrid
        label={t('title')}
        listKey={['cases', kind, status]}
        load={(cursor) => call(reviewApi.queue, { query: { kind, status, cursor } })}
        columns={columns}
        empty={t(status === 'pending' && !kind ? 'nothingWaits' : 'empty')}
        onOpen={({ id }) => navigate({ pathname: `/queue/${id}`, search })}
      />
    </ListPage>
  )
}
