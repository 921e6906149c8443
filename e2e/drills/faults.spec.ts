import path from 'node:path'
import { expect } from '@playwright/test'
import { createClient } from '@slr/client'
import { chatApi, documentApi, eventApi, inboxApi, loanApi, notificationApi, rentalApi } from '@slr/contract'
import { rangesOverlap } from '@slr/rules'
import { startServerProcess, startStack, waitUntil } from '@slr/testkit'
import { photo } from '../support/checks'
import { test } from '../support/scratch'
import { startCluster } from './faults/cluster'
import { askForLinks, chat, raceForDates, repayLoans } from './faults/load'

const wholeLoan = [
  'loan_offered',
  'loan_approved',
  'funds_sent',
  'funds_received',
  'payment_marked',
  'payment_confirmed',
  'payment_marked',
  'payment_confirmed',
]

const listAll = async ({ api }, endpoint, params?) => {
  const items = []
  let cursor
  do {
    const page = await api(endpoint, { params, query: { limit: 100, cursor } })
    items.push(...page.items)
    cursor = page.nextCursor
  } while (cursor)
  return items
}

const primaryOf = async (members) => {
  let leads = []
  await waitUntil('a primary', async () => (leads = await Promise.all(members.map((member) => member.isPrimary()))).includes(true))
  return members[leads.indexOf(true)]
}

/** Each fault lasts until the load has made `stride` more writes through it. */
const injectFaults = async (cluster, sockets, stride, pass, { backup, uploader }) => {
  const { stack: { database: { members }, mailbox }, relay, servers, tally } = cluster
  const progress = () => {
    const goal = tally.writes + stride
    return waitUntil('the load to go on', () => tally.writes >= goal)
  }

  await test.step('stall mail and the relay, and kill a server that is waiting for them', async () => {
    await progress()
    let release
    relay.stall = new Promise((resolve) => release = resolve)
    await Promise.all([mailbox.stallUntil(relay.stall), progress()])
    await servers[pass % 2].stop('SIGKILL')
    await progress()
    release()
    await cluster.restartServer(pass % 2)
  })

  await test.step('drop every socket', async () => {
    sockets.forEach((socket) => socket.terminate())
    await progress()
  })

  if (pass === 0) {
    await test.step('make a backup', () => cluster.stack.staff('backup', backup))

    // No disk is large enough for this reserve, so the server finds the database's disk full.
    await test.step('send the load through a server that finds the disk full', async () => {
      const full = await startServerProcess({ ...cluster.stack.settings, PUBLIC_URL: cluster.stack.url, MIN_FREE_DISK_MB: '1e12' })
      cluster.serveRecordsFrom(full.url)
      const upload = createClient(full.url, uploader.accessToken)(documentApi.upload, {
        body: { kind: 'proof' },
        file: (await photo()).buffer,
      })
      await expect(upload).rejects.toMatchObject({ status: 413 })
      await progress()
      cluster.serveRecordsFrom(undefined)
      await full.stop()
    })
  } else {
    // Like a cut network: connections stay open, and nothing answers. It is slow, so the short form goes without.
    await test.step('freeze the primary until another leads', async () => {
      const frozen = await primaryOf(members)
      frozen.freeze()
      await progress()
      frozen.thaw()
      await waitUntil('it to step down', async () => !await frozen.isPrimary())
    })
  }

  await test.step('kill the primary, then its successor, which leaves no majority', async () => {
    const first = await primaryOf(members)
    await first.kill()
    await progress()
    const second = await primaryOf(members)
    await second.kill()
    await expect.poll(() => Promise.all(servers.map(async ({ url }) => (await fetch(`${url}/listings`)).status))).toEqual([503, 503])
    await Promise.all([first.start(), second.start()])
    await progress()
  })
}

const forms = { short: { passes: 1, stride: 30, pairCount: 2 }, long: { passes: 4, stride: 100, pairCount: 6 } }

