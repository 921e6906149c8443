import Clipboard from '@react-native-clipboard/clipboard'
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { getDocumentAsync } from 'expo-document-picker'
import { files } from 'expo-file-system'
import { Image } from 'expo-image'
import { ImageManipulator } from 'expo-image-manipulator'
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker'
import { startActivityAsync } from 'expo-intent-launcher'
import { getCalendars } from 'expo-localization'
import { shareAsync } from 'expo-sharing'
import { useState } from 'react'
import { BackHandler, Linking, Platform, ScrollView, Share } from 'react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { getAnimatedStyle } from 'react-native-reanimated'
import { z } from 'zod'
import { documentApi, Refusal } from '@slr/contract'
import { AttachmentPicker, Attachments } from '@/components/attachments'
import { Zoom } from '@/components/attachments/Zoom'
import { AmountField, CurrencyField, DateField, DateInput, NumberField, SwitchField, TextField } from '@/components/form'
import { Button, Dialog, Screen } from '@/components/ui'
import { useAction } from '@/hooks/useAction'
import { useSaveFile, useSharing } from '@/hooks/useSharing'
import { useUploads } from '@/hooks/useUploads'
import { useZodForm } from '@/hooks/useZodForm'
import { keepFile, openFile } from '@/platform/files'
import { deviceTimeZone } from '@/platform/locale'
import { pickFiles } from '@/platform/pickers'
import { confirm } from '@/stores/confirm'
import { signOut } from '@/stores/session'
import { answer, networkFault, nextPhoto, renderPart, requests, setOnline, signInAs } from './support'

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }))
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text)

describe('a form', () => {
  const schema = z.object({
    title: z.string().min(1),
    amount: z.int(),
    currency: z.string(),
    count: z.int().max(360),
    day: z.string(),
    remind: z.boolean(),
  })
  let renders

  const Example = ({ onSave }) => {
    const form = useZodForm(schema, { title: 'Rent', amount: 500, currency: 'USD', count: 3, day: '2027-03-10', remind: false })
    const save = useAction(onSave, { form })
    renders += 1
    return (
      <Screen title="Example">
        <TextField form={form} name="title" label="Title" />
        <AmountField form={form} name="amount" label="Amount" currency={form.watch('currency')} />
        <CurrencyField form={form} name="currency" />
        <NumberField form={form} name="count" label="Count" />
        <DateField form={form} name="day" label="Due" />
        <SwitchField form={form} name="remind" label="Remind me" />
        <Button label="Fill" onPress={() => form.setValue('amount', 4200)} />
        <Button needsServer label="Save" onPress={form.handleSubmit(save.run)} />
      </Screen>
    )
  }

  const show = (onSave = jest.fn(async () => {})) => {
    renderPart(<Example onSave={onSave} />)
    return onSave
  }

  test('reads an amount as it is typed, and again in a new currency, without redrawing the screen', async () => {
    const onSave = show()
    renders = 0
    type('Title', 'Rent for March')
    type('Amount', '1 234,5')
    await screen.findByText('Read as $1,234.50')
    expect(renders).toBe(0)

    await press(/^Currency/)
    type('Search', 'kuwait')
    await press('KWD', 'radio')
    await press('Remind me', 'switch')
    await press('Save')
    await waitFor(() => expect(onSave).toHaveBeenCalledWith(expect.objectContaining({ amount: 1_234_500, currency: 'KWD', remind: true })))
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1 234,5')

    await press('Fill')
    await waitFor(() => expect(screen.getByLabelText('Amount')).toHaveDisplayValue('4.200'))
  })

  test('says by each field what is wrong, keeps the text and sends nothing', async () => {
    const onSave = show()
    type('Amount', '')
    type('Count', '400')
    await press('Save')
    await screen.findByText('This is required.')
    expect(screen.getByText('Enter 360 or less.')).toBeVisible()
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('')

    type('Amount', '12.3456')
    type('Count', '2.5')
    await screen.findByText('Enter a whole number.')
    await press('Save')
    expect(await screen.findByText(/decimal/)).toBeVisible()
    expect(onSave).not.toHaveBeenCalled()
  })

  test('shows a refusal by its field, or as a toast where it has none', async () => {
    show(
      jest
        .fn()
        .mockRejectedValueOnce(new Refusal('invalid_input', 'bad_characters', { field: 'title' }))
        .mockRejectedValueOnce(new Refusal('nudge_limit')),
    )
    await press('Save')
    await waitFor(() => expect(screen.getByLabelText('Title').props.accessibilityHint).toMatch(/invisible or broken/))
    await press('Save')
    expect(await screen.findByText('Try again later.')).toBeOnTheScreen()
  })

  test('takes a day from the platform’s picker', async () => {
    const onSave = show()
    await press(/^Due, Mar 10, 2027/)
    const lateOnTheDay = new Date(2027, 3, 30, 23, 30)
    if (Platform.OS === 'android') {
      act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, lateOnTheDay))
    } else {
      fireEvent(await screen.findByTestId('date-picker'), 'valueChange', {}, lateOnTheDay)
      await press('Done')
    }
    await press('Save')
    await waitFor(() => expect(onSave).toHaveBeenCalledWith(expect.objectContaining({ day: '2027-04-30' })))
  })

  test('offline, shows the bar and disables only what needs the server', async () => {
    show()
    await setOnline(false)
    expect(screen.getByText('Offline')).toBeVisible()
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
    expect(screen.getByRole('button', { name: 'Fill' })).toBeEnabled()
  })
})

