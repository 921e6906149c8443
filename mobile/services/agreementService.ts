import { agreementApi, type Signing } from '@slr/contract'
import { call, download } from './call'

export const agreementService = {
  get: (id: string, version?: number) => call(agreementApi.get, { params: { id }, query: { version } }),
  sign: (id: string, body: Signing) => call(agreementApi.sign, { params: { id }, body }),
  pdf: (id: string, version: number) => download(agreementApi.pdf, { params: { id }, query: { version } }),
}
