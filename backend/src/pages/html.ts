/** Markup that is safe to send as it stands. Only `html` makes it. */
class Markup {
  readonly source: string

  constructor(source: string) {
    this.source = source
  }
}
export type Html = Markup

type Content = Html | string | number | false | null | undefined | Content[]

const render = (content: Content): string => {
  if (content instanceof Markup) {
    return content.source
  }
  if (Array.isArray(content)) {
    return content.map(render).join('')
  }
  return content || content === 0 ? String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`) : ''
}

/** A template tag that escapes every value, so that a person's text stays text. False and null leave nothing. */
export const html = (parts: TemplateStringsArray, ...values: Content[]): Html =>
  new Markup(parts.map((part, index) => part.replace(/\n\s*/g, '\n') + render(values[index])).join(''))
