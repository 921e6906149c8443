import { Clipboard } from 'react-native'

/** Unlike navigator.clipboard, this also works over plain HTTP on a home network. */
export const copyText = async (text: string): Promise<void> => Clipboard.setString(text)
