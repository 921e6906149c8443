import { StyleSheet, useColorScheme } from 'react-native'
import { darkColors, lightColors, type Colors } from './colors'

export type { Colors, Tone } from './colors'
export * from './metrics'

export interface Theme {
  dark: boolean
  colors: Colors
}

const light: Theme = { dark: false, colors: lightColors }
const dark: Theme = { dark: true, colors: darkColors }

/** The light or dark theme, as the device asks. */
export const useTheme = (): Theme => (useColorScheme() === 'dark' ? dark : light)

/** Turns a style sheet that needs colours into a hook. Each theme's sheet is built once. */
export const makeStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(build: (colors: Colors) => Styles) => {
  const sheets = { light: StyleSheet.create(build(lightColors)), dark: StyleSheet.create(build(darkColors)) }
  const useStyles = () => sheets[useTheme().dark ? 'dark' : 'light']
  return useStyles
}
