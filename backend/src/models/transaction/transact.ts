import { commitAlone, commitTogether, type Job } from './commit'
import type { Tx } from './Tx'

/** While this many transactions are under way, new work gathers for the next. One fills while another waits for the disk. */
const UNDER_WAY = 2
const MOST_TOGETHER = 32
/** So that a slow transaction holds up no other for longer. */
const LONGEST_WAIT = 20

const waiting: Job[] = []
let underWay = 0
let impatience: NodeJS.Timeout | undefined

const start = () => {
  clearTimeout(impatience)
  impatience = undefined
  const jobs = waiting.splice(0)
  const [first] = jobs
  if (first) {
    underWay++
    void (jobs.length === 1 ? commitAlone(first) : commitTogether(jobs)).then(() => {
      underWay--
      setImmediate(startIfFree)
    })
  }
}

const startIfFree = () => underWay < UNDER_WAY && start()

/**
 * Runs `work` in a transaction, and again from the start if it collides with another, so it must have no effect outside `tx`.
 * Work that arrives together shares one commit.
 */
export const transact = <Result>(work: (tx: Tx) => Promise<Result> | Result) => new Promise<Result>((resolve, reject) => {
  waiting.push({ work, resolve: resolve as Job['resolve'], reject })
  if (waiting.length === MOST_TOGETHER) {
    start()
  } else if (waiting.length === 1) {
    setImmediate(startIfFree)
    impatience = setTimeout(start, LONGEST_WAIT)
  }
})
