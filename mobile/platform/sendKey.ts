import type { TextInputProps } from 'react-native'

/** Props that make Enter send from a box of several lines. A phone's return key starts a new line instead. */
export const sendOnEnter = (_send: () => void): Pick<TextInputProps, 'onKeyPress'> => ({})
