import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import type { FileContent, LocalFile } from './fileTypes'

const OWN_FOLDER = 'account-files'

/** Where the Expo modules leave their copies of whatever was picked, identity documents included. */
const PICKER_FOLDERS = ['ImagePicker', 'DocumentPicker', 'ImageManipulator']

/** Keeps a file where an image can show it, until sign-out. */
export const keepFile = ({ name, type, content }: FileContent): LocalFile => {
  const file = new File(Paths.cache, OWN_FOLDER, name.replace(/[^\w.-]+/g, '-'))
  file.create({ intermediates: true, overwrite: true })
  file.write(content)
  return { uri: file.uri, name, type }
}

/** Hands a file to the person: the share sheet can open, save or send it. */
export const offerFile = ({ uri, name, type }: LocalFile): Promise<void> => shareAsync(uri, { mimeType: type, dialogTitle: name })

/** Erases every file that the account opened or picked. */
export const forgetFiles = (): void => [OWN_FOLDER, ...PICKER_FOLDERS]
  .map((name) => new Directory(Paths.cache, name))
  .filter((folder) => folder.exists)
  .forEach((folder) => folder.delete())

/** Adds a file to a multipart body. React Native streams it from its address. */
export const appendFile = async (form: FormData, file: LocalFile): Promise<void> =>
  form.append('file', { uri: file.uri, name: file.name, type: file.type } as unknown as Blob)
