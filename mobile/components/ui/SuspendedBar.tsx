import { useState } from 'react'
import { Linking, View } from 'react-native'
import { useSuspended } from '@/hooks/useBarred'
import { useTexts } from '@/hooks/useTexts'
import { suspensionTexts } from '@/lang/suspension'
import { useSession } from '@/stores/session'
import { makeStyles, space } from '@/theme'
import { Dialog } from './Dialog'
import { Row } from './Row'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** Says why little can be changed and what is left to do, for as long as staff keep the account suspended. */
export const SuspendedBar = () => {
  const t = useTexts(suspensionTexts)
  const styles = useStyles()
  const suspended = useSuspended()
  const email = useSession(({ user }) => user?.appealEmail)
  const [explaining, setExplaining] = useState(false)
  return suspended && (
    <>
      <View role="status" aria-live="polite">
        <Touchable onPress={() => setExplaining(true)} style={styles.bar}>
          <Text variant="label" tone="bad" center>{t('title')}</Text>
          <Text variant="small" tone="bad" center style={styles.link}>{t('options')}</Text>
        </Touchable>
      </View>
      <Dialog visible={explaining} title={t('options')} onClose={() => setExplaining(false)}>
        <Text>{t('meaning')}</Text>
        <Row icon="task-alt" title={t('finish')} detail={t('finishHint')} />
        {email
          ? <Row icon="mail-outline" title={t('appeal')} detail={email} onPress={() => Linking.openURL(`mailto:${email}`)} />
          : <Row icon="mail-outline" title={t('appeal')} detail={t('appealHint')} />}
        <Row icon="folder-open" title={t('records')} detail={t('recordsHint')} />
        <Row icon="delete-outline" title={t('leave')} detail={t('leaveHint')} />
      </Dialog>
    </>
  )
}

const useStyles = makeStyles((colors) => ({
  bar: { paddingVertical: space.sm, paddingHorizontal: space.md, backgroundColor: colors.tones.bad.fill },
  link: { textDecorationLine: 'underline' },
}))
