import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import type { FileContent, LocalFile } from './fileTypes'

const folder = () => new Directory(Paths.cache, 'account-files')

/** Keeps a file where an image can show it, until sign-out. */
export const keepFile = ({ name, type, content }: FileContent): LocalFile => {
  const file = new File(folder(), name.replace(/[^\w.-]+/g, '-'))
  file.create({ intermediates: true, overwrite: true })
  file.write(content)
  return { uri: file.uri, name, type }
}

/** Hands a file to the person: the share sheet can open, save or send it. */
export const offerFile = ({ uri, name, type }: LocalFile): Promise<void> => shareAsync(uri, { mimeType: type, dialogTitle: name })

export const forgetFiles = (): void => {
  if (folder().exists) {
    folder().delete()
  }
}

/** Adds a file to a multipart body. React Native streams it from its address. */
export const appendFile = async (form: FormData, file: LocalFile): Promise<void> =>
  form.append('file', { uri: file.uri, name: file.name, type: file.type } as unknown as Blob)
