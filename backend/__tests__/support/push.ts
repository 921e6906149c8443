import { createDecipheriv, createECDH, hkdfSync, randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { createServer as createSecureServer, globalAgent } from 'node:https'
import { buffer } from 'node:stream/consumers'
import { generate } from 'selfsigned'
import { WebSocket } from 'ws'
import { transact } from '@/models/transaction'
import { startSession } from '@/services/auth/sessions'
import { eventually } from './server'

export const certificate = () => generate([{ name: 'commonName', value: 'localhost' }], {
  keyType: 'ec',
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
})

/** A loopback server that keeps what is posted to it. `answer` gives a status, or nothing to hang. */
export const openReceiver = async ({ secure = false } = {}) => {
  const pem = secure && await certificate()
  const listen = async (req, res) => {
    const request = { path: req.url, headers: req.headers, body: await buffer(req), at: Date.now() }
    receiver.requests.push(request)
    const status = receiver.answer(request)
    if (status) {
      res.writeHead(status).end()
    }
  }
  const server = pem ? createSecureServer({ key: pem.private, cert: pem.cert }, listen) : createServer(listen)
  await once(server.listen(0, '127.0.0.1'), 'listening')
  if (pem) {
    globalAgent.options.ca = pem.cert
  }
  const { port } = server.address()
  const receiver = {
    port,
    url: `${secure ? 'https' : 'http'}://127.0.0.1:${port}`,
    requests: [],
    answer: (_request) => 201,
    hangUp: () => server.closeAllConnections(),
    close: () => server.close().closeAllConnections(),
  }
  return receiver
}

/** A browser's side of a Web Push subscription, which decrypts as RFC 8291 says. */
export const subscribe = (endpoint) => {
  const ecdh = createECDH('prime256v1')
  const publicKey = ecdh.generateKeys()
  const auth = randomBytes(16)
  const derive = (secret, salt, info, length) => Buffer.from(hkdfSync('sha256', secret, salt, info, length))
  return {
    token: JSON.stringify({
      endpoint,
      expirationTime: null,
      keys: { p256dh: publicKey.toString('base64url'), auth: auth.toString('base64url') },
    }),
    decrypt: (body) => {
      const [salt, senderKey, sealed] = [body.subarray(0, 16), body.subarray(21, 86), body.subarray(86)]
      const secret = derive(ecdh.computeSecret(senderKey), auth, Buffer.concat([Buffer.from('WebPush: info\0'), publicKey, senderKey]), 32)
      const decipher = createDecipheriv(
        'aes-128-gcm',
        derive(secret, salt, 'Content-Encoding: aes128gcm\0', 16),
        derive(secret, salt, 'Content-Encoding: nonce\0', 12),
      )
      decipher.setAuthTag(sealed.subarray(-16))
      const padded = Buffer.concat([decipher.update(sealed.subarray(0, -16)), decipher.final()])
      return JSON.parse(padded.subarray(0, padded.lastIndexOf(2)).toString())
    },
  }
}

/** Opens `/ws`, signed in if there is a token. */
export const openSocket = async (url, token) => {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`)
  const frames = []
  const closed = new Promise((resolve) => socket.on('close', resolve))
  socket.on('message', (data) => frames.push(JSON.parse(data))).on('error', () => undefined)
  await once(socket, 'open')
  const line = {
    socket,
    frames,
    closed,
    send: (frame) => socket.send(JSON.stringify(frame)),
    sees: (frame) => eventually(() => expect(frames).toEqual(expect.arrayContaining([expect.objectContaining(frame)]))),
  }
  if (token) {
    line.send({ type: 'auth', token })
    await line.sees({ type: 'ready' })
  }
  return line
}

/** The same person signed in on another device. */
export const otherDevice = async (server, person) => {
  const session = await transact((tx) => startSession(tx, person.user))
  return { ...session, ...server.withToken(session.accessToken) }
}