for (const [form, { passes, stride, pairCount }] of Object.entries(forms)) {
  test(`nothing acknowledged is lost or doubled, ${form} form`, async ({ folder, using }) => {
    const cluster = await using(startCluster())
    const { stack, relay, tally } = cluster
    const people = []
    const join = async (name) => {
      const account = await stack.signUp(name)
      const person = { ...account, api: cluster.clientFor(account.accessToken) }
      await person.api(notificationApi.addPushToken, { body: { token: `phone-${person.username}`, platform: 'android' } })
      people.push(person)
      return person
    }
    const pairs = await Promise.all(Array.from({ length: pairCount }, () => Promise.all([join('borrower'), join('lender')])))
    const [owner, talker, listener, ...renters] = await Promise.all(['owner', 'talker', 'listener', 'renter', 'renter'].map(join))
    await Promise.all([owner, ...renters].map(({ username }) => stack.staff('grant-pro', username)))

    const backup = path.join(folder, 'under-load.gz')
    let busy = true
    const isBusy = () => busy
    const sockets = new Set()
    const [loanIds, races, thread, emails] = await Promise.all([
      Promise.all(pairs.map(([borrower, lender]) => repayLoans(borrower, lender, isBusy))),
      raceForDates(owner, renters, isBusy),
      chat(cluster, talker, listener, sockets, isBusy),
      askForLinks(cluster, isBusy),
      (async () => {
        for (let pass = 0; pass < passes; pass += 1) {
          await injectFaults(cluster, sockets, stride, pass, { backup, uploader: owner })
        }
        busy = false
      })(),
    ])

    await test.step('every loan is there once, with each move once, and adds up for both', async () => {
      for (const [position, [borrower, lender]] of pairs.entries()) {
        for (const person of [borrower, lender]) {
          const loans = await listAll(person, loanApi.list)
          expect(loans.map(({ id }) => id).sort()).toEqual(loanIds[position].sort())
          for (const params of loans) {
            const { amountMinor, feesMinor, paidMinor, forgivenMinor, balanceMinor, payments } = await person.api(loanApi.get, { params })
            expect(paidMinor + forgivenMinor + balanceMinor).toBe(amountMinor + feesMinor)
            expect(payments.map((payment) => payment.amountMinor).sort()).toEqual([15_000, 15_001])
          }
          expect((await person.api(inboxApi.list)).count).toBe(0)
        }
        for (const id of loanIds[position]) {
          expect((await listAll(lender, eventApi.loan, { id })).map(({ type }) => type).sort()).toEqual([...wholeLoan].sort())
        }
      }
    })

    await test.step('the backup holds whole moves, with their files', async () => {
      const copy = await using(startStack({ SECRET_KEY: stack.settings.SECRET_KEY }))
      await copy.staff('restore', backup)
      const lender = { api: createClient(copy.url, pairs[0][1].accessToken) }
      const loans = await listAll(lender, loanApi.list)
      expect(loans.length).toBeGreaterThan(0)
      for (const { id } of loans) {
        const { payments, installments } = await lender.api(loanApi.get, { params: { id } })
        const types = (await listAll(lender, eventApi.loan, { id })).map(({ type }) => type)
        expect(types.filter((type) => type === 'payment_marked')).toHaveLength(payments.length)
        await Promise.all(installments.flatMap(({ proofIds }) => proofIds).map((id) => lender.api(documentApi.file, { params: { id } })))
      }
    })

    await test.step('no dates are booked twice', async () => {
      races.forEach((race) => expect(race).toEqual({ won: [expect.any(String)], refused: [409] }))
      const rentals = await listAll(owner, rentalApi.list)
      const booked = rentals.filter(({ step }) => step === 'approved')
      expect(rentals).toHaveLength(races.length * 2)
      expect(booked.map(({ id }) => id).sort()).toEqual(races.flatMap(({ won }) => won).sort())
      expect(booked.filter((one) => booked.some((other) => one !== other && rangesOverlap(one, other)))).toEqual([])
    })

    await test.step('every message is there once and in order, and every mail came', async () => {
      const messages = (await listAll(listener, chatApi.messages, { id: thread.threadId })).sort((a, b) => a.number - b.number)
      expect(messages.map(({ text }) => text)).toEqual(Array.from({ length: thread.acked }, (_, n) => `Message ${n}`))
      await Promise.all(emails.map(stack.mailbox.next))
    })

    await test.step('every notification reached the relay', async () => {
      const due = await Promise.all(
        people.map(async (person) => (await listAll(person, notificationApi.list)).map(({ id }) => `phone-${person.username} ${id}`)),
      )
      const ofLoans = due.filter((_, position) => pairs.flat().includes(people[position])).flat()
      expect(ofLoans).toHaveLength(loanIds.flat().length * wholeLoan.length)
      await expect.poll(() => due.flat().filter((entry) => !relay.delivered.has(entry)), { timeout: 180_000 }).toEqual([])
      console.log(`${tally.writes} writes, ${tally.retries} retries, ${races.length} races, ${thread.acked} messages, ${due.flat().length} notifications`)
    })
    expect(tally.internalErrors, cluster.logs()).toEqual([])
    expect(cluster.logs()).not.toContain('A request ran out of time')
  })
}
