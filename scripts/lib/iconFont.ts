import { mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import subsetFont from 'subset-font'
import { sourcesIn } from './files'
import { inProject } from './project.js'

const icons = inProject('node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons')

/** Writes the icon font with only the glyphs whose names the app's source quotes, and gives its path. Browsers download it whole. */
export const cutIconFont = async () => {
  const glyphs: Record<string, number> = JSON.parse(readFileSync(`${icons}/glyphmaps/MaterialIcons.json`, 'utf8'))
  const quoted = new Set(sourcesIn(inProject('mobile'))
    .filter((file) => /\.tsx?$/.test(file))
    .flatMap((file) => readFileSync(file, 'utf8').match(/(?<=['"])[\w-]+(?=['"])/g) ?? []))
  const wanted = Object.entries(glyphs).filter(([name]) => quoted.has(name)).map(([, codePoint]) => codePoint)

  const file = inProject('mobile/generated/MaterialIcons.ttf')
  mkdirSync(inProject('mobile/generated'), { recursive: true })
  writeFileSync(file, await subsetFont(readFileSync(`${icons}/Fonts/MaterialIcons.ttf`), String.fromCodePoint(...wanted)))
  return file
}
