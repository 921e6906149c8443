import type { ExpoConfig } from 'expo/config'

const { APP_ID, APP_BUILD, APPLE_TEAM_ID, EXPO_PUBLIC_API_URL, GOOGLE_IOS_CLIENT_ID, GOOGLE_SERVICES_FILE } = process.env
const { SENTRY_ORG, SENTRY_PROJECT, SENTRY_URL } = process.env

const appId = APP_ID || 'com.example.sharedloanrental'
const build = APP_BUILD || '1'
const blue = '#0D63C9'

// Both platforms verify an app's links over HTTPS only.
const linkHosts = EXPO_PUBLIC_API_URL?.startsWith('https://') ? [new URL(EXPO_PUBLIC_API_URL).hostname] : []
const linkPaths = ['/i/', '/l/', '/app/']

// Google's plugin also patches the Podfile, which the build needs even with no client.
const googleScheme = (GOOGLE_IOS_CLIENT_ID || 'none.apps.googleusercontent.com').split('.').reverse().join('.')

const permissionTexts = {
  en: {
    NSCameraUsageDescription: 'Take photos of receipts, documents and the things that you rent out.',
    NSPhotoLibraryUsageDescription: 'Choose photos of receipts, documents and the things that you rent out.',
  },
  fr: {
    NSCameraUsageDescription: 'Photographiez vos reçus, vos documents et ce que vous mettez en location.',
    NSPhotoLibraryUsageDescription: 'Choisissez des photos de vos reçus, de vos documents et de ce que vous mettez en location.',
  },
}

/** Libraries declare these for features that the app does not use. */
const unusedPermissions = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
]

// It makes each release build upload its source maps, and fail if it cannot, so it is there only for those who have a project.
const sourceMapUpload: ExpoConfig['plugins'] = SENTRY_PROJECT
  ? [['@sentry/react-native/expo', { organization: SENTRY_ORG, project: SENTRY_PROJECT, url: SENTRY_URL || undefined }]]
  : []

const config: ExpoConfig = {
  name: 'Shared Loan Rental',
  slug: 'shared-loan-rental',
  version: '2.0.0',
  scheme: 'sharedloanrental',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: permissionTexts.en }, fr: { ios: permissionTexts.fr } },
  ios: {
    bundleIdentifier: appId,
    buildNumber: build,
    appleTeamId: APPLE_TEAM_ID,
    supportsTablet: true,
    usesAppleSignIn: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: appId,
    versionCode: Number(build),
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', monochromeImage: './assets/adaptive-icon.png', backgroundColor: blue },
    allowBackup: false,
    // Android issues the token that a relay needs only to a build with this file.
    googleServicesFile: GOOGLE_SERVICES_FILE || undefined,
    blockedPermissions: unusedPermissions.map((name) => `android.permission.${name}`),
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: linkPaths.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-apple-authentication',
    'expo-background-task',
    ['expo-build-properties', {
      // Before Android 10, the picker opens the camera only with a storage permission, which Play denies to loan apps.
      android: { minSdkVersion: 29 },
      // iOS 27 stops an app at launch unless it uses the scene life cycle.
      ios: { enableSceneSupport: true },
    }],
    ['expo-image-picker', {
      cameraPermission: permissionTexts.en.NSCameraUsageDescription,
      photosPermission: permissionTexts.en.NSPhotoLibraryUsageDescription,
      microphonePermission: false,
    }],
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: blue, defaultChannel: 'default' }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 180, backgroundColor: blue }],
    ['react-native-nitro-google-signin', { iosUrlScheme: googleScheme }],
    './plugins/withoutBackups',
    './plugins/withoutStaleLinks',
    ...sourceMapUpload,
  ],
  extra: { googleIosClientId: GOOGLE_IOS_CLIENT_ID },
  experiments: { baseUrl: '/app' },
}

export default config
