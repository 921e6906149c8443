import Logout from '@mui/icons-material/Logout'
import { AppBar, Box, Button, IconButton, Toolbar, Tooltip, Typography } from '@mui/material'
import { NavLink } from 'react-router'
import type { User } from '@slr/contract'
import { useSignOut } from '@/hooks/useSignOut'
import { useLanguage, useTexts } from '@/hooks/useTexts'
import { shellTexts } from '@/lang/shell'
import type { Section } from '@/sections'
import { useLanguageStore } from '@/stores/language'
import { colors } from '@/theme'

interface ConsoleBarProps {
  sections: Section[]
  user: User
}

export const ConsoleBar = ({ sections, user }: ConsoleBarProps) => {
  const t = useTexts(shellTexts)
  const language = useLanguage()
  const signOut = useSignOut()

  return (
    <AppBar elevation={0} sx={{ bgcolor: colors.bar, position: { xs: 'static', md: 'sticky' } }}>
      <Toolbar sx={styles.bar}>
        <Typography noWrap sx={styles.brand}>{t('console')}</Typography>
        <Box component="nav" sx={styles.nav}>
          {sections.map(
            ({ path, title }) =>
              title && (
                <Button key={path} component={NavLink} to={path} sx={styles.link}>
                  {title(language)}
                </Button>
              ),
          )}
        </Box>
        <Typography variant="body2" noWrap sx={styles.user}>
          {user.email}
        </Typography>
        <Button
          color="inherit"
          onClick={() => useLanguageStore.setState({ language: language === 'en' ? 'fr' : 'en' })}
          sx={{ textTransform: 'none' }}
        >
          {t('otherLanguage')}
        </Button>
        <Tooltip title={t('signOut')}><IconButton color="inherit" onClick={signOut}><Logout /></IconButton></Tooltip>
      </Toolbar>
    </AppBar>
  )
}

const styles = {
  // The links wrap where they must, so that none is out of sight.
  bar: { columnGap: 1, flexWrap: { xs: 'wrap', md: 'nowrap' } },
  brand: { fontWeight: 700, mr: { xs: 'auto', lg: 2 }, flexShrink: 0, display: { md: 'none', lg: 'block' } },
  nav: { display: 'flex', flex: { xs: '1 0 100%', md: 1 }, flexWrap: 'wrap', order: { xs: 1, md: 0 } },
  link: {
    height: { xs: 44, md: 56 },
    px: { xs: 1.5, md: 0.75, xl: 1.5 },
    flexShrink: 0,
    borderRadius: 0,
    fontSize: { xs: 15, md: 14, xl: 15 },
    textTransform: 'none',
    color: colors.onBarMuted,
    '&.active': { color: colors.onBar, boxShadow: `inset 0 -3px ${colors.onBar}` },
  },
  user: { color: colors.onBarMuted, maxWidth: 220, display: { xs: 'none', xl: 'block' } },
}
