import AsyncStorage from '@react-native-async-storage/async-storage'
import { z } from 'zod'

interface StoredOptions<Value> {
  name: string
  schema: z.ZodType<Value>
  /** What a read gives when nothing is stored. */
  empty: NoInfer<Value>
  /** Step n turns the data of version n into that of version n + 1. Only ever append. */
  migrations?: ((data: unknown) => unknown)[]
  /** Called when stored data could not be read and was moved to a key of its own. */
  onSetAside?: () => void
}

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown() })

/** A versioned value on the device. Pass an account's id to keep one value for each account. */
export const defineStored = <Value>({ name, schema, empty, migrations = [], onSetAside }: StoredOptions<Value>) => {
  const version = migrations.length + 1
  const keyOf = (accountId?: string) => (accountId ? `slr:${name}:${accountId}` : `slr:${name}`)

  const decode = (text: string) => {
    const stored = envelopeSchema.parse(JSON.parse(text))
    if (stored.version > version) {
      throw new Error(`${name} was written by a newer release`)
    }
    return schema.parse(migrations.slice(stored.version - 1).reduce((data, migrate) => migrate(data), stored.data))
  }

  return {
    read: async (accountId?: string): Promise<Value> => {
      const key = keyOf(accountId)
      const text = await AsyncStorage.getItem(key)
      if (text === null) {
        return empty
      }
      try {
        return decode(text)
      } catch {
        await AsyncStorage.setItem(`${key}:unreadable:${Date.now()}`, text)
        await AsyncStorage.removeItem(key)
        onSetAside?.()
        return empty
      }
    },
    write: (data: Value, accountId?: string) => AsyncStorage.setItem(keyOf(accountId), JSON.stringify({ version, data })),
    remove: (accountId?: string) => AsyncStorage.removeItem(keyOf(accountId)),
  }
}
