import { fileURLToPath } from 'node:url'

/** A file of the project or the installed package. This module and the bundle (backend/dist/bin) lie equally deep. */
export const projectFile = (relativePath: string) => fileURLToPath(new URL(`../../../${relativePath}`, import.meta.url))
