import { expect } from '@playwright/test'
import type { Client } from '@slr/client'
import { documentApi, loanApi, loanMoveApi } from '@slr/contract'
import { photo } from './checks'

interface Party {
  username: string
  api: Client
}

/** Takes a loan of two installments from request to repaid through the API, with a photo as proof of each. */
export const requestAndRepay = async (borrower: Party, lender: Party, amountMinor = 30_001) => {
  const startDate = new Date().toISOString().slice(0, 10)
  const terms = { amountMinor, currency: 'EUR', startDate, installmentCount: 2, interval: 'month' } as const
  const { id } = await borrower.api(loanApi.create, { body: { ...terms, role: 'borrower', counterpartyUsername: lender.username } })
  await lender.api(loanMoveApi.approve, { params: { id } })
  await lender.api(loanMoveApi['funds-sent'], { params: { id } })
  await borrower.api(loanMoveApi['funds-received'], { params: { id } })
  for (const index of [0, 1]) {
    const proof = await borrower.api(documentApi.upload, { body: { kind: 'proof', refId: id }, file: (await photo()).buffer })
    await borrower.api(loanMoveApi.paid, { params: { id, index }, body: { proofIds: [proof.id] } })
    await lender.api(loanMoveApi.confirm, { params: { id, index } })
  }
  const loan = await lender.api(loanApi.get, { params: { id } })
  expect(loan).toMatchObject({ state: 'completed', balanceMinor: 0, paidMinor: amountMinor })
  return loan
}
