import { constants, setPriority } from 'node:os'
import { parentPort, type MessagePort } from 'node:worker_threads'
import type { PdfContent } from './content'
import { drawDocument } from './drawDocument'

// Only on Linux is a priority one thread's own.
if (process.platform === 'linux') {
  setPriority(constants.priority.PRIORITY_LOW)
}

parentPort?.on('message', ({ content, port }: { content: PdfContent, port: MessagePort }) => {
  drawDocument(content).then((bytes) => port.postMessage({ bytes }), (error: unknown) => port.postMessage({ error }))
})
