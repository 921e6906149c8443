import { useState } from 'react'
import type { DefaultValues, FieldValues } from 'react-hook-form'
import type { z } from 'zod'
import { MAX_PROOFS } from '@slr/contract'
import { useAction } from '../useAction'
import { useUploads } from '../useUploads'
import { useZodForm } from '../useZodForm'

interface MoveFormOptions<Values extends FieldValues, Body> {
  dealId: string
  schema: z.ZodType<Body, Values>
  start: DefaultValues<NoInfer<Values>>
  /** Whoever pays adds proof, and whoever is paid a receipt. */
  paysOut?: boolean
  send: (body: Body & { proofIds: string[] }) => Promise<unknown>
  onDone: () => void
}

/** The inputs and files of one move. */
export const useMoveForm = <Values extends FieldValues, Body extends object>(options: MoveFormOptions<Values, Body>) => {
  const { dealId, schema, start, paysOut = false, onDone } = options
  const form = useZodForm(schema, start)
  const files = useUploads({ kind: paysOut ? 'proof' : 'receipt', refId: dealId, max: MAX_PROOFS })

  // It sends on the terms that it opened with, until a refusal has said that they changed. What was typed stays.
  const [sendAsOpened, setSendAsOpened] = useState<typeof options.send | undefined>(() => options.send)
  const move = useAction((body: Body) => (sendAsOpened ?? options.send)({ ...body, proofIds: files.ids }), {
    form,
    onDone,
    onFailure: ({ reason }) => void (reason === 'stale_terms' && setSendAsOpened(undefined)),
  })
  return { form, files, paysOut, busy: move.busy, submit: form.handleSubmit(move.run) }
}
