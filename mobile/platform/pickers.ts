import { getDocumentAsync } from 'expo-document-picker'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'
import { imageLimits, MAX_FILE_BYTES, MAX_IMAGE_PIXELS } from '@slr/contract'
import type { LocalFile } from './fileTypes'

export type FileSource = 'camera' | 'library' | 'pdf'
export type PickedFile = LocalFile & { size?: number }

const LARGE_BYTES = 3 * 1024 * 1024

const jpeg = { format: SaveFormat.JPEG, name: 'photo.jpg', type: 'image/jpeg', maxPixels: MAX_IMAGE_PIXELS }
// At four bytes a pixel, this many fit an upload however badly they compress.
const png = { format: SaveFormat.PNG, name: 'picture.png', type: 'image/png', maxPixels: MAX_FILE_BYTES / 4.1 }

/** JPEG would turn whatever is transparent in these black. */
const mayBeTransparent = /^image\/(png|webp|gif|avif|tiff)$/

/** Converts what the server does not take, and shrinks large pictures. The limit is on pixels, so a long screenshot stays readable. */
const prepare = async ({ uri, fileName, fileSize, mimeType, width, height }: ImagePicker.ImagePickerAsset): Promise<PickedFile> => {
  const pixels = width * height
  const fitsAsItIs = mimeType === png.type
    ? (fileSize ?? 0) <= MAX_FILE_BYTES && pixels <= imageLimits.progressivePixels && Math.max(width, height) <= imageLimits.side
    : mimeType === jpeg.type && pixels <= jpeg.maxPixels && (fileSize ?? 0) <= LARGE_BYTES
  // A browser gives no size for a picture that it cannot decode. The server then says what is wrong with it.
  if (fitsAsItIs || pixels === 0) {
    return { uri, name: fileName ?? 'photo', type: mimeType ?? jpeg.type, size: fileSize }
  }
  const { format, name, type, maxPixels } = mayBeTransparent.test(mimeType ?? '') ? png : jpeg
  const context = ImageManipulator.manipulate(uri)
  if (pixels > maxPixels) {
    context.resize({ width: Math.round(width * Math.sqrt(maxPixels / pixels)) })
  }
  const image = await context.renderAsync()
  const saved = await image.saveAsync({ format, compress: 0.85 })
  image.release()
  context.release()
  return { uri: saved.uri, name, type }
}

const pickPdfs = async (limit: number): Promise<PickedFile[]> => {
  const { assets } = await getDocumentAsync({ type: 'application/pdf', multiple: limit > 1, base64: false })
  return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, size, type: 'application/pdf' }))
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
export const pickFiles = async (source: FileSource, limit: number, onTooMany?: (count: number) => void) => {
  // Browsers and the document picker take no limit.
  const withinLimit = <Item>(items: Item[]) => {
    if (items.length > limit) {
      onTooMany?.(items.length - limit)
    }
    return items.slice(0, limit)
  }
  if (source === 'pdf') {
    return withinLimit(await pickPdfs(limit))
  }
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return 'denied' as const
  }
  const picked = await launchPicker(source, limit).catch((error: unknown) => (isDenial(error) ? undefined : Promise.reject(error)))
  return picked ? prepareAll(withinLimit(picked.assets ?? [])) : 'denied' as const
}

/** The photos that the camera or the library gave after Android had ended the app behind it. They are given once. */
export const orphanedPhotos = async () => {
  const result = await ImagePicker.getPendingResultAsync()
  return prepareAll((result && 'assets' in result && result.assets) || [])
}
