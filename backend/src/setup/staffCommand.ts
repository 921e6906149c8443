/** One command of the server tools. It runs on a connected database and returns the line to print. */
export interface StaffCommand {
  name: string
  /** The names of its arguments, with optional ones in brackets. */
  args: string[]
  summary: string
  /** False for a command that also works while the database's key is missing. */
  needsKey?: boolean
  run: (...args: string[]) => Promise<string>
}
