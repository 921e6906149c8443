export const space = { xs: 4, sm: 8, gap: 10, md: 12, lg: 16, xl: 24, xxl: 32 } as const

export const radius = { card: 5, control: 10, round: 999 } as const

export const sizes = {
  column: 480,
  header: 50,
  control: 55,
  smallControl: 37,
  touch: 44,
  pill: 28,
  icon: 24,
  smallIcon: 18,
  tile: 84,
} as const

export const typography = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: '700' },
  amount: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const

/** The one centred column that content stands in. */
export const column = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' } as const
