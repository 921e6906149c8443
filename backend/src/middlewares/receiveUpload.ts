import { createHash } from 'node:crypto'
import type { Request, RequestHandler } from 'express'
import multer from 'multer'
import { invalidField, MAX_FILE_BYTES, Refusal, type FileType } from '@slr/contract'
import { openSpool, type Spool } from '@/gateways/spool'
import { HEAD_BYTES, typeOfFile } from '@/services/document/checkFile'
import type { ReceivedFile } from '@/services/document/storeDocument'

/** Room for the fields and the multipart framing. */
const FORM_BYTES = 64 * 1024

const received = new WeakMap<Request, ReceivedFile>()

const tooLarge = () => new Refusal('too_large', 'file_too_large', { field: 'file' })
const missing = () => invalidField('file', 'file_missing')

/** Copies a file to its spool, and stops at the first chunk that shows a wrong type or too many bytes. */
const take = async ({ stream, mimetype, originalname }: Express.Multer.File, spool: Spool) => {
  const claimsPdf = mimetype === 'application/pdf' || /\.pdf$/i.test(originalname)
  const hash = createHash('sha256')
  let head = Buffer.alloc(0)
  let type: FileType | undefined
  let size = 0
  for await (const chunk of stream.iterator({ destroyOnReturn: false })) {
    size += chunk.length
    if (size > MAX_FILE_BYTES) {
      throw tooLarge()
    }
    if (!type) {
      head = Buffer.concat([head, chunk])
      type = head.length >= HEAD_BYTES ? typeOfFile(head, claimsPdf) : undefined
    }
    hash.update(chunk)
    await spool.append(chunk)
  }
  return { type: type ?? typeOfFile(head, claimsPdf), size, digest: hash.digest('hex') }
}

/** Reads a multipart body with one file. A refusal is sent at once, and the rest of the body is thrown away as it arrives. */
export const receiveUpload: RequestHandler = async (req, res, next) => {
  if (Number(req.headers['content-length']) > MAX_FILE_BYTES + FORM_BYTES) {
    return next(tooLarge())
  }
  const gone = new Promise((resolve) => res.once('close', resolve))
  try {
    const spool = await openSpool()
    void gone.then(spool.close)
    const read = (room: Buffer) => (res.closed ? Promise.reject(missing()) : spool.read(room))

    await new Promise<void>((resolve, reject) => {
      const storage: multer.StorageEngine = {
        _handleFile: (_req, file, done) => void take(file, spool).then(({ type, size, digest }) => {
          received.set(req, { type, size, read })
          // Named by its content, so that an Idempotency-Key cannot take one file for another.
          done(null, { filename: digest })
        }, (error: Error) => {
          // Multer itself would wait for the end of the body before reporting this.
          reject(file.stream.errored || res.closed ? missing() : error)
          done(error)
        }),
        _removeFile: (_req, _file, done) => done(null),
      }
      const parse = multer({ storage, limits: { files: 1, fields: 8, fieldSize: 1024, fieldNestingDepth: 0 } }).single('file')
      parse(req, res, (error?: unknown) => (error || !received.has(req) ? reject(missing()) : resolve()))
    })
    next()
  } catch (error) {
    next(error)
  }
}

/** The file of a request that `receiveUpload` has read. */
export const receivedFile = (req: Request) => {
  const file = received.get(req)
  if (!file) {
    throw missing()
  }
  return file
}
