import { failedWith, fetchEndpoint, sharedRenewal, signedInAs, type ApiError } from '@slr/client/core'
import { authApi, type BodyInput, type Endpoint, type ParamsOf, type QueryInput, type ResponseOf } from '@slr/contract'
import { problemTexts } from '@slr/lang'
import { useLanguageStore } from '@/stores/language'
import { useSession } from '@/stores/session'

export interface Input<E extends Endpoint> {
  params?: ParamsOf<E>
  query?: QueryInput<E>
  body?: BodyInput<E>
  idempotencyKey?: string
}

const renew = sharedRenewal(async (rejectedToken) => {
  const { session } = useSession.getState()
  if (session?.accessToken !== rejectedToken) {
    return
  }
  try {
    useSession.setState({ session: await call(authApi.refresh, { body: { refreshToken: session.refreshToken } }) })
  } catch (error) {
    if (failedWith(error, 'unauthenticated')) {
      useSession.setState({ session: null })
    }
    throw error
  }
})

const authorised = signedInAs(() => useSession.getState().session, renew)

/** It fails with an ApiError whose message is ready to show. */
const send = <E extends Endpoint>(endpoint: E, { idempotencyKey, ...input }: Input<E>) => {
  const { language } = useLanguageStore.getState()
  const headers = { 'Accept-Language': language, ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }) }
  return authorised(endpoint, (credentials) => fetchEndpoint('', endpoint, { ...input, headers: { ...headers, ...credentials } })).catch(
    (error: ApiError) => {
      const { fields = {}, message = problemTexts(language, error.reason === 'network' ? 'unavailable' : error.reason) }
        = error.refusal ?? {}
      throw Object.assign(error, { message: Object.values(fields)[0] ?? message })
    },
  )
}

/** Calls an endpoint of the contract and gives its JSON answer. */
export const call = async <E extends Endpoint>(endpoint: E, input: Input<E> = {}): Promise<ResponseOf<E>> => {
  const response = await send(endpoint, input)
  return endpoint.response ? response.json() : (undefined as ResponseOf<E>)
}

/** Calls an endpoint that answers with a file. */
export const download = async <E extends Endpoint>(endpoint: E, input: Input<E>) => (await send(endpoint, input)).blob()
