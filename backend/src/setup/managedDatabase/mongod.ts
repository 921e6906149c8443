import { spawn, type ChildProcess } from 'node:child_process'
import { once } from 'node:events'
import { mkdir, readFile, rm } from 'node:fs/promises'
import { createServer, type AddressInfo } from 'node:net'
import path from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { MongoClient, type MongoClientOptions } from 'mongodb'
import { findMongod } from './program'

export const loopback = '127.0.0.1'
export const replicaSet = 'slr'
export const databaseName = 'shared-loan-rental'

/** Polls until a condition holds. Recovery after a hard kill can take minutes on a large database. */
export const waitUntil = async (what: string, holds: () => boolean | Promise<boolean>) => {
  const deadline = Date.now() + 300_000
  while (!await holds()) {
    if (Date.now() > deadline) {
      throw new Error(`Gave up waiting for ${what}.`)
    }
    await sleep(50)
  }
}

/** The preferred port if it is free, or else one that the system picks. */
export const freePort = async (preferred = 0): Promise<number> => {
  const probe = createServer().listen(preferred, loopback)
  try {
    await once(probe, 'listening')
  } catch (error) {
    if (preferred === 0) {
      throw error
    }
    return freePort()
  }
  const { port } = probe.address() as AddressInfo
  await once(probe.close(), 'close')
  return port
}

export const hasExited = (child: ChildProcess) => child.exitCode !== null || child.signalCode !== null

/** A client that talks to one member, whatever its state. */
export const connectToMember = (port: number, options: MongoClientOptions = {}) =>
  MongoClient.connect(`mongodb://${loopback}:${port}`, { directConnection: true, minHeartbeatFrequencyMS: 50, ...options })

export const isPrimary = async (client: MongoClient) => (await client.db('admin').command({ hello: 1 })).isWritablePrimary === true

interface MongodOptions {
  dbPath: string
  port: number
  flags: string[]
}

/** Starts MongoDB on loopback, and resolves once it listens. */
export const startMongod = async ({ dbPath, port, flags }: MongodOptions) => {
  const logPath = path.join(dbPath, 'mongod.log')
  await mkdir(dbPath, { recursive: true, mode: 0o700 })
  await rm(logPath, { force: true })
  const args = [
    `--dbpath=${dbPath}`,
    `--logpath=${logPath}`,
    `--port=${port}`,
    `--bind_ip=${loopback}`,
    '--setParameter=diagnosticDataCollectionEnabled=false',
    '--setParameter=shutdownTimeoutMillisForSignaledShutdown=100',
    ...process.platform === 'win32' ? [] : ['--nounixsocket'],
    ...flags,
  ]
  // In its own process group, MongoDB outlives a Ctrl-C long enough for the server to finish its writes.
  const child = spawn(await findMongod(), args, { detached: true, stdio: 'ignore', windowsHide: true })
  await once(child, 'spawn')
  child.unref()

  await waitUntil('MongoDB to start', async () => {
    const log = await readFile(logPath, 'utf8').catch(() => '')
    if (hasExited(child)) {
      const errors = log.split('\n').filter((line) => /"s":"[EF]"/.test(line)).slice(0, 3)
      throw new Error([`MongoDB stopped while starting. Its log is ${logPath}.`, ...errors].join('\n'))
    }
    return log.includes('Waiting for connections')
  })
  return child
}
