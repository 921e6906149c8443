// Draws every icon from one mark: run `node mobile/assets/draw.mjs` after changing it.
import { fileURLToPath } from 'node:url'
import sharp from 'sharp'

const blue = '#0D63C9'

/** Two linked rings, one for each party, with a tick in the part that they share. */
const mark = `
  <mask id="tick">
    <rect x="-50" y="-50" width="100" height="100" fill="#fff"/>
    <path d="M-8.5 1 -2.5 7.5 8.5 -7" fill="none" stroke="#000" stroke-width="5.5" stroke-linecap="round" stroke-linejoin="round"/>
  </mask>
  <g mask="url(#tick)" fill="none" stroke="#fff" stroke-width="6.5">
    <circle cx="-16" r="30"/>
    <circle cx="16" r="30"/>
    <path d="M0 -25.4A30 30 0 0 1 0 25.4A30 30 0 0 1 0 -25.4" fill="#fff" stroke="none"/>
  </g>`

const draw = (file, size, share, ground = '') =>
  sharp(Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-50 -50 100 100">
      ${ground}<g transform="scale(${share})">${mark}</g>
    </svg>`)).png({ palette: true }).toFile(fileURLToPath(new URL(file, import.meta.url)))

const square = (radius) => `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${blue}"/>`

await draw('icon.png', 1024, 0.72, square(0))
await draw('favicon.png', 96, 0.84, square(20))
// Android crops an adaptive icon to the middle 61%, and a splash image to a circle.
await draw('adaptive-icon.png', 1024, 0.52)
await draw('splash.png', 512, 0.9)
await draw('notification-icon.png', 96, 0.96)
