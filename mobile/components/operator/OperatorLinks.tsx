import { Linking, StyleSheet, View } from 'react-native'
import { Menu, Row, Text, Touchable } from '@/components/ui'
import { useOperator } from '@/hooks/useOperator'
import { useTexts } from '@/hooks/useTexts'
import { operatorTexts } from '@/lang/operator'
import { space } from '@/theme'

const useLinks = () => {
  const t = useTexts(operatorTexts)
  const { termsUrl, privacyUrl, contactEmail } = useOperator()
  const links = [
    { icon: 'gavel', title: t('terms'), url: termsUrl, detail: undefined },
    { icon: 'privacy-tip', title: t('privacy'), url: privacyUrl, detail: undefined },
    { icon: 'mail-outline', title: t('contact'), url: contactEmail && `mailto:${contactEmail}`, detail: contactEmail },
  ] as const
  return links.flatMap(({ url, ...look }) => (url ? [{ ...look, onPress: () => Linking.openURL(url) }] : []))
}

/** The operator's terms, privacy policy and address, as small links under a form. */
export const OperatorLinks = () => {
  const links = useLinks()
  return links.length > 0 && (
    <View style={styles.links}>
      {links.map(({ title, onPress }) => (
        <Touchable key={title} role="link" onPress={onPress} style={styles.link}>
          <Text variant="small" color="primary" style={styles.words}>{title}</Text>
        </Touchable>
      ))}
    </View>
  )
}

/** The same, as a menu. */
export const OperatorMenu = () => {
  const t = useTexts(operatorTexts)
  const links = useLinks()
  return links.length > 0 && <Menu title={t('about')}>{links.map((link) => <Row key={link.title} {...link} />)}</Menu>
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.lg, paddingHorizontal: space.lg },
  link: { justifyContent: 'center' },
  words: { textDecorationLine: 'underline' },
})
