/** A file in memory, downloaded or made by the app. */
export interface FileContent {
  name: string
  type: string
  content: string | Uint8Array<ArrayBuffer>
}

/** A file on the device, by an address that an image or an upload can read. */
export interface LocalFile {
  uri: string
  name: string
  type: string
}
