import { createStore } from 'zustand'
import type { Upload } from '@slr/contract'
import type { PickedFile } from '@/platform/pickers'

export interface UploadItem {
  key: string
  file: PickedFile
  progress: number
  upload?: Upload
  failure?: { message: string, canRetry: boolean }
}

const newField = () => {
  const store = createStore<UploadItem[]>(() => [])
  const transfers = new Map<string, AbortController>()
  return {
    store,
    transfers,
    setItems: (change: (items: UploadItem[]) => UploadItem[]) => store.setState(change, true),
    abort: () => transfers.forEach((transfer) => transfer.abort()),
  }
}

const kept = new Map<string, ReturnType<typeof newField>>()

/** The files of one field. A field with a name is kept while the app runs. */
export const uploadField = (name?: string) => {
  if (!name) {
    return newField()
  }
  const field = kept.get(name) ?? newField()
  kept.set(name, field)
  return field
}

export const forgetUploads = () => {
  kept.forEach(({ abort }) => abort())
  kept.clear()
}
