import { useState } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { foldText } from '@slr/rules'
import { Input, type InputProps } from '@/components/form'
import { IconButton, Inline } from '@/components/ui'
import { useSuggestions } from '@/hooks/listing/useBrowse'
import { useTexts } from '@/hooks/useTexts'
import { browseTexts } from '@/lang/browse'
import { space } from '@/theme'
import { WordTags } from './WordTags'

interface LocationInputProps extends Pick<InputProps, 'helper' | 'error' | 'ref' | 'placeholder'> {
  value: string
  onChange: (location: string) => void
}

const MOST_SUGGESTIONS = 4

/** A location as text, with those that listings already use suggested under it. */
export const LocationInput = ({ value, onChange, ...props }: LocationInputProps) => {
  const t = useTexts(browseTexts)
  const [suggesting, setSuggesting] = useState(false)
  const suggestions = useSuggestions('location', value, suggesting && value.trim() !== '').filter(
    (location) => foldText(location) !== foldText(value),
  )

  const type = (text: string) => {
    setSuggesting(true)
    onChange(text)
  }

  const choose = (location: string) => {
    setSuggesting(false)
    Keyboard.dismiss()
    onChange(location)
  }

  return (
    <View>
      <Input
        {...props}
        label={t('location')}
        icon="place"
        value={value}
        autoCorrect={false}
        onChangeText={type}
        onSubmitEditing={() => setSuggesting(false)}
        right={value !== '' && <IconButton icon="close" color="muted" label={t('clearLocation')} onPress={() => onChange('')} />}
      />
      <Inline gap="xs" style={styles.suggestions}>
        <WordTags icon="place" words={suggestions.slice(0, MOST_SUGGESTIONS)} onPress={choose} />
      </Inline>
    </View>
  )
}

const styles = StyleSheet.create({
  suggestions: { rowGap: 0, columnGap: space.xs },
})
