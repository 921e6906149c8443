import type { payToApi } from '@slr/contract'
import { presentPayTo } from '@/presenters/payTo'
import { changePayTo } from '@/services/payTo/changePayTo'
import { readPayToOnDeal, readPayToVersions } from '@/services/payTo/readPayTo'
import type { Handler } from './handler'

type Api = typeof payToApi

export const own: Handler<Api['own']> = async ({ user }) => presentPayTo((await readPayToVersions(user._id))[0])

export const change: Handler<Api['change']> = async ({ tx, user, body }) => presentPayTo(await changePayTo(tx, user._id, body))

export const onDeal: Handler<Api['onDeal']> = async ({ params, user }) => {
  const { version, isChanged } = await readPayToOnDeal(params.id, user._id)
  return presentPayTo(version, isChanged)
}
