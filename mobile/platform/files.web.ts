import type { FileContent, LocalFile } from './fileTypes'

const kept: string[] = []

/** Keeps a file where an image can show it, until sign-out. */
export const keepFile = ({ name, type, content }: FileContent): LocalFile => {
  const uri = URL.createObjectURL(new Blob([content], { type }))
  kept.push(uri)
  return { uri, name, type }
}

/** Hands a file to the person as a download. */
export const offerFile = async ({ uri, name }: LocalFile): Promise<void> =>
  Object.assign(document.createElement('a'), { href: uri, download: name }).click()

export const openFile = (file: LocalFile): Promise<unknown> => offerFile(file)

export const forgetFiles = async (): Promise<void> => kept.splice(0).forEach((uri) => URL.revokeObjectURL(uri))

/** Adds a file to a multipart body. */
export const appendFile = async (form: FormData, { uri, name }: LocalFile): Promise<void> =>
  form.append('file', await (await fetch(uri)).blob(), name)
