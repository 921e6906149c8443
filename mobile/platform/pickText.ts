import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'

/** Lets the person choose a file and gives its text. `checkSize` can refuse it before it is read. */
export const pickText = async (checkSize: (bytes: number) => void): Promise<string | undefined> => {
  // Any type: Android's providers label a JSON file in several ways.
  const [asset] = (await getDocumentAsync()).assets ?? []
  if (!asset) {
    return undefined
  }
  // The picker's copy in the cache, and not the person's own file.
  const copy = new File(asset.uri)
  try {
    checkSize(copy.size)
    return new TextDecoder().decode(await copy.bytes())
  } finally {
    copy.delete()
  }
}
