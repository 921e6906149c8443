import { secondsSince } from './run'

export interface Step {
  name: string
  /** How many cores it keeps busy. */
  cores?: number
  /** Steps that must have passed first. */
  needs?: string[]
  run: () => Promise<unknown>
}

/** The steps with these names, and all that they need, in their listed order. */
export const withNeeds = (steps: Step[], names: string[]): Step[] => {
  const chosen = steps.filter(({ name }) => names.includes(name))
  const missing = chosen.flatMap(({ needs = [] }) => needs).filter((name) => !names.includes(name))
  return missing.length > 0 ? withNeeds(steps, [...names, ...missing]) : chosen
}

const summaryLine = /^\s*(Tests: .*|\d+ passed.*)$/m

/** Runs steps side by side, earliest listed first, within a number of cores. Gives the names of those that did not pass. */
export const runSteps = async (steps: Step[], cores: number) => {
  const passed = new Set<string>()
  const running = new Map<Step, Promise<void>>()
  const waiting = new Set(steps)

  const start = async (step: Step) => {
    const begun = Date.now()
    console.log(`· ${step.name}`)
    try {
      const summary = summaryLine.exec(String(await step.run()))?.[1]?.replace(/\s+/g, ' ')
      passed.add(step.name)
      console.log(`✓ ${step.name} (${secondsSince(begun)}) ${summary ?? ''}`)
    } catch (error) {
      console.log(`✗ ${step.name} (${secondsSince(begun)})\n${error instanceof Error ? error.message : error}\n`)
    }
    running.delete(step)
  }

  do {
    await (running.size > 0 && Promise.race(running.values()))
    for (const step of waiting) {
      const busy = [...running.keys()].reduce((sum, other) => sum + (other.cores ?? 1), 0)
      if (busy < cores && (step.needs ?? []).every((name) => passed.has(name))) {
        waiting.delete(step)
        running.set(step, start(step))
      }
    }
  } while (running.size > 0)

  return steps.map(({ name }) => name).filter((name) => !passed.has(name))
}
