import bidiFactory from 'bidi-js'
import type { Font } from 'fontkit'
import { LRUCache } from 'lru-cache'
import { fontFor } from './fonts'

export interface TextStyle {
  size: number
  color: string
  bold?: boolean
}

interface Run {
  text: string
  font: Font
  /** Odd where it reads from right to left. */
  level: number
}

const bidi = bidiFactory()
const graphemes = new Intl.Segmenter()
const rightToLeft = /[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Syriac}\p{Script=Thaana}\p{Script=Nko}]/u

/** Marks and joiners stay in the font of the letter before them, which shapes them together. */
const continuesLetter = /[\p{Mark}\u200c\u200d]/u

const splitIntoRuns = (line: string, bold: boolean) => {
  const levels = rightToLeft.test(line) ? bidi.getEmbeddingLevels(line, 'ltr').levels : []
  const runs: Run[] = []
  let offset = 0
  for (const character of line) {
    const last = runs.at(-1)
    const level = levels[offset] ?? 0
    const font
      = last && continuesLetter.test(character) && last.font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)
        ? last.font
        : fontFor(character, bold)
    if (last?.font === font && last.level === level) {
      last.text += character
    } else {
      runs.push({ text: character, font, level })
    }
    offset += character.length
  }
  return runs
}

/** Reverses each stretch at or above a level, from the deepest out, as the Unicode bidirectional algorithm says. */
const leftToRight = (runs: Run[], level = 1): Run[] => {
  const start = runs.findIndex((run) => run.level >= level)
  if (start < 0) {
    return runs
  }
  const after = runs.findIndex((run, position) => position > start && run.level < level)
  const end = after < 0 ? runs.length : after
  return [...runs.slice(0, start), ...leftToRight(runs.slice(start, end), level + 1).reverse(), ...leftToRight(runs.slice(end), level)]
}

/** The font engine reverses by script alone, which is wrong for punctuation among Arabic words and for Arabic digits. */
const textToShape = ({ text, level }: Run) => {
  const reversed = level % 2 === 1
  if (reversed === rightToLeft.test(text)) {
    return text
  }
  return [...text].reverse().map((character) => (reversed ? bidi.getMirroredCharacter(character) ?? character : character)).join('')
}

const withFont = (doc: PDFKit.PDFDocument, { font }: Run, { size }: TextStyle) =>
  // PDFKit takes an open font, though its type definitions list only files and bytes.
  doc.font(font as unknown as Uint8Array).fontSize(size)

const measure = (doc: PDFKit.PDFDocument, text: string, style: TextStyle) =>
  splitIntoRuns(text, style.bold ?? false).reduce((width, run) => width + withFont(doc, run, style).widthOfString(textToShape(run)), 0)

// A long table repeats its words.
const widths = new LRUCache<string, number>({ max: 5000 })

const widthOf = (doc: PDFKit.PDFDocument, text: string, style: TextStyle) => {
  const key = `${style.size} ${style.bold} ${text}`
  const width = widths.get(key) ?? measure(doc, text, style)
  widths.set(key, width)
  return width
}

/** Breaks text into lines at spaces, and inside a word only where it is wider than a whole line. */
export const wrapText = (doc: PDFKit.PDFDocument, text: string, style: TextStyle, width: number) =>
  text.normalize().replace(/[\u202f\u2009]/g, '\u00a0').replace(/\t/g, ' ').split(/\r?\n/).flatMap((paragraph) => {
    const pieces = paragraph.split(/(?<= )/).flatMap((word) =>
      (widthOf(doc, word, style) > width ? Array.from(graphemes.segment(word), ({ segment }) => segment) : [word]))
    const lines = ['']
    let used = 0
    for (const piece of pieces) {
      if (used > 0 && used + widthOf(doc, piece.trimEnd(), style) > width) {
        lines.push('')
        used = 0
      }
      lines[lines.length - 1] += piece
      used += widthOf(doc, piece, style)
    }
    return lines.map((line) => line.trimEnd())
  })

/** Draws one line from `x`, or ending at `x` if it is aligned right, with its baseline at `y`. */
export const drawLine = (doc: PDFKit.PDFDocument, line: string, style: TextStyle, x: number, y: number, align?: 'right') => {
  let left = align ? x - widthOf(doc, line, style) : x
  doc.fillColor(style.color)
  for (const run of leftToRight(splitIntoRuns(line, style.bold ?? false))) {
    const text = textToShape(run)
    withFont(doc, run, style).text(text, left, y, { lineBreak: false, baseline: 'alphabetic' })
    left += doc.widthOfString(text)
  }
}
