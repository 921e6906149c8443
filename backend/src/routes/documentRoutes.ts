import { documentApi, storageApi } from '@slr/contract'
import * as documentController from '@/controllers/documentController'
import { receiveUpload } from '@/middlewares/receiveUpload'
import { images } from '@/middlewares/shares'
import { defineLimit } from '@/utils/rateLimit'
import { route } from './route'

const uploads = defineLimit({ name: 'uploads', points: 300, seconds: 3600 })

export const documentRoutes = [
  route(documentApi.upload, documentController.upload, {
    admit: ({ user }) => uploads(user._id).then(documentController.requireDisk),
    readBody: receiveUpload,
    prepare: documentController.store,
    turns: images,
  }),
  route(documentApi.file, documentController.file),
  route(storageApi.get, documentController.storage),
]
