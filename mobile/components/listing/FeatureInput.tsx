import { useState } from 'react'
import { MAX_LISTING_FEATURES } from '@slr/contract'
import { tidyFeatures } from '@slr/rules'
import { Input } from '@/components/form'
import { IconButton, Inline, Stack } from '@/components/ui'
import { useSuggestions } from '@/hooks/listing/useBrowse'
import { useTexts } from '@/hooks/useTexts'
import { browseTexts } from '@/lang/browse'
import { WordTags } from './WordTags'

interface FeatureInputProps {
  value: string[]
  onChange: (features: string[]) => void
  error?: string
  /** For a form: it shows the tags, and counts text that is still in the box, so that saving does not lose it. */
  inForm?: boolean
}

/** Adds feature tags, typed or chosen from those in use. */
export const FeatureInput = ({ value, onChange, error, inForm }: FeatureInputProps) => {
  const t = useTexts(browseTexts)
  const [typed, setTyped] = useState('')
  const [settled, setSettled] = useState(value)
  const full = value.length >= MAX_LISTING_FEATURES && typed === ''
  // While a word is being typed, `value` may end with it.
  const chosen = typed === '' ? value : settled
  const suggestions = useSuggestions('features', typed, !full).filter((feature) => tidyFeatures([...chosen, feature]).length > chosen.length)

  const add = (text: string) => {
    setTyped('')
    onChange(tidyFeatures([...chosen, text]))
  }

  const type = (text: string) => {
    setSettled(chosen)
    setTyped(text)
    if (text.endsWith(',')) {
      add(text)
    } else if (inForm) {
      onChange(tidyFeatures([...chosen, text]))
    }
  }

  const remove = (feature: string) => {
    setSettled(chosen.filter((other) => other !== feature))
    onChange(value.filter((other) => other !== feature))
  }

  return (
    <Stack gap="xs">
      <Input
        label={t('addFeature')}
        value={typed}
        error={error}
        maxLength={40}
        editable={!full}
        submitBehavior="submit"
        returnKeyType="done"
        onChangeText={type}
        onSubmitEditing={() => add(typed)}
        right={typed !== '' && <IconButton icon="add" label={t('addNamed', { name: typed })} onPress={() => add(typed)} />}
      />
      <Inline gap="xs">
        {inForm && <WordTags words={chosen} onPress={remove} />}
        <WordTags icon="add" words={suggestions} onPress={add} />
      </Inline>
    </Stack>
  )
}
