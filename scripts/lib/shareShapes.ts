import { parse } from 'acorn'
import { simple as visit } from 'acorn-walk'

/**
 * Puts an empty spread before each one that opens an object, which changes no result. In Node 20, `{ ...a, b }` gets a
 * hidden class of its own every time it is made, so it is slow to make, to read and to collect. The MongoDB driver is full of them.
 */
export const shareShapes = (code: string) => {
  const cuts = [0]
  visit(parse(code, { ecmaVersion: 'latest', sourceType: 'module' }), {
    ObjectExpression: ({ properties: [first] }) => first?.type === 'SpreadElement' && cuts.push(first.start),
  })
  return cuts.sort((a, b) => a - b).map((start, n) => code.slice(start, cuts[n + 1])).join('...null,')
}
