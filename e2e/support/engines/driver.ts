/** The little that a journey needs of a browser which Playwright cannot drive. Elements are named by CSS selectors. */
export interface Driver {
  open(url: string): Promise<unknown>
  /** The value of an expression in the page, awaited if it is a promise. */
  evaluate(expression: string): Promise<unknown>
  click(selector: string): Promise<unknown>
  type(selector: string, text: string): Promise<unknown>
  chooseFile(selector: string, file: string): Promise<unknown>
  screenshot(): Promise<Uint8Array>
  stop(): Promise<unknown>
}

export interface Launch {
  /** An empty folder for all that the browser stores. */
  home: string
  /** A proxy on loopback that leads nowhere. Every address but loopback goes to it, so the browser cannot call home. */
  deadEndPort: number
}

export const viewport = { width: 390, height: 844 }

export const environmentIn = (home: string) => ({ PATH: process.env.PATH, HOME: home, XDG_RUNTIME_DIR: home, LANG: 'C.UTF-8', TZ: 'UTC' })
