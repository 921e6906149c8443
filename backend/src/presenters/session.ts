import type { Page, SignedInDevice } from '@slr/contract'
import type { SessionRecord } from '@/models/Session'
import { mapPage } from '@/utils/paging'

/** How the phone app names itself and its device. */
const phoneApp = /^SharedLoanRental \((.{1,60})\)$/

export const presentSessions = async (page: Page<SessionRecord>, currentId: string): Promise<Page<SignedInDevice>> => {
  const { default: bowser } = await import('bowser')
  const namesOf = (userAgent: string) => {
    const [, device] = phoneApp.exec(userAgent) ?? []
    if (device) {
      return { device }
    }
    const { browser, os, platform } = bowser.parse(userAgent)
    return { device: platform.model ?? os.name, browser: browser.name || undefined }
  }
  return mapPage(page, ({ _id, userAgent, startedAt, refreshedAt }) => ({
    id: _id,
    current: _id === currentId,
    ...userAgent && namesOf(userAgent),
    signedInAt: startedAt?.toISOString(),
    lastUsedAt: refreshedAt.toISOString(),
  }))
}
