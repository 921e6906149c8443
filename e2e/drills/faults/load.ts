import { setTimeout as sleep } from 'node:timers/promises'
import { WebSocket } from 'ws'
import { authApi, documentApi, listingApi, loanApi, loanMoveApi, rentalApi, rentalMoveApi } from '@slr/contract'
import { addDays } from '@slr/rules'
import { photo } from '../../support/checks'
import { requestAndRepay } from '../../support/loanLife'

// Each of these keeps one kind of work going while `isBusy()`, and gives what the servers acknowledged.

const today = () => new Date().toISOString().slice(0, 10)

export const repayLoans = async (borrower, lender, isBusy) => {
  const ids = []
  while (isBusy()) {
    ids.push((await requestAndRepay(borrower, lender)).id)
    await sleep(200)
  }
  return ids
}

/** Two renters ask for the same days, and the owner approves both at once, on different servers. */
export const raceForDates = async (owner, renters, isBusy) => {
  const cover = await owner.api(documentApi.upload, { body: { kind: 'other' }, file: (await photo()).buffer })
  const body = {
    type: 'item',
    title: 'Tent',
    photoKeys: [cover.storageKey],
    priceMinor: 900,
    currency: 'EUR',
    period: 'day',
    locationText: 'Exampleton',
  }
  const { id: listingId } = await owner.api(listingApi.create, { body })
  const races = []
  // Within the plan's 50 active transactions.
  while (isBusy() && races.length < 40) {
    const startDate = addDays(today(), 2 + races.length * 3)
    const requests = await Promise.all(
      renters.map(({ api }) => api(rentalApi.create, { body: { listingId, startDate, endDate: addDays(startDate, 3) } })),
    )
    const outcomes = await Promise.allSettled(requests.map(({ id }) => owner.api(rentalMoveApi.approve, { params: { id } })))
    races.push({ won: outcomes.flatMap(({ value }) => value?.id ?? []), refused: outcomes.flatMap(({ reason }) => reason?.status ?? []) })
    await sleep(600)
  }
  return races
}

/** Chats on the socket, resending whatever has no ack when it reconnects. */
export const chat = async (cluster, sender, other, sockets, isBusy) => {
  const terms = {
    role: 'lender',
    counterpartyUsername: other.username,
    amountMinor: 100,
    currency: 'EUR',
    startDate: today(),
    dueDate: addDays(today(), 90),
  }
  const { id: threadId } = await sender.api(loanApi.create, { body: terms })
  await other.api(loanMoveApi.approve, { params: { id: threadId } })
  let acked = 0
  let unacked = false

  while ((isBusy() || unacked) && !cluster.isStopped()) {
    const socket = new WebSocket(`${cluster.nextUrl().replace('http', 'ws')}/ws`)
    sockets.add(socket)
    const sendNext = () => {
      unacked ||= isBusy()
      return unacked
        ? socket.send(JSON.stringify({ type: 'send', threadId, clientId: `m${acked}`, text: `Message ${acked}` }))
        : socket.close()
    }
    socket
      .on('open', () => socket.send(JSON.stringify({ type: 'auth', token: sender.accessToken })))
      .on('error', () => undefined)
      .on('message', async (data) => {
        const { type } = JSON.parse(String(data))
        if (type === 'ack') {
          acked += 1
          unacked = false
          await sleep(150)
        }
        if (['ready', 'ack'].includes(type) && socket.readyState === WebSocket.OPEN) {
          sendNext()
        } else if (type === 'refused') {
          socket.close()
        }
      })
    await new Promise((resolve) => socket.once('close', resolve))
    sockets.delete(socket)
    await sleep(100)
  }
  return { threadId, acked }
}

export const askForLinks = async (cluster, isBusy) => {
  const emails = []
  while (isBusy()) {
    const email = `newcomer${emails.length}@example.com`
    await cluster.clientFor()(authApi.sendLink, { body: { email } })
    emails.push(email)
    await sleep(300)
  }
  return emails
}
