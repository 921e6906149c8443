import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { useState } from 'react'
import { Button, Dialog, IconButton } from '@/components/ui'
import { useLastTap } from '@/stores/lastTap'
import { renderPart } from './support'

const tap = (name, pageX, pageY) => fireEvent.press(screen.getByLabelText(name), { nativeEvent: { pageX, pageY } })

const Example = ({ onDone }) => {
  const [open, setOpen] = useState(false)
  return (
    <>
      <Button label="Open" onPress={() => setOpen(true)} />
      <IconButton repeats icon="chevron-right" label="Next" onPress={onDone} />
      <Dialog visible={open} title="Sure?" onClose={() => setOpen(false)} action={{ label: 'Do it', onPress: onDone }} />
    </>
  )
}

afterEach(() => useLastTap.setState({ at: undefined }))

test('the second half of a double tap does not press what opened under it, and a later tap does', async () => {
  const onDone = jest.fn()
  renderPart(<Example onDone={onDone} />)
  tap('Open', 200, 600)
  tap('Do it', 210, 590)
  expect(onDone).not.toHaveBeenCalled()

  await waitFor(() => expect(useLastTap.getState().at).toBeUndefined())
  tap('Do it', 210, 590)
  expect(onDone).toHaveBeenCalledTimes(1)
})

test('quick taps count when they are apart, or on an arrow that turns pages', () => {
  const onDone = jest.fn()
  renderPart(<Example onDone={onDone} />)
  tap('Next', 40, 40)
  tap('Next', 40, 40)
  tap('Open', 200, 600)
  tap('Do it', 200, 400)
  expect(onDone).toHaveBeenCalledTimes(3)
})
