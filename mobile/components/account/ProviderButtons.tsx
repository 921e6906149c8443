import { AppleAuthenticationButton, AppleAuthenticationButtonStyle, AppleAuthenticationButtonType } from 'expo-apple-authentication'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { GOOGLE_SIGN_IN_BUTTON_HEIGHT, GOOGLE_SIGN_IN_BUTTON_WIDTH, GoogleSignInButton } from 'react-native-nitro-google-signin'
import { RetryNotice } from '@/components/auth/RetryNotice'
import { Stack, Text } from '@/components/ui'
import { useProviderSignIn } from '@/hooks/useProviderSignIn'
import { useTexts } from '@/hooks/useTexts'
import { accountTexts } from '@/lang/account'
import { radius, useTheme } from '@/theme'

/** Each provider's own button, where the server accepts it and the phone can open it. */
export const ProviderButtons = () => {
  const t = useTexts(accountTexts)
  const { dark, colors } = useTheme()
  const { hasApple, hasGoogle, run, retry, busy, failure } = useProviderSignIn()
  if (!hasApple && !hasGoogle) {
    return null
  }

  return (
    <Stack>
      <Text variant="small" color="muted" center>{t('or')}</Text>
      {hasApple && (
        <AppleAuthenticationButton
          accessibilityLabel={t('withApple')}
          buttonType={AppleAuthenticationButtonType.SIGN_IN}
          buttonStyle={dark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
          cornerRadius={radius.card}
          onPress={() => void run('apple')}
          style={styles.button}
        />
      )}
      {hasGoogle && (
        <GoogleSignInButton
          accessibilityLabel={t('withGoogle')}
          size="wide"
          colorScheme={dark ? 'dark' : 'light'}
          signInBehavior="none"
          disabled={busy}
          onPress={() => void run('google')}
          style={styles.button}
        />
      )}
      {busy && <ActivityIndicator color={colors.primary} aria-label={t('signingIn')} />}
      <RetryNotice failure={failure} onRetry={retry} />
    </Stack>
  )
}

const styles = StyleSheet.create({
  // Google's button has a fixed size, and Apple's may be no smaller than any other.
  button: { alignSelf: 'center', width: GOOGLE_SIGN_IN_BUTTON_WIDTH.wide, maxWidth: '100%', height: GOOGLE_SIGN_IN_BUTTON_HEIGHT },
})
