import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { expect } from '@playwright/test'
import type { Driver } from './driver'

export const PATIENCE = { timeout: 90_000 }
const TARGET = '[data-journey-target]'

// A second tap that came sooner would count as part of a double tap.
const BETWEEN_TAPS = 700

/** Runs in the page. Marks the control of that name which a finger could reach, once it has stopped moving. */
const markControl = async (selector: string, name: string) => {
  document.querySelector('[data-journey-target]')?.removeAttribute('data-journey-target')
  const named = [...document.querySelectorAll<HTMLElement>(selector)].filter((element) =>
    (element.ariaLabel ?? element.textContent).trim().startsWith(name) && element.ariaDisabled !== 'true')
  for (const element of named.reverse()) {
    element.scrollIntoView({ block: 'center' })
    const { x, y, width, height } = element.getBoundingClientRect()
    await new Promise((resolve) => setTimeout(resolve, 100))
    if (element.getBoundingClientRect().y === y && element.contains(document.elementFromPoint(x + width / 2, y + height / 2))) {
      element.setAttribute('data-journey-target', '')
      return true
    }
  }
  return false
}

/** Runs in the page. Keeps its errors for the tab's life, and stops the system's file dialog, which no driver can answer. */
const watchPage = () => {
  const keep = (error: unknown) => sessionStorage.setItem('errors', `${sessionStorage.getItem('errors') ?? ''}${error}\n`)
  window.addEventListener('error', ({ message }) => keep(message))
  window.addEventListener('unhandledrejection', ({ reason }) => keep(reason))
  console.error = (...parts) => keep(parts.join(' '))
  const dispatch = HTMLInputElement.prototype.dispatchEvent
  HTMLInputElement.prototype.dispatchEvent = function (event) {
    return (this.type === 'file' && event.type === 'click') || dispatch.call(this, event)
  }
}

/** What a person does in a browser, by the names that they see. Each step waits until it can be done. */
export const personAt = (driver: Driver) => {
  // With the errors, so that a failed wait shows its cause.
  const text = async () => String(await driver.evaluate('document.body.innerText + (sessionStorage.errors ?? "")'))
  const holds = (expression: string, what = expression) =>
    expect.poll(() => driver.evaluate(expression), { ...PATIENCE, message: what }).toBe(true)
  const mark = (selector: string, name: string) =>
    holds(`(${markControl})(...${JSON.stringify([selector, name])})`, `the control "${name}"`)
  return {
    holds,
    open: async (url: string) => {
      await driver.open(url)
      await driver.evaluate(`(${watchPage})()`)
    },
    sees: (words: string) => expect.poll(text, PATIENCE).toContain(words),
    press: async (name: string) => {
      await mark('a, button, [role=button]', name)
      await driver.click(TARGET)
      await sleep(BETWEEN_TAPS)
    },
    type: async (label: string, typed: string) => {
      await mark('input, textarea', label)
      await driver.type(TARGET, typed)
    },
    chooseFile: async (file: string) => {
      await holds('!!document.querySelector("input[type=file]")')
      await driver.chooseFile('input[type=file]', file)
    },
    errors: () => driver.evaluate('sessionStorage.getItem("errors")'),
    shot: async (name: string) => process.env.SHOTS && writeFile(path.resolve(process.env.SHOTS, `${name}.png`), await driver.screenshot()),
  }
}
