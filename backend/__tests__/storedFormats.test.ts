import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { gunzipSync } from 'node:zlib'
import { Listing } from '@/models/Listing'
import { database, lastingCollections } from '@/setup/backup/collections'
import { restore } from '@/setup/backup/restore'
import { readEverything } from './support/readEverything'
import { useServer } from './support/server'

const folder = path.join(__dirname, 'fixtures')
const releases = readdirSync(folder).flatMap((name) => /^(.+)\.backup\.gz$/.exec(name)?.[1] ?? [])

/** MongoDB expires records by the real date, which is no longer the fixture's. */
const stopExpiry = async () => {
  for (const name of await lastingCollections()) {
    const collection = database().collection(name)
    const expiring = (await collection.indexes()).filter((index) => 'expireAfterSeconds' in index)
    await Promise.all(expiring.map((index) => collection.dropIndex(index.name)))
  }
}

/** What can be done next, and the wording of an agreement that nobody has signed, are each release's own. */
const storedPart = (answer) => {
  if (typeof answer !== 'object') {
    return answer
  }
  const { actions: _actions, text, ...stored } = answer
  return answer.signatures?.length > 0 ? { ...stored, text } : stored
}

describe.each(releases)('the database of release %s', (release) => {
  const server = useServer()

  it('opens whole: every record reads as it did, and every file has the same bytes', async () => {
    const recorded = gunzipSync(readFileSync(path.join(folder, `${release}.answers.gz`))).toString()
    // A tag now matches whole, so the search that found Wi-Fi by its first letter names it.
    const { at, answers } = JSON.parse(recorded.replaceAll('features=w"', 'features=wifi"'))
    await server.travelTo(at)
    await stopExpiry()
    expect(await restore(path.join(folder, `${release}.backup.gz`), { replace: true })).toMatchObject({ sameKey: true })
    // Later releases may add fields.
    expect(await readEverything(server.url)).toMatchObject(
      Object.fromEntries(Object.entries(answers).map(([path, answer]) => [path, storedPart(answer)])),
    )

    const listed = await Listing.distinct('_id', { 'search.terms': { $exists: true } })
    expect(listed.length).toBeGreaterThan(0)
    expect((await server.visitor.get('/listings?limit=100')).body.items.map(({ id }) => id).sort()).toEqual(listed.sort())
  }, 180_000)
})
