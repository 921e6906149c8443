import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { create, type Font } from 'fontkit'

const { resolve } = createRequire(import.meta.url)

interface Face {
  family: string
  subset: string
  /** The characters worth opening the file for. */
  covers: RegExp
}

const inNotoSans = (subset: string, script: string): Face => ({
  family: 'noto-sans',
  subset,
  covers: new RegExp(`\\p{Script_Extensions=${script}}`, 'u'),
})

const inOwnFamily = (script: string): Face => ({ ...inNotoSans(script.toLowerCase(), script), family: `noto-sans-${script.toLowerCase()}` })

const faces: Face[] = [
  { family: 'noto-sans', subset: 'latin', covers: /./su },
  { family: 'noto-sans', subset: 'latin-ext', covers: /./su },
  inNotoSans('vietnamese', 'Latin'),
  inNotoSans('cyrillic', 'Cyrillic'),
  inNotoSans('cyrillic-ext', 'Cyrillic'),
  inNotoSans('greek', 'Greek'),
  inNotoSans('greek-ext', 'Greek'),
  inNotoSans('devanagari', 'Devanagari'),
  ...['Arabic', 'Hebrew', 'Thai', 'Khmer', 'Myanmar'].map(inOwnFamily),
  ...['Bengali', 'Tamil', 'Telugu', 'Gujarati', 'Gurmukhi', 'Kannada', 'Malayalam', 'Sinhala'].map(inOwnFamily),
]

const opened = new Map<string, Font>()

const open = (family: string, subset: string, weight: number) => {
  const file = `@fontsource/${family}/files/${family}-${subset}-${weight}-normal.woff`
  const font = opened.get(file) ?? create(readFileSync(resolve(file))) as Font
  opened.set(file, font)
  return font
}

/** A font that has this character. Unifont has every script, Chinese, Japanese and Korean too, in 3 MB, so it comes last. */
export const fontFor = (character: string, bold: boolean) => {
  const weight = bold ? 700 : 400
  const face = faces.find(({ family, subset, covers }) =>
    covers.test(character) && open(family, subset, weight).hasGlyphForCodePoint(character.codePointAt(0) ?? 0))
  return face ? open(face.family, face.subset, weight) : open('unifontex', 'latin', 400)
}
