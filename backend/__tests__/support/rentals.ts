import { rentalSteps } from '@slr/contract'
import { addDays } from '@slr/rules'
import { upload } from './documents'
import { postListing } from './listings'

export const inDays = (count, from = new Date().toISOString().slice(0, 10)) => addDays(from, count)

/** An owner with a listing and a renter, who can take a rental to any step through the API. */
export const rentalStory = async (server, listingFields = {}, ownerFields = {}) => {
  const [owner, renter] = await Promise.all([server.person('olga', ownerFields), server.person('remy')])
  const listing = await postListing(owner, listingFields)

  const request = (fields = {}, by = renter) =>
    by.post('/rentals', { listingId: listing.id, startDate: inDays(10), endDate: inDays(13), ...fields })
  const read = async (id) => (await renter.get(`/rentals/${id}`).expect(200)).body

  const post = (by, path, body) => ({ id }) => by.post(`/rentals/${id}/${path}`, body).expect(200)
  const moves = {
    approved: post(owner, 'approve'),
    agreement_signed: async ({ id, termsVersion }) => {
      for (const signer of [renter, owner]) {
        await signer.post(`/agreements/${id}/sign`, { typedName: 'Sam Example', accepted: true, termsVersion }).expect(200)
      }
    },
    payment_proof: async ({ id }) =>
      renter.post(`/rentals/${id}/payment-proof`, { proofIds: [(await upload(renter, 'proof')).id] }).expect(200),
    payment_confirmed: post(owner, 'confirm-payment'),
    handover: post(owner, 'handover'),
    receipt_confirmed: post(renter, 'confirm-receipt'),
    returned: post(renter, 'returned'),
    closed: post(owner, 'close', { depositKeptMinor: 0 }),
  }

  const advance = async (id, step) => {
    const rental = await read(id)
    for (const next of rentalSteps.slice(rentalSteps.indexOf(rental.step) + 1, rentalSteps.indexOf(step) + 1)) {
      await moves[next](rental)
    }
    return read(id)
  }

  const rentalAt = async (step, fields = {}) => advance((await request(fields).expect(201)).body.id, step)

  return { owner, renter, listing, request, advance, rentalAt }
}
