import { randomUUID } from 'node:crypto'

// Each test file gets a database of its own on the run's one mongod.
Object.assign(process.env, {
  MONGODB_URI: process.env.TEST_MONGODB_URI.replace(/\/[^/?]*(\?|$)(?!.*\/)/, `/test-${randomUUID()}$1`),
  PORT: '0',
  HOST: '127.0.0.1',
  PUBLIC_URL: 'http://localhost:4000',
  SECRET_KEY: 'a key that only these tests ever use',
  RATE_LIMIT_FACTOR: '1',
  LOG_LEVEL: 'error',
})
