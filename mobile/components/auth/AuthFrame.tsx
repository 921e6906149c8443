import type { ReactNode } from 'react'
import { Image, KeyboardAvoidingView, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { productTexts } from '@slr/lang'
import { OperatorLinks } from '@/components/operator/OperatorLinks'
import { Text } from '@/components/ui'
import { useTexts } from '@/hooks/useTexts'
import { authTexts } from '@/lang/auth'
import { column, makeStyles, space } from '@/theme'
import logo from '@/assets/icon.png'

interface AuthFrameProps {
  title: string
  intro: string
  children: ReactNode
}

/** The frame of the screens before Home: the product's name on blue, then one short form. */
export const AuthFrame = ({ title, intro, children }: AuthFrameProps) => {
  const t = useTexts(authTexts)
  const product = useTexts(productTexts)
  const styles = useStyles()
  const { top, bottom } = useSafeAreaInsets()
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: top }]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        bounces={false}
        style={styles.page}
        contentContainerStyle={[styles.content, { paddingBottom: bottom }]}
      >
        <View style={styles.banner}>
          <View style={styles.brand}>
            <Image source={logo} aria-hidden style={styles.logo} />
            <Text variant="display" color="onHeader">{product('appName')}</Text>
            <Text color="onHeader">{t('tagline')}</Text>
          </View>
        </View>
        <View style={styles.form}>
          <View style={styles.heading}>
            <Text variant="amount" role="heading">{title}</Text>
            <Text color="muted">{intro}</Text>
          </View>
          {children}
        </View>
        <OperatorLinks />
        <Text variant="caption" color="muted" center style={styles.disclaimer}>{product('disclaimer')}</Text>
      </ScrollView>
    </KeyboardAvoidingView>
  )
}

const useStyles = makeStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.header },
  page: { backgroundColor: colors.card },
  content: { flexGrow: 1 },
  banner: { backgroundColor: colors.header },
  brand: { ...column, gap: space.sm, paddingHorizontal: space.xl, paddingVertical: space.xxl },
  logo: { width: 56, height: 56, marginBottom: space.xs, borderWidth: 2, borderColor: colors.onHeader, borderRadius: space.md },
  form: { ...column, flexGrow: 1, gap: space.lg, padding: space.xl },
  heading: { gap: space.xs },
  disclaimer: { ...column, padding: space.xl },
}))
