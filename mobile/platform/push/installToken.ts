import { nanoid } from 'nanoid'
import { z } from 'zod'
import { installTokenPrefix } from '@slr/contract'
import { defineStored } from '../storage'

const stored = defineStored({ name: 'installId', schema: z.string(), empty: '' })

/** The token of an install that nothing outside can wake. */
export const installToken = async () => {
  const id = await stored.read() || nanoid()
  await stored.write(id)
  return installTokenPrefix + id
}
