import { defineThread } from '../thread'
import type { PdfContent } from './content'

export type * from './content'

const typeset = defineThread<PdfContent, Uint8Array>(new URL('typesetter.js', import.meta.url))

/** Lays out an A4 document whose text may be in any script. */
export const renderPdf = async (content: PdfContent) => Buffer.from(await typeset(content))
