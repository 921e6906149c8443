import { Platform } from 'react-native'
import { z } from 'zod'
import { create } from 'zustand'
import { orphanedPhotos, type PickedFile } from '@/platform/pickers'
import { defineStored } from '@/platform/storage'

const placeSchema = z.object({
  /** The screen, as a link to it. */
  path: z.string(),
  /** Tells that screen's file fields apart. */
  field: z.string(),
})
type Place = z.infer<typeof placeSchema>

const openPicker = defineStored({ name: 'openPicker', schema: placeSchema.nullable(), empty: null })

/** Photos that wait for the field that asked for them before Android ended the app. */
export const useRecovered = create<{ waiting?: Place & { files: PickedFile[] } }>(() => ({}))

/** Notes on the device which field a picker is open for, until it closes. Only Android ends an app behind its picker. */
export const pickFor = async <Picked>(accountId: string, place: Place, pick: () => Promise<Picked>) => {
  if (Platform.OS !== 'android') {
    return pick()
  }
  // A full store must not keep anyone from picking.
  await openPicker.write(place, accountId).catch(() => {})
  return pick().finally(() => openPicker.remove(accountId))
}

/** If the app ended behind a picker, holds what was picked for its field and gives the path of its screen. */
export const recoverPick = async (accountId: string) => {
  const place = await openPicker.read(accountId)
  await openPicker.remove(accountId)
  const files = place ? await orphanedPhotos() : []
  const waiting = place && files.length > 0 ? { ...place, files } : undefined
  useRecovered.setState({ waiting })
  return waiting?.path
}

/** Hands over the photos that wait for this field, once. */
export const takeRecovered = ({ path, field }: Place) => {
  const { waiting } = useRecovered.getState()
  if (waiting?.path !== path || waiting.field !== field) {
    return []
  }
  useRecovered.setState({ waiting: undefined })
  return waiting.files
}
