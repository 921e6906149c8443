import { spawn, type ChildProcess } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { MongoNetworkError } from 'mongodb'
import { connectToMember, databaseName, freePort, hasExited, isPrimary, loopback, replicaSet, startMongod, waitUntil } from './mongod'

// Runs in a process of its own. Its input closes however its parent ends, so a killed test run leaves nothing behind.
const sweeperSource = `
  const running = new Set()
  require('node:readline').createInterface({ input: process.stdin })
    .on('line', (line) => line[0] === '+' ? running.add(line.slice(1)) : running.delete(line.slice(1)))
    .on('close', () => {
      running.forEach((pid) => { try { process.kill(Number(pid), 'SIGKILL') } catch {} })
      require('node:fs').rmSync(process.argv[1], { recursive: true, force: true, maxRetries: 10 })
    })`

const openMember = async (dbPath: string, tellSweeper: (line: string) => void) => {
  const port = await freePort()
  let child: ChildProcess
  const start = async () => {
    const started = await startMongod({ dbPath, port, flags: ['--replSet', replicaSet, '--oplogSize', '1024', '--quiet'] })
    tellSweeper(`+${started.pid}`)
    child = started.once('exit', () => tellSweeper(`-${started.pid}`))
  }
  const kill = async () => {
    child.kill('SIGKILL')
    await waitUntil('MongoDB to stop', () => hasExited(child))
  }
  const leads = async () => {
    if (hasExited(child)) {
      return false
    }
    try {
      const client = await connectToMember(port)
      return await isPrimary(client).finally(() => client.close())
    } catch (error) {
      // A member hangs up on everyone as it gives way to another.
      if (error instanceof MongoNetworkError) {
        return false
      }
      throw error
    }
  }
  await start()
  return { port, start, kill, freeze: () => child.kill('SIGSTOP'), thaw: () => child.kill('SIGCONT'), isPrimary: leads }
}

/**
 * An empty replica set in a temporary folder, for tests and benchmarks.
 * Each member can be killed and started again, or frozen and thawed.
 */
export const openThrowawayDatabase = async ({ members: count = 1 } = {}) => {
  const dir = await mkdtemp(path.join(tmpdir(), 'slr-database-'))
  const sweeper = spawn(process.execPath, ['-e', sweeperSource, dir], {
    detached: true,
    stdio: ['pipe', 'ignore', 'ignore'],
    windowsHide: true,
  })
  const tellSweeper = (line: string) => sweeper.stdin.writable && sweeper.stdin.write(`${line}\n`)
  const stop = async () => {
    sweeper.stdin.end()
    if (!hasExited(sweeper)) {
      await once(sweeper, 'exit')
    }
  }

  try {
    const first = await openMember(path.join(dir, '0'), tellSweeper)
    const members = [first]
    while (members.length < count) {
      members.push(await openMember(path.join(dir, String(members.length)), tellSweeper))
    }
    const hosts = members.map(({ port }) => `${loopback}:${port}`)
    const settings = { electionTimeoutMillis: 3000, heartbeatIntervalMillis: 500 }
    const config = { _id: replicaSet, members: hosts.map((host, _id) => ({ _id, host })), settings }
    const client = await connectToMember(first.port)
    await client.db('admin').command({ replSetInitiate: config }).finally(() => client.close())
    await waitUntil('MongoDB to take writes', async () => (await Promise.all(members.map((member) => member.isPrimary()))).includes(true))
    return { uri: `mongodb://${hosts.join(',')}/${databaseName}?replicaSet=${replicaSet}`, members, stop }
  } catch (error) {
    await stop()
    throw error
  }
}
