export interface PdfColumn {
  title: string
  /** Its share of the page's width, against the other columns'. */
  weight: number
  align?: 'right'
}

export type PdfBlock =
  | { type: 'heading', text: string }
  | { type: 'paragraph', text: string }
  | { type: 'facts', rows: [label: string, value: string][] }
  | { type: 'table', columns: PdfColumn[], rows: string[][] }

export interface PdfContent {
  title: string
  subtitle?: string
  /** Stands at the foot of every page, beside the page number. */
  footer: string
  language: string
  blocks: PdfBlock[]
}
