import { Refusal, type linkPageApi } from '@slr/contract'
import { androidAppLinks, appleAppLinks } from '@/pages/appLinks'
import { sendPage } from '@/pages/layout'
import { listingPage } from '@/pages/listingPage'
import { deadLinkPage, loanPage } from '@/pages/linkPages'
import { presentLoanPreview } from '@/presenters/invite'
import { presentListing } from '@/presenters/listing'
import { findInviteTarget } from '@/services/invite/findInvite'
import { viewByLink } from '@/services/listing/viewListing'
import type { Handler } from './handler'

type Api = typeof linkPageApi

const unlessRefused = (error: unknown) => {
  if (error instanceof Refusal) {
    return undefined
  }
  throw error
}

export const invite: Handler<Api['invite']> = async ({ params: { token }, language, res }) => {
  const target = await findInviteTarget(token).catch(unlessRefused)
  const link = { kind: 'invite', token } as const
  if (!target) {
    sendPage(res, deadLinkPage(language))
  } else {
    sendPage(res, target.kind === 'loan' ? loanPage(language, link, presentLoanPreview(target)) : listingPage(language, link, presentListing(target.view)))
  }
}

export const listing: Handler<Api['listing']> = async ({ params: { linkToken: token }, language, res }) => {
  const view = await viewByLink(undefined, token).catch(unlessRefused)
  sendPage(res, view ? listingPage(language, { kind: 'listing', token }, presentListing(view)) : deadLinkPage(language))
}

export const appleLinks: Handler<Api['appleLinks']> = ({ res }) => {
  res.set('Cache-Control', 'public, max-age=3600').json(appleAppLinks())
}

export const androidLinks: Handler<Api['androidLinks']> = ({ res }) => {
  res.set('Cache-Control', 'public, max-age=3600').json(androidAppLinks())
}
