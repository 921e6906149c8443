import { keepFile } from '@/platform/files'
import { documentService } from '@/services/documentService'
import { useRead } from './useRead'

const EXTENSIONS: Record<string, string> = { 'application/pdf': 'pdf', 'image/png': 'png' }

const fetchFile = async (id: string) => {
  const { content, type } = await documentService.file(id)
  return keepFile({ name: `${id}.${EXTENSIONS[type] ?? 'jpg'}`, type, content })
}

/** A document's file, fetched with the person's own token. A file never changes, so it is fetched once. */
export const useDocumentFile = (id: string, enabled = true) =>
  useRead({ key: ['file', id], read: () => fetchFile(id), enabled, temporary: true, staleTime: Infinity })