test.each([
  ['a day before its limits', { value: '2027-03-01', min: '2027-03-10' }, '2027-03-10'],
  ['limits that cross', { value: '2027-03-07', min: '2027-03-10', max: '2027-03-05' }, '2027-03-05'],
])('the date picker opens on an allowed day, given %s', async (_, props, day) => {
  renderPart(<DateInput label="Paid on" onChange={jest.fn()} {...props} />)
  await press(/^Paid on/)
  const { value, minimumDate = value, maximumDate = value } = Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : (await screen.findByTestId('date-picker')).props
  expect(value).toEqual(new Date(`${day}T00:00`))
  expect(minimumDate <= maximumDate).toBe(true)
})

test('the Back button closes the top dialog, even after the one beneath was redrawn', async () => {
  const listeners = new Set()
  const listen = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  })
  const onClose = jest.fn()
  const Example = () => {
    const [, redraw] = useState()
    return <Dialog title="Form" onClose={() => onClose()}><Button label="Redraw" onPress={() => redraw({})} /></Dialog>
  }
  renderPart(<Example />)
  const redraw = await screen.findByText('Redraw')
  let answered
  act(() => void (answered = confirm({ title: 'Sure?', confirmLabel: 'Yes' })))
  await screen.findByText('Sure?')
  fireEvent.press(redraw)
  act(() => void [...listeners].at(-1)())
  expect(onClose).not.toHaveBeenCalled()
  expect(await answered).toBe(false)
  listen.mockRestore()
})

describe('attachments', () => {
  const Example = () => {
    const uploads = useUploads({ kind: 'other' })
    return (
      <>
        <AttachmentPicker uploads={uploads} label="Proof" />
        <Attachments items={uploads.done} label="Proof" />
      </>
    )
  }

  beforeEach(async () => {
    await signInAs('ana')
    renderPart(<Example />)
  })

  test('a failed upload is retried under the same key, then opens, and is erased at sign-out with the picker’s copy', async () => {
    let failing = true
    answer(documentApi.upload, (_, pass) => (failing ? Promise.reject(networkFault()) : pass()))
    nextPhoto({ camera: true })
    await press('Camera: Proof')
    await screen.findByLabelText('Uploading photo.png')
    await screen.findByText(/could not reach the server/)
    failing = false
    await press('Retry photo.png')
    await screen.findByText('Uploaded')
    expect(new Set(requests.filter(({ method }) => method === 'post').map(({ headers }) => headers['Idempotency-Key'])).size).toBe(1)

    await press('Open Proof 1')
    await press('Save or share')
    await waitFor(() => expect(shareAsync).toHaveBeenCalled())
    const [uri, { mimeType }] = shareAsync.mock.lastCall
    expect(mimeType).toMatch(/^image\//)
    expect(files.get(uri).length).toBeGreaterThan(0)
    const clearings = ['clearDiskCache', 'clearMemoryCache'].map((name) => jest.spyOn(Image, name).mockClear())
    await act(signOut)
    expect([...files.keys()]).toEqual([])
    clearings.forEach((clear) => expect(clear).toHaveBeenCalled())
  })

  test('more files than there is room for says how many were left out', async () => {
    const assets = Array.from({ length: 7 }, (_, n) => ({ uri: `file:///${n}.pdf`, name: `${n}.pdf`, size: 11 * 1024 * 1024 }))
    getDocumentAsync.mockResolvedValueOnce({ assets })
    await press('PDF: Proof')
    await screen.findByText('That is too many files: 2 were left out.')
    expect(await screen.findAllByText(/over 10 MB/)).toHaveLength(5)
  })

  test('a file of the wrong kind or size says why, and offers no retry', async () => {
    nextPhoto({ content: Buffer.from('not a picture') })
    await press('Photos: Proof')
    await screen.findByText(/JPEG, PNG/)
    getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///big.pdf', name: 'big.pdf', size: 11 * 1024 * 1024 }] })
    await press('PDF: Proof')
    await screen.findByText(/over 10 MB/)
    expect(screen.queryByRole('button', { name: /^Retry/ })).toBeNull()
  })

  test.each([
    ['Camera', () => requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false })],
    [
      'Photos',
      () => launchImageLibraryAsync.mockRejectedValueOnce(Object.assign(new Error('Missing'), { code: 'ERR_USER_REJECTED_PERMISSIONS' })),
    ],
  ])('%s, when denied, gives a notice with a link to the settings', async (source, deny) => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
    deny()
    await press(`${source}: Proof`)
    await press('Open settings')
    expect(openSettings).toHaveBeenCalled()
  })
})

