import { useState } from 'react'
import type { GridColDef } from '@mui/x-data-grid'
import { moderationApi, reportStatusSchema, reportTargetSchema, type Report } from '@slr/contract'
import { reportReasonTexts } from '@slr/lang'
import { Choice } from '@/components/Choice'
import { ListPage } from '@/components/ListPage'
import { ReportDialog } from '@/components/moderation/ReportDialog'
import { PagedGrid } from '@/components/PagedGrid'
import { PersonLink } from '@/components/PersonLink'
import { useFilter } from '@/hooks/useFilter'
import { useTexts, useTimes } from '@/hooks/useTexts'
import { moderationTexts } from '@/lang/moderation'
import { shellTexts } from '@/lang/shell'
import { call } from '@/services/api'

export const Reports = () => {
  const t = useTexts(moderationTexts)
  const title = useTexts(shellTexts)('reports')
  const reasonName = useTexts(reportReasonTexts)
  const times = useTimes()
  const [target, setTarget] = useFilter('target', reportTargetSchema.options)
  const [status = 'open', setStatus] = useFilter('status', reportStatusSchema.options)
  const [opened, setOpened] = useState<Report>()

  const columns: GridColDef<Report>[] = [
    {
      field: 'target',
      headerName: t('about'),
      flex: 2,
      minWidth: 150,
      valueGetter: (_, row) => (row.copy?.listing ?? row.listing)?.title ?? t(row.target),
    },
    { field: 'person', headerName: t('person'), width: 140, renderCell: ({ row }) => <PersonLink person={row.person} /> },
    {
      field: 'reason',
      headerName: t('reason'),
      width: 180,
      valueGetter: (_, row) => (row.heldWords ? t('wordList') : reasonName(row.reason)),
    },
    { field: 'note', headerName: t('details'), flex: 2, minWidth: 150, valueGetter: (_, row) => row.heldWords?.join(', ') ?? row.note },
    {
      field: 'reporter',
      headerName: t('reporter'),
      width: 140,
      renderCell: ({ row }) => row.reporter && <PersonLink person={row.reporter} />,
    },
    { field: 'createdAt', headerName: t('received'), width: 190, valueGetter: (_, row) => times.at(row.createdAt) },
  ]

  return (
    <ListPage
      title={title}
      filters={(
        <>
          <Choice label={t('about')} options={reportTargetSchema.options} describe={t} value={target} onChange={setTarget} optional />
          <Choice label={t('status')} options={reportStatusSchema.options} describe={t} value={status} onChange={setStatus} />
        </>
      )}
    >
      <PagedGrid
        label={title}
        listKey={['reports', target, status]}
        load={(cursor) => call(moderationApi.reports, { query: { target, status, cursor } })}
        columns={columns}
        empty={t('noReports')}
        onOpen={setOpened}
      />
      {opened && <ReportDialog report={opened} onClose={() => setOpened(undefined)} />}
    </ListPage>
  )
}
