import { useState, type ReactElement } from 'react'
import ChevronLeft from '@mui/icons-material/ChevronLeft'
import ChevronRight from '@mui/icons-material/ChevronRight'
import RotateRight from '@mui/icons-material/RotateRight'
import ZoomIn from '@mui/icons-material/ZoomIn'
import ZoomOut from '@mui/icons-material/ZoomOut'
import { Alert, IconButton, Stack, Tab, Tabs, Typography } from '@mui/material'
import type { Attachment } from '@slr/contract'
import { Waiting } from '@/components/Waiting'
import { useSheet } from '@/hooks/useSheet'
import { useShortcuts } from '@/hooks/useShortcuts'
import { useTexts } from '@/hooks/useTexts'
import { reviewTexts } from '@/lang/review'
import { colors } from '@/theme'
import { Sheet } from './Sheet'

interface DocumentViewerProps {
  files: [Attachment, ...Attachment[]]
}

const zooms = [1, 1.5, 2, 3, 4]

/** Shows a case's files one page at a time, with zoom and rotation. */
export const DocumentViewer = ({ files }: DocumentViewerProps) => {
  const t = useTexts(reviewTexts)
  const [{ index, page }, setPlace] = useState({ index: 0, page: 1 })
  const [zoomStep, setZoomStep] = useState(0)
  const [quarterTurns, setQuarterTurns] = useState(0)
  const { file, sheet, unreadable } = useSheet(files[index] ?? files[0], page)
  const pageCount = sheet?.pageCount ?? 1

  const showFile = (chosen: number) => {
    setPlace({ index: chosen, page: 1 })
    setZoomStep(0)
    setQuarterTurns(0)
  }
  const turn = (step: 1 | -1) => {
    if (step < 0 ? page > 1 : page < pageCount) {
      return () => setPlace({ index, page: page + step })
    }
    return files[index + step] && (sheet || unreadable) ? () => showFile(index + step) : undefined
  }
  const zoomBy = (step: 1 | -1) => (zooms[zoomStep + step] ? () => setZoomStep(zoomStep + step) : undefined)
  const rotate = () => setQuarterTurns((quarterTurns + 1) % 4)
  useShortcuts({ arrowleft: turn(-1), arrowright: turn(1), '+': zoomBy(1), '=': zoomBy(1), '-': zoomBy(-1), t: rotate })

  const tool = (label: string, icon: ReactElement, action: (() => void) | undefined) =>
    <IconButton aria-label={label} title={label} disabled={!action} onClick={action}>{icon}</IconButton>

  return (
    <Stack sx={styles.viewer}>
      <Stack direction="row" sx={styles.tools}>
        <Tabs value={index} onChange={(_, chosen: number) => showFile(chosen)} variant="scrollable" sx={{ flex: 1 }}>
          {files.map(({ id }, position) => <Tab key={id} label={t('file', { number: position + 1 })} />)}
        </Tabs>
        {tool(t('previous'), <ChevronLeft />, turn(-1))}
        <Typography variant="body2" aria-live="polite">{sheet && t('pdfPage', { number: page, count: pageCount })}</Typography>
        {tool(t('next'), <ChevronRight />, turn(1))}
        {tool(t('zoomOut'), <ZoomOut />, zoomBy(-1))}
        {tool(t('zoomIn'), <ZoomIn />, zoomBy(1))}
        {tool(t('rotate'), <RotateRight />, rotate)}
      </Stack>
      {sheet && <Sheet picture={sheet.picture} label={t('sheet')} zoom={zooms[zoomStep] ?? 1} quarterTurns={quarterTurns} />}
      {unreadable && <Alert severity="error" sx={{ m: 'auto' }}>{t('unreadable')}</Alert>}
      {!sheet && !unreadable && <Waiting query={file} />}
    </Stack>
  )
}

const styles = {
  viewer: { flex: 1, bgcolor: colors.lightbox },
  tools: { alignItems: 'center', pr: 1, bgcolor: 'background.paper', borderBottom: 1, borderColor: 'divider' },
}
