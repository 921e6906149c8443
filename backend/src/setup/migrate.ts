import { SettingsError } from '@/config/env'
import { Meta } from '@/models/Meta'
import { addStayTerms } from './migrations/addStayTerms'
import { applyStandingMeasures } from './migrations/applyStandingMeasures'
import { indexListingDates } from './migrations/indexListingDates'
import { nameAuditSubjects } from './migrations/nameAuditSubjects'
import { planRentalReminders } from './migrations/planRentalReminders'
import { measureDocuments } from './migrations/measureDocuments'
import { refileListings } from './migrations/refileListings'
import { respellAddresses } from './migrations/respellAddresses'
import { rentalLedgers } from './migrations/rentalLedgers'
import { sealSecrets } from './migrations/sealSecrets'
import { saveInvitedListings } from './migrations/saveInvitedListings'
import { storeCharges } from './migrations/storeCharges'

/** Takes the stored data one format version up. Servers may start together or die midway, so it must be safe to repeat. */
type Migration = () => Promise<void>

const inOrder = (steps: Migration[]): Migration => async () => {
  for (const step of steps) {
    await step()
  }
}

const toFormat3 = inOrder([
  respellAddresses,
  sealSecrets,
  measureDocuments,
  addStayTerms,
  rentalLedgers,
  indexListingDates,
  saveInvitedListings,
  nameAuditSubjects,
  storeCharges,
  planRentalReminders,
  // Last, since it saves deals as today's services do.
  applyStandingMeasures,
])

/** The first entry takes version 1 to 2, and so on. Entries are only ever appended. */
const released: Migration[] = [refileListings, toFormat3]

export const currentFormat = released.length + 1

/** Brings the database to this release's format, and refuses one that a later release wrote. */
export const migrate = async (migrations = released) => {
  const current = migrations.length + 1
  const stored = await Meta.findByIdAndUpdate(
    'formatVersion',
    { $setOnInsert: { value: current } },
    { upsert: true, returnDocument: 'after' },
  ).lean()
  const version = Number(stored?.value)
  if (version > current) {
    throw new SettingsError(`This database has format ${version} and this release reads up to ${current}. Run a newer release.`)
  }
  for (const [offset, migration] of migrations.slice(version - 1).entries()) {
    await migration()
    await Meta.updateOne({ _id: 'formatVersion' }, { $max: { value: version + offset + 1 } })
  }
}
