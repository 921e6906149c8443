import { Readable } from 'node:stream'
import { supportThreadId, type DealKind, type ownAccountApi, type PageQuery } from '@slr/contract'
import { dayIn, hasReceipt } from '@slr/rules'
import { writeZip, type ZipEntry } from '@/gateways/zip'
import { exportTexts } from '@/lang/export'
import type { DocumentRecord } from '@/models/Document'
import { extensions, isReaderGone } from '@/presenters/file'
import { presentOwnReport } from '@/presenters/report'
import { othersFilesOn, ownFilesOf } from '@/services/account/exportedFiles'
import { openDocument } from '@/services/document/openDocument'
import { listOwnReports } from '@/services/safety/fileReport'
import { clock } from '@/utils/clock'
import { mapPage } from '@/utils/paging'
import * as agreements from './agreementController'
import * as badges from './badgeController'
import * as chats from './chatController'
import * as deals from './dealController'
import { readerFor, unlessRefused, type Reader } from './exportReader'
import type { Call, Handler } from './handler'
import * as invites from './inviteController'
import * as listings from './listingController'
import * as loans from './loanController'
import * as notifications from './notificationController'
import * as ownAccount from './ownAccountController'
import * as payTo from './payToController'
import * as questions from './questionController'
import * as rentals from './rentalController'
import * as safety from './safetyController'
import * as schedule from './scheduleController'
import * as users from './userController'

type Api = typeof ownAccountApi
type Entries = AsyncGenerator<ZipEntry>

/** A reader who takes nothing for this long gives their turn back. */
const STALLED_MS = 60_000

async function* files(folder: string, documents: Pick<DocumentRecord, '_id' | 'kind'>[], userId: string): Entries {
  for (const { _id, kind } of documents) {
    const file = await unlessRefused(openDocument(_id, userId))
    if (file) {
      yield { name: `${folder}/${kind}-${_id}.${extensions[file.contentType]}`, content: file.stream }
    }
  }
}

async function* chat({ list }: Reader, folder: string, id: string, userId: string): Entries {
  yield* await list(`${folder}/chat.json`, chats.messages, { id })
  yield* files(`${folder}/files`, await othersFilesOn(id, userId), userId)
}

async function* rentReceipts({ ask, file }: Reader, folder: string, id: string): Entries {
  const rental = await ask(rentals.get, { id })
  for (const { index, startDate } of rental?.installments.filter((rent) => hasReceipt(rental, rent)) ?? []) {
    yield* await file(`${folder}/receipt-${startDate}.pdf`, rentals.rentReceipt, { id, index: String(index) }, {})
  }
}

async function* deal(reader: Reader, kind: DealKind, id: string, userId: string): Entries {
  const { ask, record, list, file } = reader
  const { get, statement } = kind === 'loan' ? loans : rentals
  const folder = `${kind}s/${id}`
  yield* record(`${folder}/${kind}.json`, await ask<unknown>(get, { id }))
  yield* await list(`${folder}/history.json`, deals.events(kind), { id })
  for (const format of ['pdf', 'csv']) {
    yield* await file(`${folder}/statement.${format}`, statement, { id }, { format })
  }
  const agreement = await ask(agreements.get, { id })
  yield* record(`${folder}/agreement.json`, agreement)
  for (const version of agreement ? [agreement.termsVersion, ...agreement.voidedVersions] : []) {
    yield* await file(`${folder}/agreement-v${version}.pdf`, agreements.pdf, { id }, { version })
  }
  if (kind === 'rental') {
    yield* rentReceipts(reader, folder, id)
  }
  yield* chat(reader, folder, id, userId)
}

const reportsBy = (userId: string) => async ({ query }: { query: PageQuery }) =>
  mapPage(await listOwnReports(userId, query), presentOwnReport)

async function* ownListings({ ask, each, record, list }: Reader): Entries {
  for await (const listing of each(listings.mine)) {
    const { id } = listing
    yield* record(`listings/${id}/listing.json`, listing)
    yield* record(`listings/${id}/calendar.json`, await ask(listings.calendar, { id }))
    yield* record(`listings/${id}/linked-calendars.json`, await ask(schedule.sync, { id }))
    yield* record(`listings/${id}/verification.json`, await ask(badges.ownership, { id }))
    yield* await list(`listings/${id}/invites.json`, invites.listForListing, { id })
  }
}

async function* everything({ user, sessionId, language }: Call<Api['export']>): Entries {
  const reader = readerFor({ user, sessionId, language })
  const { ask, each, record, list } = reader
  yield { name: 'README.txt', content: Readable.from([exportTexts(language, 'readme')]) }
  yield* record('account/profile.json', await ask(users.me))
  yield* record('account/verification.json', await ask(badges.identity))
  yield* record('account/how-to-pay-me.json', await ask(payTo.own))
  yield* record('account/notification-settings.json', await ask(notifications.settings))
  yield* await list('account/notifications.json', notifications.list)
  yield* await list('account/devices.json', ownAccount.sessions)
  yield* await list('account/blocked-people.json', safety.blocks)
  yield* await list('account/reports.json', reportsBy(user._id))
  yield* await list('account/saved-listings.json', listings.saved)
  yield* chat(reader, 'support', supportThreadId(user._id), user._id)

  // A deal that closes meanwhile moves down its list, and would come twice.
  const seen = new Set<string>()
  for (const [kind, read] of [['loan', loans.list], ['rental', rentals.list]] as const) {
    for await (const { id } of each<{ id: string }>(read)) {
      if (!seen.has(id)) {
        seen.add(id)
        yield* deal(reader, kind, id, user._id)
      }
    }
  }
  yield* ownListings(reader)
  for await (const question of each(questions.list)) {
    yield* record(`questions/${question.id}/question.json`, question)
    yield* chat(reader, `questions/${question.id}`, question.id, user._id)
  }
  yield* files('files', await ownFilesOf(user._id), user._id)
}

export const download: Handler<Api['export']> = async (call) => {
  const { res, user } = call
  res.attachment(`shared-loan-rental-${dayIn(clock.now(), user.timeZone)}.zip`).setTimeout(STALLED_MS)
  await writeZip(everything(call), res).catch((error: unknown) => isReaderGone(error) || Promise.reject(error))
}
