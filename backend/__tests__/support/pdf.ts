import { inflateSync } from 'node:zlib'

const streamsOf = (pdf) => {
  const source = pdf.toString('latin1')
  return new Map(
    [...source.matchAll(/(\d+) 0 obj\n<<\n(?:\/\w+ [^\n]+\n)*?\/Length (\d+)\n\/Filter \/FlateDecode\n>>\nstream\n/g)].map((match) => {
      const start = match.index + match[0].length
      return [match[1], inflateSync(pdf.subarray(start, start + Number(match[2]))).toString('latin1')]
    }),
  )
}

/**
 * The text of a PDFKit document in the order it was drawn, read through each font's map back to Unicode.
 * A missing glyph reads as U+0000.
 */
export const pdfText = (pdf) => {
  const source = pdf.toString('latin1')
  const streams = streamsOf(pdf)
  const fonts = new Map([...source.matchAll(/\/(F\d+) (\d+) 0 R/g)].map(([, name, id]) => {
    const map = streams.get(new RegExp(`\\n${id} 0 obj\\n[^>]*?/ToUnicode (\\d+)`).exec(source)?.[1]) ?? ''
    const codes = [...map.matchAll(/\[(.*?)\]/g)].flatMap(([, list]) => [...list.matchAll(/<(.*?)>/g)])
    return [name, codes.map(([, hex]) => Buffer.from(hex.replaceAll(' ', ''), 'hex').swap16().toString('utf16le'))]
  }))
  const pages = [...source.matchAll(/\/Contents (\d+) 0 R/g)].map(([, id]) => streams.get(id))
  return pages.flatMap((page) => [...page.matchAll(/BT\n(.*?)ET/gs)].map(([, text]) => {
    const glyphs = [...text.matchAll(/<([\da-f]+)>/g)].flatMap(([, hex]) => hex.match(/.{4}/g))
    return glyphs.map((glyph) => fonts.get(/\/(F\d+)/.exec(text)[1])[parseInt(glyph, 16)]).join('')
  })).join('').replaceAll('\u00a0', ' ')
}
