import { hidingApi, storageApi } from '@slr/contract'
import { call } from './call'

export const boundsService = {
  storage: () => call(storageApi.get),
  setHidden: (id: string, hidden: boolean) => call(hidden ? hidingApi.hide : hidingApi.show, { params: { id } }),
}
