// JSON cannot hold these, so they are swapped in after a body has been written.
const rawJson = { __hugeNumber__: '1e999', __negativeZero__: '-0', __prototype__: '{"__proto__":{"polluted":true}}' }

export const toJson = (value) => JSON.stringify(value)?.replace(/"(__\w+__)"/g, (quoted, name) => rawJson[name] ?? quoted)

const wrongTypes = [undefined, null, true, 1, 'text', [], [null], {}, { $gt: '' }, '__prototype__']

const badTexts = [
  '',
  ' ',
  '\0',
  'a\r\nb: c',
  '\ud800',
  '‮🙂́',
  '(.*[\\',
  '$where',
  '%{a} {{b}} %s',
  '__proto__',
  'constructor',
  '../..',
  '<b>"\'',
  'stranger@example.com',
  '{"endpoint":1}',
  '-1',
  'NaN',
  '0000-00-00',
  '0001-01-01',
  '2027-02-30',
  '9999-12-31',
  'x'.repeat(5000),
]

const badNumbers = [-1, 0, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, -Number.MAX_SAFE_INTEGER, 1e300, '__hugeNumber__', '__negativeZero__']

/** Cursors that decode, to things that no list gave out. */
const forgedCursors = ['[]', '[null]', '{"$gt":""}', '["x","y"]', '[1e999,"x"]', '[9e15,"x"]', '[[],[]]'].map((json) =>
  Buffer.from(json).toString('base64url'))

const typeOf = (schema) => [schema.type].flat()[0]
const firstForm = (schema) => schema.anyOf?.[0] ?? schema.oneOf?.[0] ?? schema

/** A value that a JSON Schema accepts. `known` gives those that only the product's records can supply, by field name. */
export const goodValue = (given, known, name = '') => {
  const schema = firstForm(given)
  const choices = schema.enum ?? ('const' in schema ? [schema.const] : undefined)
  if (choices) {
    return choices.includes(known[name]) ? known[name] : choices[0]
  }
  if (name in known) {
    return known[name]
  }
  switch (typeOf(schema)) {
    case 'object':
      return Object.fromEntries((schema.required ?? []).map((field) => [field, goodValue(schema.properties[field], known, field)]))
    case 'array':
      return [goodValue(schema.items, known)]
    case 'string':
      return 'Example'
    case 'boolean':
      return true
    default:
      return Math.max(1, schema.minimum ?? 1)
  }
}

/** Copies of a good value, each with one field, at any depth, made bad or pushed to an edge. */
export const badValues = (given, known, name = '', good = goodValue(given, known, name)) => {
  const schema = firstForm(given)
  const edges = [schema.minimum, schema.maximum, schema.maxLength && '🙂'.repeat(schema.maxLength / 2)].filter((edge) => edge !== undefined)
  switch (typeOf(schema)) {
    case 'object':
      return [...wrongTypes, ...Object.entries(schema.properties ?? {}).flatMap(([field, inner]) =>
        badValues(inner, known, field, good[field]).map((value) => ({ ...good, [field]: value })))]
    case 'array':
      return [
        ...wrongTypes,
        Array(2).fill(good[0]),
        Array(400).fill(good[0]),
        ...badValues(schema.items, known, '', good[0]).map((item) => [item]),
      ]
    case 'string':
      return [
        ...wrongTypes,
        ...(schema.enum ? [...schema.enum, 'constructor'] : badTexts),
        ...edges,
        ...(name === 'cursor' ? forgedCursors : []),
      ]
    default:
      return [...wrongTypes, ...badNumbers, ...edges]
  }
}

const inUrl = (value) =>
  encodeURIComponent(String(typeof value === 'object' ? JSON.stringify(value) : (rawJson[value] ?? value)).toWellFormed())

/** A query string or form, in which a list repeats its name and an object uses brackets. */
export const toFields = (values) => Object.entries(values ?? {}).flatMap(([name, value]) => {
  if (Array.isArray(value)) {
    return [`${name}=a`, `${name}=b`]
  }
  return value === undefined ? [] : `${name}${value instanceof Object ? '[$gt]' : ''}=${inUrl(value)}`
}).join('&')

export const badSegments = [...badTexts, ...badNumbers].map(inUrl).filter(Boolean).concat('%E0', '%')
