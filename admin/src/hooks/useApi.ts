import { useEffect, useRef, useState } from 'react'
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { nanoid } from 'nanoid'
import type { Endpoint, ResponseOf } from '@slr/contract'
import { call, download, type Input } from '@/services/api'

/** Reads an endpoint, and keeps reading it every `everyMs` if that is given. */
export const useRead = <E extends Endpoint>(endpoint: E, input: Input<E> = {}, everyMs?: number) =>
  useQuery({ queryKey: ['read', endpoint.path, input], queryFn: () => call(endpoint, input), refetchInterval: everyMs })

/** Writes to an endpoint, then refreshes whatever is on screen. A request that is repeated until it succeeds has one effect. */
export const useWrite = <E extends Endpoint>(endpoint: E) => {
  const client = useQueryClient()
  const keys = useRef(new Map<string, string>())
  return useMutation<ResponseOf<E>, Error, Input<E>>({
    mutationFn: async (input) => {
      const request = JSON.stringify([endpoint.path, input])
      const idempotencyKey = keys.current.get(request) ?? nanoid()
      keys.current.set(request, idempotencyKey)
      const answer = await call(endpoint, { ...input, idempotencyKey })
      keys.current.clear()
      return answer
    },
    onSettled: () => void client.invalidateQueries({ queryKey: ['read'] }),
  })
}

/** Fetches a file once, and forgets it as soon as it leaves the screen. */
export const useFile = <E extends Endpoint>(endpoint: E, input: Input<E>) =>
  useQuery({ queryKey: ['file', endpoint.path, input], queryFn: () => download(endpoint, input), staleTime: Infinity, gcTime: 0 })

/** An address for a fetched file that lasts as long as the component. */
export const useObjectUrl = (blob: Blob | undefined) => {
  const [url, setUrl] = useState<string>()
  useEffect(() => {
    const created = blob && URL.createObjectURL(blob)
    setUrl(created)
    return () => URL.revokeObjectURL(created ?? '')
  }, [blob])
  return url
}
