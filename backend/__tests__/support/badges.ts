import { upload } from './documents'

/** Sends one page for identity review and returns the case's id. */
export const sendIdentity = async (person, bytes = undefined) => {
  const { id } = await upload(person, 'id', { bytes })
  await person.post('/users/me/verification', { docIds: [id] }).expect(200)
  return id
}

/** Sends one page for a listing's review and returns the document's id. */
export const sendOwnership = async (owner, listing) => (await upload(owner, 'ownership', { refId: listing.id })).id

export const decide = (reviewer, id, action, body = undefined) => reviewer.post(`/staff/documents/${id}/${action}`, body)

export const read = async (person, path) => (await person.get(path).expect(200)).body

/** The types of a person's notifications, newest first. */
export const newsOf = async (person) => (await read(person, '/notifications')).items.map(({ type }) => type)
