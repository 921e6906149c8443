import { fileURLToPath } from 'node:url'

export const inProject = (relativePath = '') => fileURLToPath(new URL(`../../${relativePath}`, import.meta.url))
