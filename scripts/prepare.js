// npm runs this after every install in a clone, and also when it fetches the project as a git dependency.
// Only the second has to build, and only then was npm started somewhere else.
import { execSync } from 'node:child_process'
import { realpathSync } from 'node:fs'
import path from 'node:path'
import { inProject } from './lib/project.js'

const startedIn = realpathSync(process.env.INIT_CWD ?? inProject()) + path.sep

if (!startedIn.startsWith(inProject())) {
  execSync('npm run --silent build', { stdio: 'inherit' })
}
