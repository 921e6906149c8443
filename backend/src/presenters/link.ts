import { linkPath, type SharedLink } from '@slr/rules'
import { settings } from '@/config/env'

export const linkUrl = (link: SharedLink) => `${settings.PUBLIC_URL}/${linkPath(link)}`
