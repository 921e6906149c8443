import { getDocument, GlobalWorkerOptions } from 'pdfjs-dist/legacy/build/pdf.mjs'
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url'

GlobalWorkerOptions.workerSrc = workerUrl

const LONG_SIDE = 2400
const resources = `${import.meta.env.BASE_URL}pdf`

/** Draws one page of a PDF as a picture, so that none of its scripts, forms or links can act. */
export const drawPdfPage = async (file: Blob, number: number) => {
  const loading = getDocument({
    data: await file.arrayBuffer(),
    isEvalSupported: false,
    cMapUrl: `${resources}/cmaps/`,
    standardFontDataUrl: `${resources}/standard_fonts/`,
    wasmUrl: `${resources}/wasm/`,
  })
  try {
    const pdf = await loading.promise
    const page = await pdf.getPage(number)
    const { width, height } = page.getViewport({ scale: 1 })
    const viewport = page.getViewport({ scale: LONG_SIDE / Math.max(width, height) })
    const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height })
    await page.render({ canvas, viewport }).promise
    return { picture: await createImageBitmap(canvas), pageCount: pdf.numPages }
  } finally {
    await loading.destroy()
  }
}
