import { memo, useLayoutEffect, useRef, type RefObject } from 'react'
import { Tag, type IconName } from '@/components/ui'

type WordHandler = (word: string) => void

interface WordTagsProps {
  words: string[]
  /** Makes each tag a suggestion. Without one, a tap removes the tag. */
  icon?: IconName
  onPress: WordHandler
}

const WordTag = memo(({ word, icon, handler }: { word: string, icon?: IconName, handler: RefObject<WordHandler> }) => {
  const press = () => handler.current(word)
  return icon ? <Tag icon={icon} label={word} onPress={press} /> : <Tag label={word} onRemove={press} />
})

/** The tags under a text box. Each is drawn once, and not again at every key. */
export const WordTags = ({ words, icon, onPress }: WordTagsProps) => {
  const handler = useRef(onPress)
  useLayoutEffect(() => {
    handler.current = onPress
  })
  return words.map((word) => <WordTag key={word} word={word} icon={icon} handler={handler} />)
}
