import { createTheme } from '@mui/material/styles'

export const colors = {
  primary: '#0D63C9',
  bar: '#121212',
  onBar: '#FFFFFF',
  onBarMuted: '#C4C7CB',
  page: '#FAFAFA',
  card: '#FFFFFF',
  border: '#D9D8D9',
  text: '#333333',
  muted: '#5F6368',
  error: '#D32F2F',
  success: '#1B6337',
  lightbox: '#2B2D30',
}

/** Text on fill, for pills. */
export const tones = {
  neutral: { color: '#47525A', bgcolor: '#E4E6E8' },
  waiting: { color: '#8A3F00', bgcolor: '#FBDCC2' },
  active: { color: '#0B54AB', bgcolor: '#D9E7F4' },
  good: { color: '#1B6337', bgcolor: '#CDECDA' },
  bad: { color: '#A82420', bgcolor: '#FBDFDE' },
}
export type Tone = keyof typeof tones

const barHeight = 56

/** The height that a page has under the bar. */
export const pageHeight = `calc(100dvh - ${barHeight}px)`

export const consoleTheme = createTheme({
  palette: {
    primary: { main: colors.primary },
    error: { main: colors.error },
    success: { main: colors.success },
    background: { default: colors.page, paper: colors.card },
    text: { primary: colors.text, secondary: colors.muted },
    divider: colors.border,
  },
  shape: { borderRadius: 5 },
  mixins: { toolbar: { minHeight: barHeight } },
  typography: {
    fontFamily: 'system-ui, -apple-system, "Segoe UI", Roboto, sans-serif',
    h1: { fontSize: 22, fontWeight: 700 },
    h2: { fontSize: 16, fontWeight: 700 },
    overline: { fontWeight: 700, lineHeight: 2, color: colors.muted },
    button: { fontWeight: 600 },
  },
  components: {
    // A ripple alone is too faint to follow by keyboard.
    MuiButtonBase: { styleOverrides: { root: { '&.Mui-focusVisible': { outline: '2px solid currentColor', outlineOffset: -4 } } } },
    MuiButton: {
      defaultProps: { disableElevation: true, disableFocusRipple: true },
      styleOverrides: { root: { borderRadius: 10, minHeight: 44 } },
    },
    MuiIconButton: { styleOverrides: { root: { width: 44, height: 44 } } },
    MuiOutlinedInput: { styleOverrides: { root: { borderRadius: 10 } } },
    MuiCard: { defaultProps: { variant: 'outlined' } },
  },
})
