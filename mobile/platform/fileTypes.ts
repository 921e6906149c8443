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

export interface RemoteFile {
  name: string
  type: string
  url: string
  headers: Record<string, string>
}
