import { fireEvent, screen } from '@testing-library/react-native'
import { pickFiles } from '@/platform/pickers'
import { documentService } from '@/services/documentService'
import { listingService } from '@/services/listingService'
import { nextPhoto } from './device'

export const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }))
export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text)

/** Posts a listing as whoever is signed in. */
export const post = async (fields = {}) => {
  nextPhoto()
  const [file] = await pickFiles('library', 1)
  const { storageKey } = await documentService.upload(file, { kind: 'other' })
  return listingService.create({
    type: 'item',
    title: 'Tent',
    priceMinor: 1000,
    currency: 'USD',
    period: 'day',
    locationText: 'Lyon',
    photoKeys: [storageKey],
    ...fields,
  })
}
