import type { linkPageApi } from '@slr/contract'
import { androidAppLinks, appleAppLinks } from '@/pages/appLinks'
import { sendPage } from '@/pages/layout'
import { listingPage } from '@/pages/listingPage'
import { deadLinkPage, loanPage, pausedPage } from '@/pages/linkPages'
import { presentLoanPreview } from '@/presenters/invite'
import { presentListing } from '@/presenters/listing'
import { findInviteTarget } from '@/services/invite/findInvite'
import { viewByLink } from '@/services/listing/viewListing'
import { unlessRefused } from '@/utils/unlessRefused'
import type { Handler } from './handler'

type Api = typeof linkPageApi

export const invite: Handler<Api['invite']> = async ({ params: { token }, language, res }) => {
  const target = await findInviteTarget(token).catch(unlessRefused)
  const link = { kind: 'invite', token } as const
  if (!target) {
    sendPage(res, deadLinkPage(language))
  } else if (target.kind === 'paused') {
    sendPage(res, pausedPage(language))
  } else {
    sendPage(
      res,
      target.kind === 'loan'
        ? loanPage(language, link, presentLoanPreview(target))
        : listingPage(language, link, presentListing(target.view)),
    )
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
