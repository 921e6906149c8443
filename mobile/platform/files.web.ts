import type { FileContent, LocalFile, RemoteFile } from './fileTypes'

const kept: string[] = []

const keepBlob = (name: string, blob: Blob): LocalFile => {
  const uri = URL.createObjectURL(blob)
  kept.push(uri)
  return { uri, name, type: blob.type }
}

/** Keeps a file where an image can show it, until sign-out. */
export const keepFile = ({ name, type, content }: FileContent): LocalFile => keepBlob(name, new Blob([content], { type }))

/** Keeps a download that may be too large for memory, until sign-out. */
export const fetchFile = async ({ name, url, headers }: RemoteFile): Promise<LocalFile> => {
  const response = await fetch(url, { headers })
  if (!response.ok) {
    throw new Error(`A download was answered with ${response.status}`)
  }
  return keepBlob(name, await response.blob())
}

/** Hands a file to the person as a download. */
export const offerFile = async ({ uri, name }: LocalFile): Promise<void> =>
  Object.assign(document.createElement('a'), { href: uri, download: name }).click()

export const openFile = (file: LocalFile): Promise<unknown> => offerFile(file)

export const forgetFiles = async (): Promise<void> => kept.splice(0).forEach((uri) => URL.revokeObjectURL(uri))

/** Adds a file to a multipart body. */
export const appendFile = async (form: FormData, { uri, name }: LocalFile): Promise<void> =>
  form.append('file', await (await fetch(uri)).blob(), name)
