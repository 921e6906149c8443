import { Chip, Link } from '@mui/material'
import type { GridColDef } from '@mui/x-data-grid'
import { Link as RouterLink, useSearchParams } from 'react-router'
import { auditActionSchema, auditApi, type AuditEntry } from '@slr/contract'
import { badgeTexts, describeGround } from '@slr/lang'
import { Choice } from '@/components/Choice'
import { ListPage } from '@/components/ListPage'
import { PagedGrid } from '@/components/PagedGrid'
import { PersonLink } from '@/components/PersonLink'
import { useFilter } from '@/hooks/useFilter'
import { useLanguage, useTexts, useTimes } from '@/hooks/useTexts'
import { auditTexts } from '@/lang/audit'
import { shellTexts } from '@/lang/shell'
import { call } from '@/services/api'

interface SubjectProps {
  entry: AuditEntry
}

/** The badge, listing or kind of document that an entry is about. A badge leads to its case. */
const Subject = ({ entry: { subject, refId, person } }: SubjectProps) => {
  const t = useTexts(auditTexts)
  const badgeName = useTexts(badgeTexts)
  if (!subject) {
    return refId === person.id ? t('account') : refId
  }
  const { kind, title } = subject
  if (kind !== 'identityVerified' && kind !== 'ownerVerified') {
    return title ?? t(kind)
  }
  const words = [badgeName(kind), title].filter(Boolean).join(' · ')
  return person.deleted ? words : <Link component={RouterLink} to={`/queue/${refId}`}>{words}</Link>
}

export const Audit = () => {
  const t = useTexts(auditTexts)
  const title = useTexts(shellTexts)('audit')
  const language = useLanguage()
  const times = useTimes()
  const [params, setParams] = useSearchParams()
  const [action, setAction] = useFilter('action', auditActionSchema.options)
  const userId = params.get('userId') ?? undefined
  const showEveryone = () => setParams(action ? { action } : {})

  const details = ({ reason, note }: AuditEntry) => [reason && describeGround(language, reason), note].filter(Boolean).join(' ')
  const columns: GridColDef<AuditEntry>[] = [
    { field: 'at', headerName: t('when'), width: 190, valueGetter: (_, row) => times.at(row.at) },
    { field: 'action', headerName: t('action'), width: 170, valueGetter: (_, row) => t(row.action) },
    { field: 'actor', headerName: t('actor'), width: 140, renderCell: ({ row }) => <PersonLink person={row.actor} /> },
    { field: 'person', headerName: t('person'), width: 140, renderCell: ({ row }) => <PersonLink person={row.person} /> },
    { field: 'subject', headerName: t('subject'), flex: 1, minWidth: 160, renderCell: ({ row }) => <Subject entry={row} /> },
    { field: 'details', headerName: t('details'), flex: 1, minWidth: 160, valueGetter: (_, row) => details(row) },
  ]

  return (
    <ListPage
      title={title}
      action={userId && <Chip label={t('oneAccount')} onClick={showEveryone} onDelete={showEveryone} />}
      filters={<Choice label={t('action')} options={auditActionSchema.options} describe={t} value={action} onChange={setAction} optional />}
    >
      <PagedGrid
        label={title}
        listKey={['audit', action, userId]}
        load={(cursor) => call(auditApi.list, { query: { action, userId, cursor } })}
        columns={columns}
        empty={t('empty')}
      />
    </ListPage>
  )
}
