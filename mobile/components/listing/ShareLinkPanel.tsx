import { useState } from 'react'
import { View } from 'react-native'
import { Button, IconButton, Stack, Text } from '@/components/ui'
import { useSharing } from '@/hooks/useSharing'
import { useTexts } from '@/hooks/useTexts'
import { linkTexts } from '@/lang/links'
import { makeStyles, radius, space } from '@/theme'
import { lazyPart } from './lazyPart'

const QrCode = lazyPart(() => import('./QrCode'), () => null)

interface ShareLinkPanelProps {
  url: string
  /** Goes with the link in the share sheet. */
  message?: string
}

/** A link to copy, share or show as a QR code. */
export const ShareLinkPanel = ({ url, message }: ShareLinkPanelProps) => {
  const t = useTexts(linkTexts)
  const styles = useStyles()
  const { share, copy } = useSharing()
  const [showsCode, setShowsCode] = useState(false)

  return (
    <Stack>
      <View style={styles.link}>
        <Text variant="small" selectable numberOfLines={1} ellipsizeMode="middle" style={styles.url}>{url}</Text>
        <IconButton icon="content-copy" label={t('copy')} onPress={() => copy(url)} />
        <IconButton icon="qr-code-2" label={t(showsCode ? 'hideCode' : 'showCode')} onPress={() => setShowsCode(!showsCode)} />
      </View>
      {showsCode && (
        <View accessible role="img" aria-label={t('qrCode')} style={styles.code}>
          <QrCode text={url} />
        </View>
      )}
      <Button small icon="share" label={t('share')} onPress={() => share(url, message)} />
    </Stack>
  )
}

const useStyles = makeStyles((colors) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.placeholder,
  },
  url: { flex: 1 },
  code: { alignSelf: 'center', borderRadius: radius.card, overflow: 'hidden' },
}))
