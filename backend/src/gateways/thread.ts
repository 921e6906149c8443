import { once } from 'node:events'
import { MessageChannel, parentPort, Worker, type MessagePort } from 'node:worker_threads'

const IDLE_TIME = 10_000

interface Running {
  thread: Worker
  tasks: number
  idle?: NodeJS.Timeout
}

/** Does heavy work in a thread that starts at `entry`, and that ends, and gives its memory back, once it is idle. */
export const defineThread = <Input, Output>(entry: URL) => {
  let current: Running | undefined

  const retire = (running: Running) => {
    current = current === running ? undefined : current
    void running.thread.terminate()
  }

  const start = () => {
    const resourceLimits = { maxOldGenerationSizeMb: 384, maxYoungGenerationSizeMb: 8 }
    const running: Running = { thread: new Worker(entry, { resourceLimits }), tasks: 0 }
    running.thread.on('error', () => retire(running)).unref()
    return running
  }

  return async (input: Input): Promise<Output> => {
    const running = current ??= start()
    clearTimeout(running.idle)
    running.tasks++
    const { port1: answers, port2: port } = new MessageChannel()
    const ended = new AbortController()
    try {
      running.thread.postMessage({ input, port }, [port])
      const [answer] = await Promise.race([
        once(answers, 'message'),
        once(running.thread, 'exit', ended).then(() => [{ error: new Error('The thread has stopped') }]),
      ])
      if (answer.error) {
        throw answer.error
      }
      return answer.output
    } finally {
      ended.abort()
      answers.close()
      if (--running.tasks === 0) {
        running.idle = setTimeout(retire, IDLE_TIME, running).unref()
      }
    }
  }
}

/** The thread's side. */
export const serveThread = <Input>(work: (input: Input) => unknown) =>
  parentPort?.on('message', async ({ input, port }: { input: Input, port: MessagePort }) => {
    try {
      port.postMessage({ output: await work(input) })
    } catch (error) {
      port.postMessage({ error })
    }
  })
