import { Router, type RequestHandler } from 'express'
import expressStaticGzip from 'express-static-gzip'
import helmet from 'helmet'
import { settings } from '@/config/env'
import { projectFile } from '@/config/paths'

const SELF = '\'self\''
const NONE = '\'none\''

// Both bundlers put a hash of the content in the names under these folders.
const hashedFile = /[\\/]dist[\\/](_expo[\\/]static|assets)[\\/]/

interface Allowances {
  connectTo?: string[]
  webAssembly?: boolean
}

const policy = ({ connectTo = [], webAssembly }: Allowances) => helmet.contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: [SELF],
    scriptSrc: webAssembly ? [SELF, '\'wasm-unsafe-eval\''] : [SELF],
    // React Native Web and MUI write their styles at run time.
    styleSrc: [SELF, '\'unsafe-inline\''],
    imgSrc: [SELF, 'blob:', 'data:'],
    fontSrc: [SELF, 'data:'],
    frameSrc: ['blob:'],
    connectSrc: [SELF, 'blob:', 'data:', settings.PUBLIC_URL, settings.PUBLIC_URL.replace(/^http/, 'ws'), ...connectTo],
    objectSrc: ['blob:'],
    baseUri: [NONE],
    formAction: [SELF],
    frameAncestors: [NONE],
  },
})

const toIndex: RequestHandler = (req, _res, next) => {
  if (/\.\w+$/.test(req.path)) {
    return next('router')
  }
  req.url = '/index.html'
  next()
}

/** Serves a single-page app's build, compressed ahead of time. An address that names no file gets the page itself. */
export const serveBuild = (folder: string, allowances: Allowances) => {
  const files = expressStaticGzip(projectFile(folder), {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      setHeaders: (res, file) => res.setHeader('Cache-Control', hashedFile.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache'),
    },
  })
  return Router().use(policy(allowances), files, toIndex, files)
}
