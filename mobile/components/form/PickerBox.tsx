import { StyleSheet } from 'react-native'
import { Icon, type IconName } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { useTexts } from '@/hooks/useTexts'
import { commonTexts } from '@/lang/common'
import { space } from '@/theme'
import { Outline, type FieldLook } from './Outline'

interface PickerBoxProps extends FieldLook {
  shown?: string
  icon: IconName
  onPress: () => void
  disabled?: boolean
}

/** A field that shows a chosen value and opens a picker. */
export const PickerBox = ({ shown, icon, onPress, disabled, ...look }: PickerBoxProps) => {
  const t = useTexts(commonTexts)
  return (
    <Outline {...look}>
      <Touchable aria-label={`${look.label}, ${shown ?? t('choose')}`} disabled={disabled} onPress={onPress} style={styles.value}>
        <Text color={shown ? 'text' : 'muted'} style={styles.text}>{shown ?? t('choose')}</Text>
        <Icon name={icon} size={22} />
      </Touchable>
    </Outline>
  )
}

const styles = StyleSheet.create({
  value: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', paddingLeft: space.md, paddingRight: space.sm },
  text: { flex: 1 },
})
