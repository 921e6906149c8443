import { readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { gunzipSync, gzipSync } from 'node:zlib'
import { expect } from '@playwright/test'
import { MongoClient } from 'mongodb'
import { createClient } from '@slr/client'
import { documentApi, loanApi, userApi } from '@slr/contract'
import { startStack } from '@slr/testkit'
import { photo } from '../support/checks'
import { requestAndRepay } from '../support/loanLife'
import { test } from '../support/scratch'

const SECRET_KEY = 'a key that only this test ever uses'

const contentsOf = async ({ database }) => {
  const client = await MongoClient.connect(database.uri)
  const collections = (await client.db().collections()).filter(({ collectionName }) => !/^(leases|locks|rate)/i.test(collectionName))
  const entries = await Promise.all(
    collections.map(async (collection) => [collection.collectionName, await collection.find().sort({ _id: 1 }).toArray()]),
  )
  await client.close()
  return Object.fromEntries(entries.filter(([, documents]) => documents.length > 0))
}

test('a backup made under load restores to one instant, files included', async ({ folder, using }) => {
  const [source, target] = await Promise.all([1, 2].map(() => using(startStack({ SECRET_KEY }))))
  const [ana, ben] = await Promise.all([source.signUp('ana', { displayName: 'Añá \u2028 安娜' }), source.signUp('ben')])
  const { id } = await requestAndRepay(ana, ben)
  const passport = await ana.api(documentApi.upload, { body: { kind: 'id' }, file: (await photo()).buffer })

  let busy = true
  const load = Promise.all([1, 2].map(async () => {
    while (busy) {
      await requestAndRepay(ana, ben)
    }
  }))
  const underLoad = path.join(folder, 'under-load.gz')
  expect(await source.staff('backup', underLoad)).toContain('SECRET_KEY')
  busy = false
  await load

  await test.step('each loan agrees with its history', async () => {
    expect(await target.staff('restore', underLoad)).not.toContain('another key')
    const { deals, events } = await contentsOf(target)
    const restored = createClient(target.url, ana.accessToken)
    for (const { _id } of deals) {
      const { state, payments } = await restored(loanApi.get, { params: { id: _id } })
      const moves
        = ['pending', 'approved', 'funds_sent'].indexOf(state) + 1
          || 4 + payments.length + payments.filter(({ status }) => status === 'confirmed').length
      expect(events.filter(({ refId }) => refId === _id)).toHaveLength(moves)
    }
    expect(events.every(({ refId }) => deals.some(({ _id }) => _id === refId))).toBe(true)
    expect(await restored(loanApi.get, { params: { id } })).toEqual(await ana.api(loanApi.get, { params: { id } }))
    expect(await restored(documentApi.file, { params: passport })).toEqual(await ana.api(documentApi.file, { params: passport }))
  })

  await test.step('nothing is overwritten by mistake', async () => {
    const cutOff = path.join(folder, 'cut-off.gz')
    await writeFile(cutOff, (await readFile(underLoad)).subarray(0, -4))
    const shortened = path.join(folder, 'shortened.gz')
    await writeFile(shortened, gzipSync(gunzipSync(await readFile(underLoad)).toString().split('\n').slice(0, -3).join('\n')))
    await expect(target.staff('restore', shortened, '--replace')).rejects.toThrow('Nothing was changed')
    await expect(source.staff('backup', underLoad)).rejects.toThrow('exists already')
    await expect(target.staff('restore', underLoad)).rejects.toThrow('already has accounts')
    await expect(target.staff('restore', cutOff, '--replace')).rejects.toThrow('Nothing was changed')
    await expect(target.staff('restore', path.join(folder, 'none'), '--replace')).rejects.toThrow('Nothing was changed')
    expect((await createClient(target.url)(userApi.usernameAvailable, { query: { u: 'ben' } })).available).toBe(false)
  })

  await test.step('a copy at rest is the same in every record', async () => {
    await Promise.all([source.server.stop(), target.server.stop()])
    const atRest = path.join(folder, 'at-rest.gz')
    await source.staff('backup', atRest)
    await target.staff('restore', atRest, '--replace')
    expect(await contentsOf(target)).toEqual(await contentsOf(source))
  })
})
