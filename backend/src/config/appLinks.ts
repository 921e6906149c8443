import { z } from 'zod'
import { readSettings } from './env'

const fingerprint = z
  .string()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be SHA-256 fingerprints such as 14:6D:E9:…, separated by commas')

/** What ties this server's links to the phone app. The app is built with the same values. */
export const appLinkSettings = readSettings(z.object({
  APP_ID: z.string().regex(/^[A-Za-z]\w*(\.[A-Za-z]\w*)+$/, 'must look like com.example.app').optional(),
  APPLE_TEAM_ID: z.string().regex(/^[A-Z0-9]{10}$/, 'must be ten capital letters or digits').optional(),
  ANDROID_CERT_SHA256: z.string().transform((list) => list.toUpperCase().split(/\s*,\s*/)).pipe(z.array(fingerprint)).optional(),
  APP_STORE_URL: z.httpUrl().optional(),
  PLAY_STORE_URL: z.httpUrl().optional(),
}))
