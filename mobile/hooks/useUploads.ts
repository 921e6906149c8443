import { nanoid } from 'nanoid'
import { useEffect, useEffectEvent, useState } from 'react'
import { useStore } from 'zustand'
import { MAX_FILE_BYTES, type DocumentKind } from '@slr/contract'
import { attachmentTexts } from '@/lang/attachments'
import { currentPath, followPath } from '@/navigation/linking'
import { pickFiles, type FileSource, type PickedFile } from '@/platform/pickers'
import { documentService } from '@/services/documentService'
import { pickFor, recoverPick, takeRecovered, useRecovered } from '@/stores/interruptedPick'
import { toast } from '@/stores/toasts'
import { uploadField, type UploadItem } from '@/stores/uploads'
import { describeFailure } from './failure'
import { useTexts } from './useTexts'
import { useUser } from './useUser'

export type { UploadItem }

interface UploadOptions {
  kind: DocumentKind
  refId?: string
  max?: number
  /** Under this name the files outlast their screen, and go on uploading. Otherwise the screen must ask before it is left. */
  keepAs?: string
}

const FINAL_REASONS = ['too_large', 'unsupported_type', 'invalid_input']

/** Picks files and uploads each at once, with progress and retry. */
export const useUploads = ({ kind, refId, max = 5, keepAs }: UploadOptions) => {
  const t = useTexts(attachmentTexts)
  const accountId = useUser().id
  const [{ store, transfers, setItems, abort }] = useState(() => uploadField(keepAs))
  const items = useStore(store)
  const [preparing, setPreparing] = useState(false)
  const [denied, setDenied] = useState(false)

  useEffect(() => (keepAs ? undefined : abort), [keepAs, abort])

  const change = (key: string, changes: Partial<UploadItem>) =>
    setItems((all) => all.map((item) => (item.key === key ? { ...item, ...changes } : item)))

  const send = async ({ key, file }: UploadItem) => {
    if ((file.size ?? 0) > MAX_FILE_BYTES) {
      return change(key, { failure: { message: t('tooLarge'), canRetry: false } })
    }
    const transfer = new AbortController()
    transfers.set(key, transfer)
    change(key, { progress: 0, failure: undefined })
    try {
      const upload = await documentService.upload(
        file,
        { kind, refId },
        { signal: transfer.signal, onProgress: (progress) => change(key, { progress }) },
      )
      change(key, { upload })
    } catch (error) {
      const { reason, message, fields } = describeFailure(error)
      change(key, { failure: { message: fields?.file ?? message, canRetry: !FINAL_REASONS.includes(reason) } })
    } finally {
      transfers.delete(key)
    }
  }

  const room = max - items.length
  const place = () => ({ path: currentPath(), field: kind })

  const add = async (files: PickedFile[]) => {
    const added = files.map((file) => ({ key: nanoid(), file, progress: 0 }))
    setItems((all) => [...all, ...added])
    await Promise.all(added.map(send))
  }

  const pick = async (source: FileSource) => {
    setPreparing(true)
    const onTooMany = (count: number) => toast.error(t('leftOut', { count }))
    const files = await pickFor(accountId, place(), () => pickFiles(source, room, onTooMany)).catch(() => toast.error(t('unreadable')))
    setPreparing(false)
    setDenied(files === 'denied')
    await add(Array.isArray(files) ? files : [])
  }

  const recovered = useRecovered(({ waiting }) => waiting?.field === kind)
  const addRecovered = useEffectEvent(() => add(takeRecovered(place()).slice(0, room)))
  useEffect(() => void (recovered && addRecovered()), [recovered])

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
    /** Whether leaving now would lose a file. */
    held: preparing || items.length > 0,
    room,
    denied,
    pick,
    retry: send,
    remove,
    clear: () => items.forEach(({ key }) => remove(key)),
  }
}

export type Uploads = ReturnType<typeof useUploads>

/** Goes back to the screen whose picker was open when Android ended the app. Its field then uploads what was picked. */
export const useInterruptedPick = () => {
  const t = useTexts(attachmentTexts)
  const accountId = useUser().id
  const resume = useEffectEvent(async () => {
    const path = await recoverPick(accountId).catch(() => void toast.error(t('unreadable')))
    if (path) {
      followPath(path)
      toast.info(t('recovered'), { detail: t('recoveredHint') })
    }
  })
  useEffect(() => void resume(), [])
}
