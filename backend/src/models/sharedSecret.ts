import { Meta } from './Meta'

/** A secret that the first server to need it makes, and that all servers then read from the database. */
export const sharedSecret = <Secret>(name: string, make: () => Secret | Promise<Secret>) => {
  let known: Secret | undefined
  return async () => {
    known ??= (
      await Meta.findByIdAndUpdate(name, { $setOnInsert: { value: await make() } }, { upsert: true, returnDocument: 'after' }).lean()
    )?.value as Secret
    return known
  }
}
