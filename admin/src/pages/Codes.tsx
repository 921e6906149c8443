import { useState } from 'react'
import { Button } from '@mui/material'
import type { GridColDef } from '@mui/x-data-grid'
import { proApi, type UpgradeCode } from '@slr/contract'
import { ListPage } from '@/components/ListPage'
import { PagedGrid } from '@/components/PagedGrid'
import { PersonLink } from '@/components/PersonLink'
import { Pill } from '@/components/Pill'
import { MakeCodeDialog, WithdrawCodeDialog } from '@/components/pro/CodeDialogs'
import { useTexts, useTimes } from '@/hooks/useTexts'
import { proTexts } from '@/lang/pro'
import { call } from '@/services/api'
import { showNotice } from '@/stores/notice'

const statusTones = { unused: 'active', used: 'good', withdrawn: 'neutral' } as const

export const Codes = () => {
  const t = useTexts(proTexts)
  const times = useTimes()
  const [making, setMaking] = useState(false)
  const [withdrawing, setWithdrawing] = useState<UpgradeCode>()

  const actions = (row: UpgradeCode) => row.status === 'unused' && (
    <>
      <Button onClick={() => navigator.clipboard.writeText(row.code).then(() => showNotice(t('copied')))}>{t('copy')}</Button>
      <Button color="error" onClick={() => setWithdrawing(row)}>{t('withdraw')}</Button>
    </>
  )

  const columns: GridColDef<UpgradeCode>[] = [
    { field: 'code', headerName: t('code'), width: 200, renderCell: ({ row }) => <code>{row.code}</code> },
    { field: 'note', headerName: t('note'), flex: 1, minWidth: 150 },
    {
      field: 'status',
      headerName: t('status'),
      width: 130,
      renderCell: ({ row }) => <Pill label={t(row.status)} tone={statusTones[row.status]} />,
    },
    { field: 'usedBy', headerName: t('usedBy'), width: 170, renderCell: ({ row }) => row.usedBy && <PersonLink person={row.usedBy} /> },
    { field: 'createdAt', headerName: t('made'), width: 190, valueGetter: (_, row) => times.at(row.createdAt) },
    { field: 'actions', headerName: t('actions'), width: 200, renderCell: ({ row }) => actions(row) },
  ]

  return (
    <ListPage
      title={t('codes')}
      action={(
        <Button variant="contained" onClick={() => setMaking(true)}>
          {t('makeCode')}
        </Button>
      )}
    >
      <PagedGrid
        label={t('codes')}
        listKey={['codes']}
        load={(cursor) => call(proApi.codes, { query: { cursor } })}
        columns={columns}
        empty={t('noCodes')}
      />
      {making && <MakeCodeDialog onClose={() => setMaking(false)} />}
      {withdrawing && <WithdrawCodeDialog code={withdrawing} onClose={() => setWithdrawing(undefined)} />}
    </ListPage>
  )
}
