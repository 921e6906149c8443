// Preloaded into a server, it moves that process's clock by the milliseconds that the file CLOCK_SHIFT_FILE holds.
const { readFileSync } = require('node:fs')

const realNow = Date.now
const now = () => realNow() + Number(readFileSync(process.env.CLOCK_SHIFT_FILE, 'utf8'))

globalThis.Date = new Proxy(Date, {
  construct: (RealDate, values, target) => Reflect.construct(RealDate, values.length > 0 ? values : [now()], target),
  get: (RealDate, name) => (name === 'now' ? now : RealDate[name]),
})
