import { Directory, File, Paths } from 'expo-file-system'
import { Image } from 'expo-image'
import { startActivityAsync } from 'expo-intent-launcher'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import type { FileContent, LocalFile, RemoteFile } from './fileTypes'

const OWN_FOLDER = 'account-files'
const FLAG_GRANT_READ_URI_PERMISSION = 1

/** Where the Expo modules leave their copies of whatever was picked, identity documents included. */
const PICKER_FOLDERS = ['ImagePicker', 'DocumentPicker', 'ImageManipulator']

const emptyFile = (name: string) => {
  const file = new File(Paths.cache, OWN_FOLDER, name.replace(/[^\w.-]+/g, '-'))
  file.create({ intermediates: true, overwrite: true })
  return file
}

/** Keeps a file where an image can show it, until sign-out. */
export const keepFile = ({ name, type, content }: FileContent): LocalFile => {
  const file = emptyFile(name)
  file.write(content)
  return { uri: file.uri, name, type }
}

/** Keeps a download that may be too large for memory, until sign-out. */
export const fetchFile = async ({ name, type, url, headers }: RemoteFile): Promise<LocalFile> =>
  ({ name, type, uri: (await File.downloadFileAsync(url, emptyFile(name), { headers, idempotent: true })).uri })

/** Hands a file to the person: the share sheet can save or send it. */
export const offerFile = ({ uri, name, type }: LocalFile): Promise<void> => shareAsync(uri, { mimeType: type, dialogTitle: name })

/** Shows a file. The share sheet does so on iOS. Android's lists no viewers, and serves only where the phone has none. */
export const openFile = async (file: LocalFile): Promise<unknown> =>
  Platform.OS === 'android'
    ? startActivityAsync('android.intent.action.VIEW', {
        data: new File(file.uri).contentUri,
        type: file.type,
        flags: FLAG_GRANT_READ_URI_PERMISSION,
      }).catch(() => offerFile(file))
    : offerFile(file)

/** Erases every file that the account opened or picked, and the copies that the image library keeps of what it has shown. */
export const forgetFiles = async (): Promise<void> => {
  const folders = [OWN_FOLDER, ...PICKER_FOLDERS].map((name) => new Directory(Paths.cache, name))
  folders.filter((folder) => folder.exists).forEach((folder) => folder.delete())
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()])
}

/** Adds a file to a multipart body. React Native streams it from its address. */
export const appendFile = async (form: FormData, file: LocalFile): Promise<void> =>
  form.append('file', { uri: file.uri, name: file.name, type: file.type } as unknown as Blob)
