import { SavedListing } from '@/models/SavedListing'
import { postListing } from './support/listings'
import { useServer } from './support/server'

const server = useServer()
const savedBy = async (person) => (await person.get('/listings/saved').expect(200)).body.items

test('a listing saved by its link opens by its id until the link is replaced', async () => {
  const [owner, guest] = await Promise.all([server.person(), server.person()])
  const { id, linkToken, title } = await postListing(owner, { visibility: 'private' })
  await guest.put(`/listings/${id}/saved`).expect(404)
  await guest.put(`/listings/${id}/saved`, { linkToken }).expect(204)
  await guest.put(`/listings/${id}/saved`).expect(204)
  expect(await savedBy(guest)).toMatchObject([{ id, listing: { title } }])
  await guest.get(`/listings/${id}`).expect(200)

  await owner.post(`/listings/${id}/replace-link`).expect(200)
  await guest.get(`/listings/${id}`).expect(404)
  expect(await savedBy(guest)).toEqual([{ id, title }])
  await guest.delete(`/listings/${id}/saved`).expect(204)
  expect(await savedBy(guest)).toEqual([])
})

test('saving a public listing is no way in once it is private, and leaves with the account', async () => {
  const [owner, guest] = await Promise.all([server.person(), server.person()])
  const { id, linkToken } = await postListing(owner)
  await guest.put(`/listings/${id}/saved`, { linkToken }).expect(204)
  await owner.patch(`/listings/${id}`, { visibility: 'private' }).expect(200)
  await guest.get(`/listings/${id}`).expect(404)
  await guest.delete('/users/me')
  expect(await SavedListing.exists({ userId: guest.id })).toBeNull()
})

test('an invite to a paused listing says so and stays unused, and once opened is among the saved', async () => {
  const [owner, guest] = await Promise.all([server.person(), server.person()])
  const { id, title } = await postListing(owner, { visibility: 'private', status: 'paused' })
  const { token } = (await owner.post(`/listings/${id}/invites`).expect(201)).body
  const { text } = await server.visitor.get(`/i/${token}`).expect(200)
  expect([text.includes('This listing is paused'), text.includes(title)]).toEqual([true, false])
  expect((await guest.post(`/invites/${token}/claim`).expect(409)).body.message).toContain('paused')

  await owner.patch(`/listings/${id}`, { status: 'active' }).expect(200)
  await guest.post(`/invites/${token}/claim`).expect(200)
  expect(await savedBy(guest)).toMatchObject([{ listing: { id } }])
})

test('a withdrawn invite closes the listing that it saved', async () => {
  const [owner, guest] = await Promise.all([server.person(), server.person()])
  const { id, title } = await postListing(owner, { visibility: 'private' })
  const { token } = (await owner.post(`/listings/${id}/invites`).expect(201)).body
  await guest.post(`/invites/${token}/claim`).expect(200)
  await guest.put(`/listings/${id}/saved`).expect(204)
  await guest.get(`/listings/${id}/calendar-sync`).expect(403)

  await owner.delete(`/invites/${token}`).expect(204)
  await guest.get(`/listings/${id}`).expect(404)
  await guest.get(`/listings/${id}/calendar-sync`).expect(404)
  expect(await savedBy(guest)).toEqual([{ id, title }])
})
