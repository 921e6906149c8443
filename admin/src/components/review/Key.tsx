import { Box } from '@mui/material'

interface KeyProps {
  name: string
}

/** The key that does the same as the control that it stands in. */
export const Key = ({ name }: KeyProps) => <Box component="kbd" aria-hidden sx={styles.key}>{name}</Box>

const styles = {
  key: { ml: 1, px: 0.6, border: 1, borderRadius: 1, fontFamily: 'inherit', fontSize: 11, lineHeight: '16px' },
}
