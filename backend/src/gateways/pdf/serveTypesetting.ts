import { parentPort, type MessagePort } from 'node:worker_threads'
import type { PdfContent } from './content'
import { drawDocument } from './drawDocument'

parentPort?.on('message', ({ content, port }: { content: PdfContent, port: MessagePort }) => {
  drawDocument(content).then((bytes) => port.postMessage({ bytes }), (error: unknown) => port.postMessage({ error }))
})
