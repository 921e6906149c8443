import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import { expect } from '@playwright/test'
import { createClient } from '@slr/client'
import { documentApi } from '@slr/contract'
import { startServerProcess, startStack } from '@slr/testkit'
import { readArchive } from '../../backend/src/setup/backup/archive'
import { test } from '../support/scratch'

const SECRET_KEY = 'a key that only this test ever uses'

const pdf = (words: string) => Buffer.from(`%PDF-1.4\n1 0 obj\n<< /Title (${words}) >>\nendobj\n%%EOF\n`)

/** Every record of a backup as text, with the files' bytes decoded. */
const readable = async (backup: string) => {
  let text = ''
  for await (const [collection, record] of readArchive(backup)) {
    text += collection === 'files.chunks' ? Buffer.from(record.data.value()).toString('latin1') : JSON.stringify(record)
  }
  return text
}

test('a backup holds identity, licence and ownership files encrypted, and opens only with their key', async ({ folder, using }) => {
  const [source, stranger] = await Promise.all([using(startStack({ SECRET_KEY })), using(startStack())])
  const ana = await source.signUp('ana')
  const [passport, , , receipt] = await Promise.all((['id', 'license', 'ownership', 'receipt'] as const)
    .map((kind) => ana.api(documentApi.upload, { body: { kind }, file: pdf(`Paper: ${kind}`) })))
  const backup = path.join(folder, 'backup.gz')
  await source.staff('backup', backup)

  const text = await readable(backup)
  expect(text.match(/Paper: \w+/g)).toEqual(['Paper: receipt'])
  expect(text).not.toContain(SECRET_KEY)

  expect(await stranger.staff('restore', backup)).toContain('another key')
  await stranger.server.stop()
  await expect(startServerProcess(stranger.settings)).rejects.toThrow('staff replace-key --lost')

  const oldKey = path.join(folder, 'old.key')
  await writeFile(oldKey, SECRET_KEY)
  await expect(() => stranger.staff('replace-key', oldKey)).toPass()
  const restored = createClient((await using(startServerProcess(stranger.settings))).url, ana.accessToken)
  expect(await restored(documentApi.file, { params: receipt })).toEqual(pdf('Paper: receipt'))
  expect(await restored(documentApi.file, { params: passport })).toEqual(pdf('Paper: id'))
})
