import type { PdfContent } from './content'

export type * from './content'

/** Lays out an A4 document whose text may be in any script. The PDF library and its fonts load on first use. */
export const renderPdf = async (content: PdfContent) => (await import('./drawDocument')).drawDocument(content)
