import { documentApi, type DocumentKind } from '@slr/contract'
import type { LocalFile } from '@/platform/fileTypes'
import { download, upload, type Transfer } from './call'

export const documentService = {
  upload: (file: LocalFile, body: { kind: DocumentKind, refId?: string }, transfer?: Transfer) =>
    upload(documentApi.upload, { body }, file, transfer),
  file: (id: string) => download(documentApi.file, { params: { id } }),
}
