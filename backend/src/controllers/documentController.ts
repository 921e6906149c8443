import type { documentApi, storageApi } from '@slr/contract'
import { receivedFile } from '@/middlewares/receiveUpload'
import { sendFile } from '@/presenters/file'
import { toAttachment } from '@/services/document/attachDocuments'
import { openDocument } from '@/services/document/openDocument'
import { placeUpload } from '@/services/document/placeUpload'
import { storageOf } from '@/services/document/room'
import { storeDocument } from '@/services/document/storeDocument'
import type { Call, Handler } from './handler'

export { requireDisk } from '@/services/document/room'

type Api = typeof documentApi

export const store = ({ user, body, req }: Call<Api['upload']>) => storeDocument(user._id, body.kind, receivedFile(req))

export const upload: Handler<Api['upload'], Awaited<ReturnType<typeof store>>> = async ({ tx, body, prepared: document }) => {
  if (body.refId) {
    await placeUpload(tx, document, body.refId)
  }
  return { ...toAttachment(document), storageKey: document.storageKey }
}

export const file: Handler<Api['file']> = async ({ user, params, res }) => sendFile(res, await openDocument(params.id, user._id))

export const storage: Handler<typeof storageApi.get> = ({ user }) => storageOf(user._id)
