import { once } from 'node:events'
import { MessageChannel, Worker } from 'node:worker_threads'
import type { PdfContent } from './content'

export type * from './content'

const IDLE_TIME = 10_000

interface Typesetter {
  thread: Worker
  documents: number
  idle?: NodeJS.Timeout
}

let current: Typesetter | undefined

const retire = (typesetter: Typesetter) => {
  current = current === typesetter ? undefined : current
  void typesetter.thread.terminate()
}

const start = () => {
  const resourceLimits = { maxOldGenerationSizeMb: 384, maxYoungGenerationSizeMb: 8 }
  const typesetter: Typesetter = { thread: new Worker(new URL('typesetter.js', import.meta.url), { resourceLimits }), documents: 0 }
  typesetter.thread.on('error', () => retire(typesetter)).unref()
  return typesetter
}

/** Lays out an A4 document whose text may be in any script, in a thread that ends, and gives its memory back, once it is idle. */
export const renderPdf = async (content: PdfContent) => {
  const typesetter = current ??= start()
  clearTimeout(typesetter.idle)
  typesetter.documents++
  const { port1: answers, port2: port } = new MessageChannel()
  const ended = new AbortController()
  try {
    typesetter.thread.postMessage({ content, port }, [port])
    const [answer] = await Promise.race([
      once(answers, 'message'),
      once(typesetter.thread, 'exit', ended).then(() => [{ error: new Error('The typesetter has stopped') }]),
    ])
    if (answer.error) {
      throw answer.error
    }
    return Buffer.from(answer.bytes as Uint8Array)
  } finally {
    ended.abort()
    answers.close()
    if (--typesetter.documents === 0) {
      typesetter.idle = setTimeout(retire, IDLE_TIME, typesetter).unref()
    }
  }
}
