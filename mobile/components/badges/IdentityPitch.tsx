import { View } from 'react-native'
import { Icon, Stack, Text } from '@/components/ui'
import { useTexts } from '@/hooks/useTexts'
import { verificationTexts } from '@/lang/badges'
import { makeStyles, radius, space, useTheme } from '@/theme'

/** Why to verify, for someone who has sent nothing yet. */
export const IdentityPitch = () => {
  const t = useTexts(verificationTexts)
  const styles = useStyles()
  const { tones } = useTheme().colors
  return (
    <View style={styles.pitch}>
      <View style={styles.seal}><Icon name="verified-user" size={32} color={tones.active.text} /></View>
      <Stack gap="xs" style={styles.words}>
        <Text variant="title" role="heading" aria-level={2}>{t('identityPitch')}</Text>
        <Text variant="small" color="muted">{t('identityPitchHint')}</Text>
      </Stack>
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  pitch: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.xs },
  seal: { padding: space.md, borderRadius: radius.round, backgroundColor: colors.tones.active.fill },
  words: { flex: 1 },
}))
