import { agreementApi, documentApi, listingApi, rentalApi, rentalMoveApi, type BodyInput } from '@slr/contract'
import { addDays } from '@slr/rules'
import type { Account } from '@slr/testkit'
import { photo } from './checks'

export const doorCode = 'Yard at 21 Example Street, lock 3058'

export const inDays = (count: number) => addDays(new Date().toISOString().slice(0, 10), count)

export const uploadPhoto = async (person: Account, kind: 'other' | 'proof') =>
  person.api(documentApi.upload, { body: { kind }, file: (await photo()).buffer })

/** A cargo bike at 20.00 a day, with protected details. */
export const postBike = async (owner: Account, fields: Partial<BodyInput<typeof listingApi.create>> = {}) => owner.api(listingApi.create, {
  body: {
    type: 'vehicle',
    title: 'Electric cargo bike',
    locationText: 'Lyon',
    priceMinor: 2000,
    depositMinor: 15_000,
    currency: 'USD',
    period: 'day',
    protectedDetails: doorCode,
    protectOnlyAfterPayment: true,
    photoKeys: [(await uploadPhoto(owner, 'other')).storageKey],
    ...fields,
  },
})

/** Three days of the bike, approved. */
export const approvedRental = async (owner: Account, renter: Account) => {
  const listing = await postBike(owner)
  const { id } = await renter.api(rentalApi.create, { body: { listingId: listing.id, startDate: inDays(10), endDate: inDays(13) } })
  return owner.api(rentalMoveApi.approve, { params: { id }, body: {} })
}

export const signAgreement = (signer: Account, { id, termsVersion }: { id: string, termsVersion: number }) =>
  signer.api(agreementApi.sign, { params: { id }, body: { typedName: 'Sam Example', accepted: true, termsVersion } })
