import { useState } from 'react'
import { MAX_FEATURE_LENGTH, MAX_LISTING_FEATURES } from '@slr/contract'
import { problemTexts } from '@slr/lang'
import { featureSeparator, tidyFeatures } from '@slr/rules'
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
  /** For a form: it counts text that is still in the box, so that saving does not lose it. */
  inForm?: boolean
}

/** Adds feature tags, typed or chosen from those in use. */
export const FeatureInput = ({ value, onChange, error, inForm }: FeatureInputProps) => {
  const t = useTexts(browseTexts)
  const problems = useTexts(problemTexts)
  const [typed, setTyped] = useState('')
  const [settled, setSettled] = useState(value)
  const full = value.length >= MAX_LISTING_FEATURES && typed === ''
  // While a word is being typed, `value` may end with it.
  const chosen = typed === '' ? value : settled
  const suggestions = useSuggestions('features', typed, !full).filter(
    (feature) => tidyFeatures([...chosen, feature]).length > chosen.length,
  )

  const add = (text: string) => {
    setTyped('')
    onChange(tidyFeatures([...chosen, text]))
  }

  const type = (text: string) => {
    // Of a pasted list, all but what follows the last separator is settled at once.
    const parts = text.split(featureSeparator)
    const rest = parts.length > 1 ? parts.at(-1)?.trimStart() ?? '' : text
    const next = tidyFeatures([...chosen, ...parts.slice(0, -1)])
    setSettled(next)
    setTyped(rest)
    if (inForm || parts.length > 1) {
      onChange(inForm ? tidyFeatures([...next, rest]) : next)
    }
  }

  const remove = (feature: string) => {
    setSettled(chosen.filter((other) => other !== feature))
    onChange(value.filter((other) => other !== feature))
  }

  const tooLong = value.find(({ length }) => length > MAX_FEATURE_LENGTH)
  const tooMany = value.length > MAX_LISTING_FEATURES ? problems('too_many', { max: MAX_LISTING_FEATURES }) : undefined

  return (
    <Stack gap="xs">
      <Input
        label={t('addFeature')}
        value={typed}
        error={tooLong ? problems('listing_feature_long', { name: tooLong, max: MAX_FEATURE_LENGTH }) : tooMany ?? error}
        // A one-line box would join the lines of a pasted list.
        multiline
        numberOfLines={1}
        editable={!full}
        submitBehavior="submit"
        returnKeyType="done"
        onChangeText={type}
        onSubmitEditing={() => add(typed)}
        right={typed !== '' && <IconButton icon="add" label={t('addNamed', { name: typed })} onPress={() => add(typed)} />}
      />
      <Inline gap="xs">
        <WordTags words={chosen} onPress={remove} />
        <WordTags icon="add" words={suggestions} onPress={add} />
      </Inline>
    </Stack>
  )
}
