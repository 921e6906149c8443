import { buffer } from 'node:stream/consumers'
import { setImmediate as yieldToOtherDocuments } from 'node:timers/promises'
import PDFDocument from 'pdfkit'
import type { PdfBlock, PdfColumn, PdfContent } from './content'
import { drawLine, wrapText, type TextStyle } from './text'

const MARGIN = 50
const FOOTER_HEIGHT = 24
const LINE_SPACING = 1.45
const CELL_GAP = 10
const RULE_COLOR = '#d9d8d9'

const styles = {
  title: { size: 20, color: '#0D63C9', bold: true },
  heading: { size: 12, color: '#333333', bold: true },
  body: { size: 10, color: '#333333' },
  label: { size: 10, color: '#5F6368' },
  cell: { size: 9, color: '#333333' },
  columnTitle: { size: 8, color: '#5F6368', bold: true },
  footer: { size: 7, color: '#5F6368' },
} satisfies Record<string, TextStyle>

interface Cell extends Omit<PdfColumn, 'title'> {
  text: string
  style: TextStyle
}

/** Writes rows of cells down the pages. */
class Sheet {
  private y = MARGIN
  private readonly doc: PDFKit.PDFDocument
  private readonly width: number

  constructor(doc: PDFKit.PDFDocument) {
    this.doc = doc
    this.width = doc.page.width - 2 * MARGIN
  }

  /** Starts a new page unless this much fits, and says whether it did. */
  private makeRoom(height: number) {
    if (this.y + height <= this.doc.page.height - MARGIN - FOOTER_HEIGHT) {
      return false
    }
    this.doc.addPage()
    this.y = MARGIN
    return true
  }

  private layOut(cells: Cell[]) {
    const unit = (this.width - CELL_GAP * (cells.length - 1)) / cells.reduce((total, { weight }) => total + weight, 0)
    let left = MARGIN
    const columns = cells.map(({ text, style, weight, align }) => {
      const x = align ? left + unit * weight : left
      left += unit * weight + CELL_GAP
      return { x, style, align, lines: wrapText(this.doc, text, style, unit * weight) }
    })
    const lineHeight = Math.max(...cells.map(({ style }) => style.size)) * LINE_SPACING
    return { columns, lineHeight, lineCount: Math.max(...columns.map(({ lines }) => lines.length)) }
  }

  private row(cells: Cell[], onNewPage?: () => void) {
    const { columns, lineHeight, lineCount } = this.layOut(cells)
    if (this.makeRoom(lineHeight * Math.min(lineCount, 4))) {
      onNewPage?.()
    }
    for (let n = 0; n < lineCount; n += 1) {
      this.makeRoom(lineHeight)
      this.y += lineHeight
      columns.forEach(({ lines, style, x, align }) => drawLine(this.doc, lines[n] ?? '', style, x, this.y, align))
    }
  }

  private rule() {
    this.y += 6
    this.doc.moveTo(MARGIN, this.y).lineTo(MARGIN + this.width, this.y).lineWidth(0.5).stroke(RULE_COLOR)
  }

  text(text: string, style: TextStyle) {
    this.row([{ text, style, weight: 1 }])
    this.y += 6
  }

  private async table(columns: PdfColumn[], rows: string[][]) {
    const drawTitles = () => {
      this.row(columns.map((column) => ({ ...column, text: column.title, style: styles.columnTitle })))
      this.rule()
    }
    drawTitles()
    for (const texts of rows) {
      this.row(columns.map((column, n) => ({ ...column, text: texts[n] ?? '', style: styles.cell })), drawTitles)
      this.rule()
      await yieldToOtherDocuments()
    }
  }

  async block(block: PdfBlock) {
    switch (block.type) {
      case 'heading':
        this.y += 12
        this.makeRoom(80)
        return this.text(block.text, styles.heading)
      case 'paragraph':
        return this.text(block.text, styles.body)
      case 'facts':
        block.rows.forEach(([label, value]) =>
          this.row([
            { text: label, style: styles.label, weight: 1 },
            { text: value, style: styles.body, weight: 2 },
          ]))
        this.y += 6
        return
      case 'table':
        return this.table(block.columns, block.rows)
    }
  }

  footers(text: string) {
    const { doc } = this
    const { count } = doc.bufferedPageRange()
    const lines = wrapText(doc, text, styles.footer, this.width - 60)
    for (let page = 0; page < count; page += 1) {
      doc.switchToPage(page)
      const y = doc.page.height - MARGIN
      lines.forEach((line, n) => drawLine(doc, line, styles.footer, MARGIN, y + n * styles.footer.size * LINE_SPACING))
      drawLine(doc, `${page + 1} / ${count}`, styles.footer, MARGIN + this.width, y, 'right')
    }
  }
}

export const drawDocument = async ({ title, subtitle, footer, language, blocks }: PdfContent) => {
  const doc = new PDFDocument({ size: 'A4', margin: 0, bufferPages: true, lang: language, displayTitle: true, info: { Title: title } })
  const sheet = new Sheet(doc)
  sheet.text(title, styles.title)
  if (subtitle) {
    sheet.text(subtitle, styles.label)
  }
  for (const block of blocks) {
    await sheet.block(block)
  }
  sheet.footers(footer)
  doc.end()
  return buffer(doc)
}
