import { skipToken, useQuery } from '@tanstack/react-query'
import { documentApi, type Attachment } from '@slr/contract'
import { useFile } from './useApi'

const draw = async (file: Blob, page: number) => {
  if (file.type === 'application/pdf') {
    const { drawPdfPage } = await import('@/services/pdf')
    return drawPdfPage(file, page)
  }
  return { picture: await createImageBitmap(file), pageCount: 1 }
}

/** One page of a document as a picture, whether the file is an image or a PDF. */
export const useSheet = ({ id }: Attachment, page: number) => {
  const file = useFile(documentApi.file, { params: { id } })
  const blob = file.data
  const sheet = useQuery({ queryKey: ['sheet', id, page], queryFn: blob ? () => draw(blob, page) : skipToken, staleTime: Infinity })
  return { file, sheet: sheet.data, unreadable: sheet.isError }
}
