import type { FileType } from '@slr/contract'
import { openImage } from '@/gateways/images'

/** The words as outlines, so that no font need be installed on the server. They are Latin: a username and a date. */
const outlinesOf = async (words: string) => {
  const font = (await import('@/gateways/pdf/fonts')).fontFor('A', true)
  let width = 0
  const paths = font.glyphsForString(words).map((glyph) => {
    const path = glyph.path.scale(1, -1).translate(width, font.ascent).toSVG()
    width += glyph.advanceWidth
    return path
  })
  return { path: paths.join(''), width, em: font.unitsPerEm }
}

/** Writes the words again and again across an image, dark with a light edge so that they show on any ground and hide nothing. */
export const stampImage = async (bytes: Buffer, type: FileType, words: string) => {
  const [image, { path, width: length, em }] = await Promise.all([openImage(bytes), outlinesOf(words)])
  const { width, height } = await image.metadata()
  const scale = Math.max(8, Math.min(width, height) / 22) / em
  const stamp = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <pattern id="words" patternUnits="userSpaceOnUse" width="${length + 2 * em}" height="${4 * em}" patternTransform="rotate(-24) scale(${scale})">
      <path d="${path}" fill="black" fill-opacity="0.3" stroke="white" stroke-opacity="0.45" stroke-width="${em / 30}"/>
    </pattern>
    <rect width="100%" height="100%" fill="url(#words)"/>
  </svg>`
  const stamped = image.composite([{ input: Buffer.from(stamp) }])
  return (type === 'image/png' ? stamped.png() : stamped.jpeg({ quality: 86 })).toBuffer()
}