test.each([
  ['HEIC is converted', { mimeType: 'image/heic', width: 800, height: 600 }, 'jpeg', []],
  ['a tall photo is shrunk', { mimeType: 'image/jpeg', width: 3000, height: 4000 }, 'jpeg', [[{ width: 1800 }]]],
  ['a long screenshot keeps half its width', { mimeType: 'image/jpeg', width: 1080, height: 16_000 }, 'jpeg', [[{ width: 540 }]]],
  ['a WebP keeps its transparency', { mimeType: 'image/webp', width: 800, height: 600 }, 'png', []],
  ['a heavy PNG is shrunk as a PNG', { width: 4000, height: 4000, fileSize: 20_000_000 }, 'png', [[{ width: 1599 }]]],
])('%s before upload', async (_, asset, format, resizes) => {
  const image = { saveAsync: jest.fn(async () => ({ uri: 'file:///made' })), release: jest.fn() }
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() }
  ImageManipulator.manipulate.mockReturnValueOnce(context)
  nextPhoto(asset)
  expect(await pickFiles('library', 1)).toMatchObject([{ uri: 'file:///made', type: `image/${format}` }])
  expect(context.resize.mock.calls).toEqual(resizes)
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format }))
})

test.each([[2480, 3508], [1080, 16_000]])('a PNG of %d × %d is sent as it is', async (width, height) => {
  nextPhoto({ width, height })
  expect(await pickFiles('library', 1)).toMatchObject([{ name: 'photo.png', type: 'image/png' }])
})

test('a picture can be enlarged up to a limit', async () => {
  renderPart(<Zoom max={4}><Button label="Picture" onPress={jest.fn()} /></Zoom>)
  if (Platform.OS === 'ios') {
    expect(screen.UNSAFE_getByType(ScrollView).props.maximumZoomScale).toBe(4)
  } else {
    await screen.findByTestId('zoomed')
    fireGestureHandler(getByGestureTestId('pinch'), [{ scale: 1 }, { scale: 1 }, { scale: 2 }, { scale: 9 }, { scale: 9 }])
    await waitFor(() => expect(getAnimatedStyle(screen.getByTestId('zoomed')).transform).toContainEqual({ scale: 4 }))
  }
})

test('a PDF opens in a viewer on Android, and in the share sheet on iOS or where there is no viewer', async () => {
  const file = keepFile({ name: 'proof.pdf', type: 'application/pdf', content: '%PDF' })
  const view = ['android.intent.action.VIEW', { data: 'content://app/cache/account-files/proof.pdf', type: 'application/pdf', flags: 1 }]
  shareAsync.mockClear()
  await openFile(file)
  expect([startActivityAsync.mock.calls, shareAsync.mock.calls.length]).toEqual(Platform.select({ android: [[view], 0], ios: [[], 1] }))

  startActivityAsync.mockRejectedValueOnce(new Error('No Activity found to handle Intent'))
  await openFile(file)
  expect(shareAsync).toHaveBeenLastCalledWith(file.uri, { mimeType: 'application/pdf', dialogTitle: 'proof.pdf' })
})

test('a device whose zone has no name counts as UTC', () => {
  const zones = ['Asia/Kolkata', 'Etc/GMT-12', 'GMT+03:00', 'GMT+0300', '+03:00', 'Etc/Unknown', null].map((timeZone) => {
    getCalendars.mockReturnValueOnce([{ timeZone }])
    return deviceTimeZone()
  })
  expect(zones).toEqual(['Asia/Kolkata', 'Etc/GMT-12', 'UTC', 'UTC', 'UTC', 'UTC', 'UTC'])
})

test('links and files go to the share sheet and the clipboard', async () => {
  const url = 'https://loans.example.com/i/abc'
  const sheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  const Example = () => {
    const { share, copy } = useSharing()
    const save = useSaveFile(async () => ({ name: '../loan 1.csv', type: 'text/csv', content: 'a,b' }))
    return [
      ['Share', () => share(url, 'Have a look')],
      ['Copy', () => copy(url)],
      ['Save', save.run],
    ].map(([label, onPress]) => <Button key={label} label={label} onPress={onPress} />)
  }
  renderPart(<Example />)
  for (const name of ['Share', 'Copy', 'Save']) {
    await press(name)
  }
  await screen.findByText('Link copied')
  expect(sheet).toHaveBeenCalledWith({ message: `Have a look ${url}` })
  expect(Clipboard.setString).toHaveBeenCalledWith(url)
  expect(files.get(shareAsync.mock.lastCall[0])).toBe('a,b')
  expect(shareAsync.mock.lastCall[0]).toBe('file:///cache/account-files/..-loan-1.csv')
})
