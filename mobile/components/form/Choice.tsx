import type { FieldValues } from 'react-hook-form'
import { View } from 'react-native'
import { Icon, type IconName } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { haptics } from '@/platform/haptics'
import { makeStyles, radius, sizes, space, useTheme } from '@/theme'
import { Bound, type Binding } from './Bound'
import { FieldNote, type FieldLook } from './Outline'

interface ChoiceProps<Value> extends FieldLook {
  options: readonly { value: Value, label: string, icon?: IconName }[]
  value: Value | undefined
  onChange: (value: Value) => void
  /** Only a screen reader gets the label. */
  hideLabel?: boolean
}

/** Choices side by side: up to four on one line, and more in lines of three. */
export const Choice = <Value extends string | number | boolean>({
  label,
  hideLabel,
  options,
  value,
  onChange,
  helper,
  error,
  style,
}: ChoiceProps<Value>) => {
  const styles = useStyles()
  const { colors } = useTheme()
  const choose = (chosen: Value) => {
    haptics.select()
    onChange(chosen)
  }
  return (
    <View style={style}>
      {!hideLabel && <Text variant="small" color="muted" style={styles.label}>{label}</Text>}
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => {
          const chosen = option.value === value
          const color = chosen ? colors.tones.active.text : colors.text
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-label={option.label}
              aria-checked={chosen}
              onPress={() => choose(option.value)}
              style={[styles.segment, options.length > 4 && styles.third, chosen && styles.chosen]}
            >
              {option.icon && <Icon name={option.icon} size={sizes.smallIcon} color={color} />}
              <Text variant={chosen ? 'label' : 'small'} tone={chosen ? 'active' : undefined} center style={styles.text}>
                {option.label}
              </Text>
            </Touchable>
          )
        })}
      </View>
      <FieldNote helper={helper} error={error} />
    </View>
  )
}

type ChoiceFieldProps<Values extends FieldValues, Output> = Binding<Values, Output>
  & Omit<ChoiceProps<string | number | boolean>, 'value' | 'onChange' | 'error'>

export const ChoiceField = <Values extends FieldValues, Output>({ form, name, style, ...props }: ChoiceFieldProps<Values, Output>) => (
  <Bound form={form} name={name} style={style}>{(control) => <Choice<string | number | boolean> {...props} {...control} />}</Bound>
)

const useStyles = makeStyles((colors) => ({
  label: { marginBottom: space.xs, paddingHorizontal: space.xs },
  // The gaps draw the dividers, so that they also hold when large text wraps to a second line.
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.outline,
    overflow: 'hidden',
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    backgroundColor: colors.card,
  },
  third: { flexBasis: '30%' },
  chosen: { backgroundColor: colors.tones.active.fill },
  text: { flexShrink: 1 },
}))
