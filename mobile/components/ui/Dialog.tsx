import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Dialog as PaperDialog } from 'react-native-paper'
import type { NeedsServer } from '@/hooks/useBarred'
import { useGuardedClose } from '@/hooks/useGuardedClose'
import { useInFront } from '@/hooks/useInFront'
import { useTexts } from '@/hooks/useTexts'
import { commonTexts } from '@/lang/common'
import { makeStyles, radius, sizes, space, useTheme } from '@/theme'
import { Button } from './Button'
import { FormScroll } from './FormScroll'
import { Overlay } from './Overlay'
import { Text } from './Text'

interface DialogProps {
  visible?: boolean
  title: string
  onClose: () => void
  children?: ReactNode
  /** The main button. A dialog with one may hold typed text, so a tap outside does not close it. */
  action?: { label: string, onPress: () => unknown, busy?: boolean, disabled?: boolean, needsServer?: NeedsServer, danger?: boolean }
  closeLabel?: string
  /** Whether closing now would lose input, in which case it asks first. */
  unsaved?: () => boolean
  /** False where the content scrolls by itself. */
  scroll?: boolean
}

/** A question or a short form over the screen. It steps aside while another screen, such as the upgrade, covers its own. */
export const Dialog = ({ visible = true, title, children, action, closeLabel, unsaved, scroll = true, ...props }: DialogProps) => {
  const t = useTexts(commonTexts)
  const styles = useStyles()
  const { colors } = useTheme()
  const inFront = useInFront()
  const onClose = useGuardedClose(props.onClose, action?.busy ? undefined : unsaved)
  if (!visible || !inFront) {
    return null
  }
  return (
    <Overlay label={title} onClose={onClose}>
      <PaperDialog
        visible
        dismissable={!action}
        dismissableBackButton
        onDismiss={onClose}
        theme={{ colors: { backdrop: colors.scrim } }}
        style={styles.dialog}
      >
        <Text variant="title" role="heading" aria-level={2} style={styles.title}>{title}</Text>
        {scroll
          ? <FormScroll style={styles.body} contentContainerStyle={styles.content}>{children}</FormScroll>
          : <View style={[styles.body, styles.content]}>{children}</View>}
        <View style={styles.buttons}>
          <Button small variant="text" label={closeLabel ?? t(action ? 'cancel' : 'close')} onPress={onClose} />
          {action && <Button small {...action} />}
        </View>
      </PaperDialog>
    </Overlay>
  )
}

const useStyles = makeStyles((colors) => ({
  dialog: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: sizes.column - space.xxl,
    maxHeight: '92%',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  title: { marginHorizontal: 20 },
  body: { flexGrow: 0, flexShrink: 1 },
  content: { gap: space.md, paddingHorizontal: 20, paddingVertical: space.md },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
}))
