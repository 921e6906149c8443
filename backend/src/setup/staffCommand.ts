/** One command of the server tools. It runs on a connected database and returns the line to print. */
export interface StaffCommand {
  name: string
  /** The names of its arguments, with optional ones in brackets. */
  args: string[]
  summary: string
  run: (...args: string[]) => Promise<string>
}
