import type { TextInputProps } from 'react-native'

// Safari reports the Enter that ends a composition only by this code.
const COMPOSING = 229

/** Enter sends on a computer, and Shift+Enter starts a new line. A touch screen's return key keeps its usual job. */
export const sendOnEnter = (send: () => void): Pick<TextInputProps, 'onKeyPress'> => ({
  onKeyPress: (event) => {
    const key = event.nativeEvent
    if (
      key instanceof KeyboardEvent
      && key.key === 'Enter'
      && !key.shiftKey
      && !key.isComposing
      && key.keyCode !== COMPOSING
      && matchMedia('(pointer: fine)').matches
    ) {
      event.preventDefault()
      send()
    }
  },
})
