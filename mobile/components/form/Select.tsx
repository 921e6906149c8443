import { useRef, useState } from 'react'
import type { FieldValues } from 'react-hook-form'
import { FlatList, Keyboard, StyleSheet, View } from 'react-native'
import { Dialog } from '@/components/ui/Dialog'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { Touchable } from '@/components/ui/Touchable'
import { useTexts } from '@/hooks/useTexts'
import { commonTexts } from '@/lang/common'
import { space, useTheme } from '@/theme'
import { Bound, type Binding } from './Bound'
import { Input } from './Input'
import type { FieldLook } from './Outline'
import { PickerBox } from './PickerBox'

interface SelectOption<Value> {
  value: Value
  label: string
}

interface SelectProps<Value> extends FieldLook {
  options: readonly SelectOption<Value>[]
  value: Value | undefined
  onChange: (value: Value) => void
  disabled?: boolean
  /** A second line for an option. It is asked only for the rows that are shown or searched. */
  describe?: (value: Value) => string
  /** Whether typed text finds an option, where its words alone would not. */
  finds?: (typed: string, value: Value) => boolean
}

const SEARCH_FROM = 30
const DRAWN_WHOLE = 50

const plain = (text: string) => text.normalize('NFD').replace(/[\u0300-\u036f]/g, '').toLowerCase().trim()

const Options = <Value extends string | number>({ label, options, value, onChange, describe, finds }: SelectProps<Value>) => {
  const t = useTexts(commonTexts)
  const { colors } = useTheme()
  const [search, setSearch] = useState('')
  const list = useRef<FlatList<SelectOption<Value>>>(null)
  const isFound = (option: SelectOption<Value>) =>
    finds?.(search, option.value) ?? plain(`${option.label} ${describe?.(option.value) ?? ''}`).includes(plain(search))
  const matches = search.trim() ? options.filter(isFound) : options
  const isWhole = options.length <= DRAWN_WHOLE
  const showChosen = (_width: number, height: number) => {
    const rowsAbove = matches.findIndex((option) => option.value === value) - 2
    list.current?.scrollToOffset({ offset: rowsAbove > 0 ? height * rowsAbove / matches.length : 0, animated: false })
  }
  return (
    <>
      {options.length >= SEARCH_FROM && (
        <Input label={t('search')} icon="search" autoCorrect={false} value={search} onChangeText={setSearch} />
      )}
      <FlatList
        ref={list}
        role="radiogroup"
        aria-label={label}
        data={matches}
        keyExtractor={(option) => String(option.value)}
        initialNumToRender={isWhole ? DRAWN_WHOLE : SEARCH_FROM}
        onContentSizeChange={isWhole ? showChosen : undefined}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<Text color="muted">{t('noMatch')}</Text>}
        renderItem={({ item }) => (
          <Touchable
            role="radio"
            aria-label={item.label}
            aria-checked={item.value === value}
            onPress={() => onChange(item.value)}
            style={styles.option}
          >
            <Icon
              name={item.value === value ? 'radio-button-checked' : 'radio-button-unchecked'}
              color={item.value === value ? colors.primary : colors.muted}
            />
            <View style={styles.words}>
              <Text>{item.label}</Text>
              {describe && <Text variant="small" color="muted">{describe(item.value)}</Text>}
            </View>
          </Touchable>
        )}
      />
    </>
  )
}

/** One choice from a list, in a dialog. A long list can be searched. */
export const Select = <Value extends string | number>({ options, value, onChange, describe, finds, ...look }: SelectProps<Value>) => {
  const [open, setOpen] = useState(false)
  const show = () => {
    Keyboard.dismiss()
    setOpen(true)
  }
  const choose = (chosen: Value) => {
    setOpen(false)
    onChange(chosen)
  }
  return (
    <>
      <PickerBox {...look} icon="arrow-drop-down" shown={options.find((option) => option.value === value)?.label} onPress={show} />
      <Dialog visible={open} title={look.label} scroll={false} onClose={() => setOpen(false)}>
        <Options label={look.label} options={options} value={value} onChange={choose} describe={describe} finds={finds} />
      </Dialog>
    </>
  )
}

export type SelectFieldProps<Values extends FieldValues, Output> = Binding<Values, Output>
  & Omit<SelectProps<string | number>, 'value' | 'onChange' | 'error'>

export const SelectField = <Values extends FieldValues, Output>({ form, name, style, ...props }: SelectFieldProps<Values, Output>) => (
  <Bound form={form} name={name} style={style}>{(control) => <Select<string | number> {...props} {...control} />}</Bound>
)

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  words: { flex: 1 },
})
