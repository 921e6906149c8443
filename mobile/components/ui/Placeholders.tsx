import { View } from 'react-native'
import { useTexts } from '@/hooks/useTexts'
import { commonTexts } from '@/lang/common'
import { makeStyles, radius, space } from '@/theme'
import { Card } from './Card'

interface PlaceholdersProps {
  count?: number
  /** Each card starts with a 3:2 picture. */
  photo?: boolean
}

/** Grey cards that stand where content is loading. */
export const Placeholders = ({ count = 3, photo }: PlaceholdersProps) => {
  const t = useTexts(commonTexts)
  const styles = useStyles()
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.stack}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} flush>
          {photo && <View style={styles.photo} />}
          <View style={styles.lines}>
            {(['45%', '80%', '60%'] as const).map((width) => <View key={width} style={[styles.line, { width }]} />)}
          </View>
        </Card>
      ))}
    </View>
  )
}

const useStyles = makeStyles((colors) => ({
  stack: { gap: space.gap },
  photo: { aspectRatio: 3 / 2, backgroundColor: colors.placeholder },
  lines: { gap: space.md, padding: space.lg },
  line: { height: 14, borderRadius: radius.card, backgroundColor: colors.placeholder },
}))
