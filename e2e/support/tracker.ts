import { expect, type Page } from '@playwright/test'

interface TypedItem {
  title: string
  amount: string
  due: string
  /** Labels of the direction, category and schedule, where they are not the first ones offered. */
  choose?: string[]
}

/** Adds an item from the Tracker tab. */
export const addTrackerItem = async (page: Page, { title, amount, due, choose = [] }: TypedItem) => {
  await page.getByRole('button', { name: 'Add item' }).click()
  await page.getByLabel('Title').fill(title)
  await page.getByLabel('Amount').fill(amount)
  await page.getByLabel('First due date').fill(due)
  for (const name of choose) {
    await page.getByRole('radio', { name }).click()
  }
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByRole('button', { name: `Mark ${title} done` })).toBeVisible()
}
