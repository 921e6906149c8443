import { renderPdf } from '@/gateways/pdf'
import { pdfText } from './support/pdf'

const render = async (...blocks) => pdfText(await renderPdf({ title: 'Title', footer: 'Footer', language: 'en', blocks }))

test('names in any script keep every character', async () => {
  const names = ['Zoë Łukasz Nguyễn', 'Анна Ґалаґан', 'Γιώργος', '王小明', 'さくら', '김민준', 'สมชาย', 'कमल', 'გიორგი', '=SUM(A1) "x" <b>']
  const text = await render({ type: 'facts', rows: [...names, 'محمد', 'সৌম্য', 'முருகன்', 'प्रिया'].map((name) => ['Name', name]) })
  names.forEach((name) => expect(text).toContain(name))
  expect(text).not.toContain('\0')
})

test('right-to-left words are drawn in reading order inside a left-to-right line', async () => {
  expect(await render({ type: 'paragraph', text: 'From דוד כהן, 12.50' })).toMatch(/From .*ןהכ דוד/)
})

test('a long table runs over pages and repeats its column titles', async () => {
  const rows = Array.from({ length: 60 }, (_, n) => [`row ${n}.`])
  const text = await render({ type: 'table', columns: [{ title: 'Column', weight: 1 }], rows })
  expect(text.match(/Column/g)).toHaveLength(2)
  expect(text).toContain('row 59.Footer2 / 2')
})

test.each([['Myanmar', 'အောင်ဆန်းစုကြည်'], ['Sinhala', 'ශ්‍රී ප්‍රියන්ත'], ['Khmer', 'សុខ ស្រីពៅ']])(
  'a name in the %s script is set in a font that shapes it',
  async (script, text) => {
    const pdf = await renderPdf({ title: 'Title', footer: 'Footer', language: 'en', blocks: [{ type: 'paragraph', text }] })
    expect(pdf.toString('latin1')).toContain(`NotoSans${script}`)
    expect(pdf.toString('latin1')).not.toMatch(/unifont/i)
    expect(pdfText(pdf)).not.toContain('\0')
  },
)
