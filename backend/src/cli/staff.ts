import { Refusal } from '@slr/contract'
import type { StaffCommand } from '@/setup/staffCommand'
import { staffCommands } from '@/setup/staffCommands'
import { withDatabase } from './withDatabase'

const synopsis = ({ name, args }: StaffCommand) => [name, ...args].join(' ')

const usage = () => {
  const width = Math.max(...staffCommands.map((command) => synopsis(command).length))
  const rows = staffCommands.map((command) => `  ${synopsis(command).padEnd(width)}  ${command.summary}`)
  return ['Staff commands. They take the server\'s settings, and work whether or not it is running.', '', ...rows].join('\n')
}

/** Runs one of the server tools. */
export const staff = async ([name, ...args]: string[]) => {
  if (!name || name === 'help' || [name, ...args].includes('--help')) {
    return console.log(usage())
  }
  const command = staffCommands.find((candidate) => candidate.name === name)
  if (!command) {
    throw new Error(`Unknown staff command "${name}".\n\n${usage()}`)
  }
  if (args.length > command.args.length || args.length < command.args.filter((arg) => !arg.startsWith('[')).length) {
    throw new Error(`Usage: staff ${synopsis(command)}`)
  }
  console.log(await withDatabase(() => command.run(...args), command).catch((error: unknown) => {
    throw error instanceof Refusal ? new Error(error.describe('en').message) : error
  }))
}
