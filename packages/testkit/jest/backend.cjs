const http = require('node:http')

const send = (url, method, headers, body) => new Promise((resolve, reject) => {
  http.request(url, { method, headers, agent: false }, (response) => {
    let text = ''
    response.setEncoding('utf8').on('data', (chunk) => {
      text += chunk
    }).on('end', () => response.statusCode < 300 ? resolve(text ? JSON.parse(text) : undefined) : reject(new Error(`${response.statusCode} ${text}`)))
  }).on('error', reject).end(body === undefined ? undefined : JSON.stringify(body))
})

const ask = (...words) => send(process.env.TEST_CONTROL_URL, 'POST', {}, words)

/** A new account with its tokens, and `call(method, path, body)` to act as it behind the app's back. */
exports.signUp = async (name, profile = {}) => {
  const account = await ask('signUp', name, profile)
  const headers = { authorization: `Bearer ${account.accessToken}`, 'content-type': 'application/json' }
  return { ...account, call: (method, path, body) => send(process.env.TEST_SERVER_URL + path, method, headers, body) }
}

/** The oldest unread mail to an address: `{ subject, text, link, token }`. */
exports.nextMail = (address) => ask('nextMail', address)

exports.staff = (...words) => ask('staff', ...words)
