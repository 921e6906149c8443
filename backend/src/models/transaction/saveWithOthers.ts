import { inTransaction } from './Snapshot'
import { sendWrites, type Write } from './writes'

/** While this many commits are under way, new writes gather for the next. */
const UNDER_WAY = 2
const MOST_TOGETHER = 32
/** So that a slow commit holds up no other for longer. */
const LONGEST_WAIT = 20

interface Waiting {
  writes: Write[]
  settle: (saved: boolean | Promise<boolean>) => void
}

class Objection extends Error {}

const waiting: Waiting[] = []
let underWay = 0
let impatience: NodeJS.Timeout | undefined

// A commit that fails may still have been saved, so only an objection before it lets the writes be sent again.
const commit = (writes: Write[]) => inTransaction((snapshot) => sendWrites(snapshot, writes).catch(() => Promise.reject(new Objection())))
  .then(() => true, (error: unknown) => (error instanceof Objection ? false : Promise.reject(error)))

const start = () => {
  clearTimeout(impatience)
  const group = waiting.splice(0)
  if (group.length > 0) {
    underWay++
    const saved = commit(group.flatMap(({ writes }) => writes)).finally(() => {
      underWay--
      setImmediate(startIfFree)
    })
    group.forEach(({ settle }) => settle(saved))
  }
}

const startIfFree = () => underWay < UNDER_WAY && start()

/** Saves finished work in one commit with whatever else is ready. Gives false, having saved nothing, if any of it is refused. */
export const saveWithOthers = (writes: Write[]) => new Promise<boolean>((settle) => {
  waiting.push({ writes, settle })
  if (waiting.length === MOST_TOGETHER) {
    start()
  } else if (waiting.length === 1) {
    setImmediate(startIfFree)
    impatience = setTimeout(start, LONGEST_WAIT)
  }
})
