import { randomBytes, randomUUID } from 'node:crypto'
import { createReadStream, existsSync } from 'node:fs'
import { chmod, mkdir, readFile, realpath, rename, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { text } from 'node:stream/consumers'
import { MongoServerError, type MongoClient } from 'mongodb'
import { lock } from 'proper-lockfile'
import { z } from 'zod'
import { connectToMember, databaseName, freePort, isPrimary, loopback, replicaSet, startMongod, waitUntil } from './mongod'

const username = 'app'
// Only `__system` may rewrite the replica set's address.
const roles = ['root', '__system']
const holderPrefix = 'holder-'

const accessSchema = z.object({ port: z.int(), password: z.string() })
type Access = z.infer<typeof accessSchema>

const accessPath = (dir: string) => path.join(dir, 'database.json')
const dbPathIn = (dir: string) => path.join(dir, 'database')

const saveAccess = async (dir: string, access: Access) => {
  await writeFile(`${accessPath(dir)}.new`, JSON.stringify(access), { mode: 0o600, flush: true })
  await rename(`${accessPath(dir)}.new`, accessPath(dir))
}

const loadAccess = async (dir: string): Promise<Access> => {
  if (existsSync(accessPath(dir))) {
    return accessSchema.parse(JSON.parse(await readFile(accessPath(dir), 'utf8')))
  }
  if (existsSync(dbPathIn(dir))) {
    throw new Error(
      `${accessPath(dir)} is missing. It holds the database's password: put it back, or restore a backup into a new DATA_DIR.`,
    )
  }
  return { port: 0, password: randomBytes(24).toString('hex') }
}

/** Takes turns with other processes that open or close the same folder. */
const exclusively = async <T>(dir: string, work: () => Promise<T>) => {
  const release = await lock(accessPath(dir), { realpath: false, retries: { retries: 3000, factor: 1, minTimeout: 100 } })
  try {
    return await work()
  } finally {
    await release()
  }
}

/** MongoDB writes its process id in this file, and empties it when it has shut down. */
const seemsRunning = async (dir: string) => {
  const pid = Number(await readFile(path.join(dbPathIn(dir), 'mongod.lock'), 'utf8').catch(() => ''))
  try {
    return pid > 0 && process.kill(pid, 0)
  } catch {
    return false
  }
}

/** A killed process keeps its id until it is reaped, or lends it to another, and anything may have taken its port. */
const answers = (port: number) =>
  connectToMember(port, { serverSelectionTimeoutMS: 10_000 }).then(
    (client) => client.close().then(() => true),
    () => false,
  )

/** Whether this folder's MongoDB is up. The log tells it from the original of a folder that was copied while running. */
const isServing = async (dir: string, { port }: Access) => {
  if (!await seemsRunning(dir) || await freePort(port) === port) {
    return false
  }
  const logStart = await text(createReadStream(path.join(dbPathIn(dir), 'mongod.log'), { end: 65_536 })).catch(() => '')
  return logStart.includes(`"dbPath":${JSON.stringify(dbPathIn(dir))}`) && answers(port)
}

const launch = async (dir: string, { port, password }: Access) => {
  const keyFile = path.join(dir, 'database.key')
  await writeFile(keyFile, password)
  await chmod(keyFile, 0o600)
  await startMongod({ dbPath: dbPathIn(dir), port, flags: ['--replSet', replicaSet, '--keyFile', keyFile, '--oplogSize', '1024'] })
}

const signIn = ({ port, password }: Access, appName?: string) =>
  connectToMember(port, { auth: { username, password }, appName, serverSelectionTimeoutMS: 10_000 })

const shutDown = async (dir: string, client: MongoClient) => {
  // The connection drops in place of an answer.
  await client.db('admin').command({ shutdown: 1, force: true, timeoutSecs: 0 }).catch(() => undefined)
  await waitUntil('MongoDB to stop', async () => !await seemsRunning(dir))
}

const unless = (codeName: string) => (error: unknown) => {
  if (!(error instanceof MongoServerError && error.codeName === codeName)) {
    throw error
  }
}

/** Until it has a user, MongoDB lets loopback create one. */
const createOwner = async (access: Access) => {
  const client = await connectToMember(access.port)
  await client.db('admin').command({ createUser: username, pwd: access.password, roles }).finally(() => client.close())
  return signIn(access)
}

/** A replica set remembers its address. MongoDB's way to change it is to run alone for a moment and rewrite it. */
const settleOnPort = async (dir: string, access: Access) => {
  await startMongod({ dbPath: dbPathIn(dir), port: access.port, flags: ['--auth'] })
  const client = await signIn(access).catch(unless('AuthenticationFailed')) ?? await createOwner(access)
  try {
    await client.db('local').collection('system.replset').updateOne({}, { $set: { 'members.0.host': `${loopback}:${access.port}` } })
  } finally {
    await shutDown(dir, client)
    await client.close()
  }
}

const ensureServing = async (dir: string) => {
  const saved = await loadAccess(dir)
  if (await isServing(dir, saved)) {
    return saved
  }
  const access = { ...saved, port: await freePort(saved.port) }
  if (access.port !== saved.port) {
    await saveAccess(dir, { ...saved, port: 0 })
    await settleOnPort(dir, access)
    await saveAccess(dir, access)
  }
  await launch(dir, access)
  return access
}

const hasOtherHolders = (client: MongoClient, appName: string) =>
  client
    .db('admin')
    .aggregate([
      { $currentOp: { allUsers: true, idleConnections: true } },
      { $match: { appName: { $regex: `^${holderPrefix}`, $ne: appName } } },
    ])
    .toArray()
    .then((connections) => connections.length > 0)

/**
 * Opens the one-node replica set kept in a folder, behind a generated password.
 * Any number of processes can hold it: the first starts MongoDB and the last to `stop` shuts it down.
 */
export const openManagedDatabase = async (dataDir: string) => {
  await mkdir(dataDir, { recursive: true, mode: 0o700 })
  const dir = await realpath(dataDir)
  const appName = holderPrefix + randomUUID()

  const { access, client } = await exclusively(dir, async () => {
    const access = await ensureServing(dir)
    const client = await signIn(access, appName)
    await client.db('admin').command({ replSetInitiate: { _id: replicaSet, members: [{ _id: 0, host: `${loopback}:${access.port}` }] } })
      .catch(unless('AlreadyInitialized'))
    await waitUntil('MongoDB to take writes', () => isPrimary(client))
    return { access, client }
  })

  let revival: Promise<void> | undefined
  const revive = () => {
    revival ??= exclusively(dir, async () => {
      if (await freePort(access.port) === access.port) {
        await launch(dir, access)
      }
    }).catch((error: Error) => console.error(error.message)).finally(() => {
      revival = undefined
    })
  }
  client.on('serverHeartbeatFailed', revive)

  const stop = async () => {
    client.off('serverHeartbeatFailed', revive)
    await revival
    await exclusively(dir, async () => {
      const isLast = !await hasOtherHolders(client, appName).catch(() => true)
      if (isLast) {
        await shutDown(dir, client)
      }
      await client.close()
    })
  }

  return {
    uri: `mongodb://${username}:${access.password}@${loopback}:${access.port}/${databaseName}?authSource=admin&replicaSet=${replicaSet}`,
    stop,
  }
}
