import { getDocumentAsync } from 'expo-document-picker'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'
import type { LocalFile } from './fileTypes'

export type FileSource = 'camera' | 'library' | 'pdf'
export type PickedFile = LocalFile & { size?: number }

const LONGEST_SIDE = 2400
const LARGE_BYTES = 3 * 1024 * 1024

/** Turns HEIC and other formats into JPEG and shrinks large photos. */
const prepare = async ({ uri, fileName, fileSize, mimeType, width, height }: ImagePicker.ImagePickerAsset): Promise<PickedFile> => {
  const accepted = mimeType === 'image/jpeg' || mimeType === 'image/png'
  const small = Math.max(width, height) <= LONGEST_SIDE && (fileSize ?? 0) <= LARGE_BYTES
  // A browser gives no size for a picture that it cannot decode. The server then says what is wrong with it.
  if ((accepted && small) || width === 0) {
    return { uri, name: fileName ?? 'photo', type: mimeType ?? 'image/jpeg', size: fileSize }
  }
  const context = ImageManipulator.manipulate(uri)
  if (Math.max(width, height) > LONGEST_SIDE) {
    context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE })
  }
  const image = await context.renderAsync()
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })
  image.release()
  context.release()
  return { uri: saved.uri, name: 'photo.jpg', type: 'image/jpeg' }
}

const pickPdfs = async (limit: number): Promise<PickedFile[]> => {
  const { assets } = await getDocumentAsync({ type: 'application/pdf', multiple: limit > 1, base64: false })
  return (assets ?? []).slice(0, limit).map(({ uri, name, size }) => ({ uri, name, size, type: 'application/pdf' }))
}

const launchPicker = (source: FileSource, limit: number) => (source === 'camera'
  ? ImagePicker.launchCameraAsync({ mediaTypes: ['images'], cameraType: ImagePicker.CameraType.back })
  : ImagePicker.launchImageLibraryAsync({ mediaTypes: ['images'], allowsMultipleSelection: limit > 1, selectionLimit: limit }))

/** The picker's own refusals have codes such as ERR_MISSING_CAMERA_PERMISSION and ERR_USER_REJECTED_PERMISSIONS. */
const isDenial = (error: unknown) => error instanceof Error && 'code' in error && String(error.code).includes('PERMISSION')

const prepareAll = async (assets: ImagePicker.ImagePickerAsset[]) => {
  // One at a time: ten decoded photos at once can exhaust a small phone's memory.
  const files: PickedFile[] = []
  for (const asset of assets) {
    files.push(await prepare(asset))
  }
  return files
}

/** Lets the person choose up to `limit` files, ready to upload. The system's photo picker asks for no permission; the camera does. */
export const pickFiles = async (source: FileSource, limit: number): Promise<PickedFile[] | 'denied'> => {
  if (source === 'pdf') {
    return pickPdfs(limit)
  }
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return 'denied'
  }
  const picked = await launchPicker(source, limit).catch((error: unknown) => (isDenial(error) ? undefined : Promise.reject(error)))
  return picked ? prepareAll((picked.assets ?? []).slice(0, limit)) : 'denied'
}

/** The photos that the camera or the library gave after Android had ended the app behind it. They are given once. */
export const orphanedPhotos = async () => {
  const result = await ImagePicker.getPendingResultAsync()
  return prepareAll((result && 'assets' in result && result.assets) || [])
}
