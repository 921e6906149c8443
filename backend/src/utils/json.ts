/** A value that is already JSON, and so need not be parsed only to be written again. */
export class Json<Value> {
  readonly text: string

  constructor(text: string) {
    this.text = text
  }

  static of<Value>(value: Value) {
    return new Json<Value>(JSON.stringify(value))
  }

  static list<Item>(items: Json<Item>[]) {
    return new Json<Item[]>(`[${items.map(({ text }) => text).join()}]`)
  }

  parse(): Value {
    return JSON.parse(this.text)
  }

  /** This object, which must have a field already, with one more. */
  with<Name extends string, Added>(name: Name, added: Json<Added>) {
    return new Json<Value & Record<Name, Added>>(`${this.text.slice(0, -1)},"${name}":${added.text}}`)
  }
}

export const jsonOf = (answer: unknown) => (answer instanceof Json ? answer.text : JSON.stringify(answer))
