import { nanoid } from 'nanoid'
import { useEffect, useRef, useState } from 'react'
import { MAX_FILE_BYTES, type DocumentKind, type Upload } from '@slr/contract'
import { attachmentTexts } from '@/lang/attachments'
import { pickFiles, type FileSource, type PickedFile } from '@/platform/pickers'
import { documentService } from '@/services/documentService'
import { toast } from '@/stores/toasts'
import { describeFailure } from './failure'
import { useTexts } from './useTexts'

export interface UploadItem {
  key: string
  file: PickedFile
  progress: number
  upload?: Upload
  failure?: { message: string, canRetry: boolean }
}

interface UploadOptions {
  kind: DocumentKind
  refId?: string
  max?: number
  onUploaded?: (upload: Upload, key: string) => void
}

const FINAL_REASONS = ['too_large', 'unsupported_type', 'invalid_input']

/** Picks files and uploads each at once, with progress and retry. */
export const useUploads = (options: UploadOptions) => {
  const t = useTexts(attachmentTexts)
  const { kind, refId, max = 5 } = options
  const [items, setItems] = useState<UploadItem[]>([])
  const [preparing, setPreparing] = useState(false)
  const [denied, setDenied] = useState(false)
  const [transfers] = useState(() => new Map<string, AbortController>())
  const onUploaded = useRef(options.onUploaded)

  useEffect(() => {
    onUploaded.current = options.onUploaded
  })
  useEffect(() => () => transfers.forEach((transfer) => transfer.abort()), [transfers])

  const change = (key: string, changes: Partial<UploadItem>) => setItems((all) => all.map((item) => (item.key === key ? { ...item, ...changes } : item)))

  const send = async ({ key, file }: UploadItem) => {
    if ((file.size ?? 0) > MAX_FILE_BYTES) {
      return change(key, { failure: { message: t('tooLarge'), canRetry: false } })
    }
    const transfer = new AbortController()
    transfers.set(key, transfer)
    change(key, { progress: 0, failure: undefined })
    try {
      const upload = await documentService.upload(file, { kind, refId }, { signal: transfer.signal, onProgress: (progress) => change(key, { progress }) })
      change(key, { upload })
      onUploaded.current?.(upload, key)
    } catch (error) {
      const { reason, message, fields } = describeFailure(error)
      change(key, { failure: { message: fields?.file ?? message, canRetry: !FINAL_REASONS.includes(reason) } })
    } finally {
      transfers.delete(key)
    }
  }

  const room = max - items.length

  const pick = async (source: FileSource) => {
    setPreparing(true)
    const files = await pickFiles(source, room).catch(() => toast.error(t('unreadable')))
    setPreparing(false)
    setDenied(files === 'denied')
    const added = Array.isArray(files) ? files.map((file) => ({ key: nanoid(), file, progress: 0 })) : []
    setItems((all) => [...all, ...added])
    await Promise.all(added.map(send))
  }

  const remove = (key: string) => {
    transfers.get(key)?.abort()
    setItems((all) => all.filter((item) => item.key !== key))
  }

  const done = items.flatMap(({ upload }) => upload ?? [])
  return {
    items,
    done,
    ids: done.map(({ id }) => id),
    /** Something is still on its way or has failed: sending the form now would leave it out. */
    pending: preparing || done.length < items.length,
    room,
    denied,
    pick,
    retry: send,
    remove,
    clear: () => items.forEach(({ key }) => remove(key)),
  }
}

export type Uploads = ReturnType<typeof useUploads>
