import type { FileStore } from './fileStore'
import { gridFsFiles } from './gridFs'

/** The store in use. A test can assign the in-memory one over it. */
export const files: FileStore = { ...gridFsFiles }
