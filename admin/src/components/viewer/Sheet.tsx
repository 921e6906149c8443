import { useEffect, useLayoutEffect, useRef, type KeyboardEvent, type PointerEvent } from 'react'
import { Box } from '@mui/material'

interface SheetProps {
  picture: ImageBitmap
  label: string
  /** 1 fits the whole page. */
  zoom: number
  quarterTurns: number
}

/** A page on the light table: turned, zoomed about its middle, and moved by dragging or, while it has the focus, by the arrow keys. */
export const Sheet = ({ picture, label, zoom, quarterTurns }: SheetProps) => {
  const table = useRef<HTMLDivElement>(null)
  const canvas = useRef<HTMLCanvasElement>(null)
  const [width, height] = quarterTurns % 2 ? [picture.height, picture.width] : [picture.width, picture.height]

  useEffect(() => {
    const context = canvas.current?.getContext('2d')
    context?.reset()
    context?.translate(width / 2, height / 2)
    context?.rotate((quarterTurns * Math.PI) / 2)
    context?.drawImage(picture, -picture.width / 2, -picture.height / 2)
  }, [picture, quarterTurns, width, height])

  useLayoutEffect(() => {
    const view = table.current
    view?.scrollTo((view.scrollWidth - view.clientWidth) / 2, (view.scrollHeight - view.clientHeight) / 2)
    if (zoom > 1) {
      view?.focus({ preventScroll: true })
    }
  }, [zoom])

  const drag = ({ buttons, pointerType, movementX, movementY }: PointerEvent) => {
    if (buttons === 1 && pointerType === 'mouse') {
      table.current?.scrollBy(-movementX, -movementY)
    }
  }

  const keepArrows = (event: KeyboardEvent) => zoom > 1 && event.key.startsWith('Arrow') && event.stopPropagation()

  return (
    <Box ref={table} tabIndex={0} onKeyDown={keepArrows} sx={{ ...styles.table, cursor: zoom > 1 ? 'grab' : 'auto' }}>
      <canvas
        ref={canvas}
        role="img"
        aria-label={label}
        width={width}
        height={height}
        onPointerMove={drag}
        style={{ margin: 'auto', flexShrink: 0, width: `calc(min(94cqw, 94cqh * ${width / height}) * ${zoom})` }}
      />
    </Box>
  )
}

const styles = {
  table: { flex: 1, display: 'flex', overflow: 'auto', containerType: 'size' },
}
