import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, cleanup } from '@testing-library/react-native'
import { onlineManager } from '@tanstack/react-query'
import { files } from 'expo-file-system'
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker'
import { entries } from 'react-native-keychain'
import { replaceCredentials } from '@/services/credentials'
import { chooseLanguage } from '@/stores/language'
import { useLinks } from '@/stores/links'
import { stopAwaitingCode } from '@/stores/mailedCode'
import { useNetwork } from '@/stores/network'
import { queryClient } from '@/stores/queries'
import { restoreSession } from '@/stores/session'
import { forgetAnswers, setReachable } from './network'

/** Takes the device off the network, or puts it back. */
export const setOnline = (online) => act(() => {
  setReachable(online)
  useNetwork.setState({ online, serviceDown: false })
  onlineManager.setOnline(online)
})

const PNG = Buffer.from('iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==', 'base64')
let photos = 0

/** Makes the next use of the photo library, or of the camera, give a small real picture. */
export const nextPhoto = ({ camera = false, copies = 1, content = PNG, ...asset } = {}) => {
  const assets = Array.from({ length: copies }, () => {
    const uri = `file:///cache/ImagePicker/${photos += 1}.png`
    files.set(uri, content)
    return { uri, fileName: 'photo.png', mimeType: 'image/png', fileSize: content.length, width: 1, height: 1, ...asset }
  })
  const launch = camera ? launchCameraAsync : launchImageLibraryAsync
  launch.mockResolvedValueOnce({ canceled: false, assets })
}

/** Leaves the device as a new install. */
export const resetDevice = async () => {
  cleanup()
  await replaceCredentials(null)
  await restoreSession()
  await chooseLanguage(null)
  await setOnline(true)
  useLinks.setState({ path: null, signInToken: null })
  await stopAwaitingCode('')
  queryClient.clear()
  forgetAnswers()
  entries.clear()
  files?.clear()
  await AsyncStorage.clear()
}
