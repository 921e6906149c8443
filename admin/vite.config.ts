import { cpSync } from 'node:fs'
import { createRequire } from 'node:module'
import path from 'node:path'
import react from '@vitejs/plugin-react'
import { defineConfig, type Plugin } from 'vite'

const pdfjs = path.dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'))

/** pdf.js fetches its fonts, character maps and image decoders by name when a document needs them. */
const pdfResources: Plugin = {
  name: 'pdf-resources',
  writeBundle: ({ dir = 'dist' }) => {
    for (const folder of ['cmaps', 'standard_fonts', 'wasm']) {
      cpSync(path.join(pdfjs, folder), path.join(dir, 'pdf', folder), { recursive: true })
    }
  },
}

export default defineConfig({
  base: '/admin/',
  plugins: [react(), pdfResources],
  resolve: { alias: { '@': path.join(import.meta.dirname, 'src') } },
  build: { chunkSizeWarningLimit: 1500 },
})
