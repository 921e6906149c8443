import { Platform } from 'react-native'

const deviceName = () => {
  if (Platform.OS === 'android') {
    return `${Platform.constants.Manufacturer} ${Platform.constants.Model}`
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone'
}

/** Names this phone in its account's list of devices. Android refuses a header that is not ASCII. */
export const userAgent: string | undefined = `SharedLoanRental (${deviceName().replace(/[^ -~]/g, '').slice(0, 60)})`
