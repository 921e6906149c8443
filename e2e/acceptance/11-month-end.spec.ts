import { expect, test } from '../support'
import { addTrackerItem } from '../support/tracker'

test('Check 11: a monthly bill due on 31 January is next due at the end of February', async ({ person }) => {
  const { page } = await person('ana')
  await page.getByRole('tab', { name: 'Tracker' }).click()
  const markDone = (title: string) => page.getByRole('button', { name: `Mark ${title} done` }).click()
  const row = (title: string) => page.getByRole('button', { name: new RegExp(`^${title}`) })

  await addTrackerItem(page, { title: 'Electricity', amount: '42', due: '2095-01-31', choose: ['Bill', 'Monthly'] })
  await markDone('Electricity')
  await expect(row('Electricity')).toContainText('Feb 28, 2095')
  await markDone('Electricity')
  await expect(row('Electricity')).toContainText('Mar 31, 2095')

  await addTrackerItem(page, { title: 'Water', amount: '18', due: '2096-01-31', choose: ['Bill', 'Monthly'] })
  await markDone('Water')
  await expect(row('Water')).toContainText('Feb 29, 2096')
})
