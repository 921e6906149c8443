import winston from 'winston'
import { settings } from './env'

/** JSON lines. Never pass it a token, an email address, a URL or a person's text. */
export const logger = winston.createLogger({
  level: settings.LOG_LEVEL,
  format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
  transports: [new winston.transports.Console()],
})

/** An error's kind and place without its message, which can quote the data that caused it. */
export const errorFacts = (error: unknown) => error instanceof Error
  ? {
      error: error.name,
      code: 'code' in error ? error.code : undefined,
      stack: error.stack?.split('\n').filter((line) => line.startsWith('    at ')).slice(0, 8).map((line) => line.trim()),
    }
  : { error: typeof error }
