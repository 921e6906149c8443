import { createContext, use } from 'react'
import { StyleSheet, useColorScheme } from 'react-native'
import { darkColors, lightColors, type Colors } from './colors'

export type { Colors, Tone } from './colors'
export * from './metrics'

export interface Look {
  dark: boolean
  colors: Colors
}

const dayLook: Look = { dark: false, colors: lightColors }
const nightLook: Look = { dark: true, colors: darkColors }

/** Nearly every component needs the look, so the root alone listens to the device and hands it down. */
export const LookContext = createContext(dayLook)

export const useDeviceLook = () => (useColorScheme() === 'dark' ? nightLook : dayLook)

/** The light or dark theme, as the device asks. */
export const useTheme = () => use(LookContext)

/** Turns a style sheet that needs colours into a hook. Each theme's sheet is built once. */
export const makeStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(build: (colors: Colors) => Styles) => {
  const sheets = { light: StyleSheet.create(build(lightColors)), dark: StyleSheet.create(build(darkColors)) }
  const useStyles = () => sheets[useTheme().dark ? 'dark' : 'light']
  return useStyles
}
