import { payToApi, type PayToChange } from '@slr/contract'
import { call } from './call'

export const payToService = {
  own: () => call(payToApi.own),
  change: (body: PayToChange) => call(payToApi.change, { body }),
  onDeal: (id: string) => call(payToApi.onDeal, { params: { id } }),
}
