import { createPrivateKey, createPublicKey, generateKeyPairSync, randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import express from 'express'
import { jwtVerify, SignJWT } from 'jose'
import { connectProviders, providers } from '@/gateways/identity'
import { clock } from '@/utils/clock'

const APPLE = 'https://appleid.apple.com'
const APP_ID = 'com.example.sharedloanrental'
const defaults = {
  apple: { iss: APPLE, aud: APP_ID },
  google: { iss: 'https://accounts.google.com', aud: 'web-client' },
}

// By way of text, since Node 20 can deadlock while it exports the very key object that it generated.
const newKeyPair = (type, options) => {
  const asText = { privateKeyEncoding: { type: 'pkcs8', format: 'pem' }, publicKeyEncoding: { type: 'spki', format: 'pem' } }
  const { privateKey, publicKey } = generateKeyPairSync(type, { ...options, ...asText })
  return { privateKey: createPrivateKey(privateKey), publicKey: createPublicKey(publicKey) }
}

export const newSigningKey = () => newKeyPair('rsa', { modulusLength: 2048 })

/** Stands in for Apple and Google on loopback: their keys, and Apple's token and revoke routes. */
export const useIdentityProviders = () => {
  const signing = newSigningKey()
  const team = newKeyPair('ec', { namedCurve: 'P-256' })
  let listener, folder

  const standIn = {
    /** While true, every route answers 503. */
    down: false,
    revoked: [],
    settings: {},

    /** Starts the gateways again from these settings, as a new server would. */
    configure: (settings) => {
      const before = process.env
      process.env = { ...before, ...settings }
      try {
        Object.assign(providers, connectProviders())
      } finally {
        process.env = before
      }
    },

    /** A sign-in request's body. */
    proof: async (provider, claims = {}, key = signing.privateKey) => {
      const nonce = randomUUID()
      const exp = Math.floor(clock.now().getTime() / 1000) + 600
      const token = await new SignJWT({ ...defaults[provider], sub: randomUUID(), exp, nonce, ...claims })
        .setProtectedHeader({ alg: 'RS256', kid: 'one' })
        .sign(key)
      return { token, nonce }
    },
  }

  const requireTeam = async ({ body }, _res, next) => {
    const { protectedHeader } = await jwtVerify(body.client_secret, team.publicKey, {
      issuer: 'TEAM123456',
      subject: APP_ID,
      audience: APPLE,
    })
    next(body.client_id === APP_ID && protectedHeader.kid === 'KEY1234567' ? undefined : new Error('invalid_client'))
  }

  const app = express()
    .use(express.urlencoded(), (_req, res, next) => (standIn.down ? res.sendStatus(503) : next()))
    .get('/auth/keys', (_req, res) =>
      res.json({ keys: [{ ...signing.publicKey.export({ format: 'jwk' }), kid: 'one', alg: 'RS256', use: 'sig' }] }))
    .post('/auth/token', requireTeam, ({ body }, res) =>
      body.grant_type === 'authorization_code' && body.code !== 'spent'
        ? res.json({ refresh_token: `grant-for-${body.code}` })
        : res.status(400).json({ error: 'invalid_grant' }))
    .post('/auth/revoke', requireTeam, ({ body }, res) => {
      standIn.revoked.push(body.token)
      res.end()
    })

  beforeAll(async () => {
    listener = app.listen(0, '127.0.0.1')
    await once(listener, 'listening')
    folder = mkdtempSync(path.join(tmpdir(), 'apple-key-'))
    writeFileSync(path.join(folder, 'key.p8'), team.privateKey.export({ format: 'pem', type: 'pkcs8' }))
    const url = `http://127.0.0.1:${listener.address().port}`
    standIn.settings = {
      APP_ID,
      APPLE_TEAM_ID: 'TEAM123456',
      APPLE_KEY_ID: 'KEY1234567',
      APPLE_KEY_FILE: path.join(folder, 'key.p8'),
      APPLE_AUTH_URL: url,
      GOOGLE_WEB_CLIENT_ID: 'web-client',
      GOOGLE_IOS_CLIENT_ID: 'ios-client',
      GOOGLE_KEYS_URL: `${url}/auth/keys`,
    }
  })
  beforeEach(() => {
    standIn.down = false
    standIn.configure(standIn.settings)
  })
  afterAll(() => {
    listener.close().closeAllConnections()
    rmSync(folder, { recursive: true })
  })
  return standIn
}
