import { listingApi, pathOf, type Listing, type PhotoSize } from '@slr/contract'
import { badgeTexts, listingTexts, type Language } from '@slr/lang'
import { formatMoney, neededDocuments, stayFacts, type SharedLink } from '@slr/rules'
import { settings } from '@/config/env'
import { linkPageTexts } from '@/lang/links'
import { html } from './html'
import type { WebPage } from './layout'
import { chatCard, codeCard, disclaimer, openButtons } from './linkPages'

const photoPath = ({ id, visibility }: Listing, link: SharedLink, key: string, size: PhotoSize) => {
  const proof = visibility === 'private' ? `?${link.kind === 'invite' ? 'inviteToken' : 'linkToken'}=${link.token}` : ''
  return pathOf(listingApi.photo, { id, key, size }) + proof
}

const tags = (texts: string[], tone = '') => texts.length > 0 && html`<ul class="tags">${texts.map((text) => html`<li class="${tone}">${text}</li>`)}</ul>`

/** A listing's public fields and photos. */
export const listingPage = (language: Language, link: SharedLink, listing: Listing): WebPage => {
  const { title, photoKeys, currency, owner } = listing
  const price = formatMoney(listing.priceMinor, currency, language)
  const period = listingTexts(language, `per_${listing.period}`)
  const place = `${listingTexts(language, listing.type)} · ${listing.locationText}`
  const rulesName = listingTexts(language, listing.type === 'place' ? 'rules_place' : 'rules_thing')
  const [cover] = photoKeys
  const badges = [
    ...(listing.ownerVerified ? [badgeTexts(language, 'ownerVerified')] : []),
    ...(owner.identityVerified ? [badgeTexts(language, 'identityVerified')] : []),
  ]
  const photos = photoKeys.map((key, index) => html`
    <img src="${photoPath(listing, link, key, 'detail')}" loading="${index === 0 ? 'eager' : 'lazy'}"
      alt="${listingTexts(language, 'photoOf', { position: index + 1, total: photoKeys.length })}">`)

  return {
    language,
    title,
    indexed: link.kind === 'listing' && listing.visibility === 'public',
    head: chatCard(language, link, {
      title,
      description: `${price} ${period} · ${place}`,
      image: cover && settings.PUBLIC_URL + photoPath(listing, link, cover, 'preview'),
    }),
    body: html`
      <div class="gallery" role="group" tabindex="0" aria-label="${linkPageTexts(language, 'photos')}">${photos}</div>
      <section class="card">
        <h1 dir="auto">${title}</h1>
        <p class="muted">${place} · @${owner.username}</p>
        ${tags(badges, 'good')}
        <p><span class="price">${price}</span> ${period}</p>
        ${link.kind === 'invite' && html`<p class="muted">${linkPageTexts(language, 'invited')}</p>`}
      </section>
      ${openButtons(language, link)}
      <section class="card">
        ${listing.description && html`<p class="prose" dir="auto">${listing.description}</p>`}
        ${listing.features.length > 0 && html`<h2>${listingTexts(language, 'features')}</h2>${tags(listing.features)}`}
        ${stayFacts(listing, language, language).map(([name, value]) => html`<h2>${name}</h2><p>${value}</p>`)}
        <h2>${listingTexts(language, 'requirements')}</h2>
        <p>${neededDocuments(listing, language).join(' · ') || listingTexts(language, 'noRequirements')}</p>
        ${listing.houseRules && html`<h2>${rulesName}</h2><p class="prose" dir="auto">${listing.houseRules}</p>`}
      </section>
      ${link.token !== listing.id && codeCard(language, link)}
      ${disclaimer(language)}`,
  }
}
