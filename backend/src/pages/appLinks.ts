import { appLinkSettings } from '@/config/appLinks'

/** The paths that the phone app claims. */
const appPaths = ['/i/*', '/l/*', '/app/*']

/** iOS's association file. It names no app until the operator has set one. */
export const appleAppLinks = () => {
  const { APP_ID, APPLE_TEAM_ID } = appLinkSettings
  const details
    = APP_ID && APPLE_TEAM_ID ? [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components: appPaths.map((path) => ({ '/': path })) }] : []
  return { applinks: { details } }
}

/** Android's statement list. The paths are in the app's own intent filters. */
export const androidAppLinks = () => {
  const { APP_ID, ANDROID_CERT_SHA256 } = appLinkSettings
  return APP_ID && ANDROID_CERT_SHA256
    ? [{
        relation: ['delegate_permission/common.handle_all_urls'],
        target: { namespace: 'android_app', package_name: APP_ID, sha256_cert_fingerprints: ANDROID_CERT_SHA256 },
      }]
    : []
}
