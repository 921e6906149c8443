import { getDocumentAsync } from 'expo-document-picker'

/** Lets the person choose a file and gives its text. `checkSize` can refuse it before it is read. */
export const pickText = async (checkSize: (bytes: number) => void): Promise<string | undefined> => {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file
  if (file) {
    checkSize(file.size)
  }
  return file?.text()
}
