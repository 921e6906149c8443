import { execFileSync } from 'node:child_process'
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { Platform } from 'react-native'

const source = path.join(__dirname, '..')
const modules = path.dirname(path.dirname(require.resolve('expo/package.json')))
const project = mkdtempSync(path.join(tmpdir(), 'native-config-'))

const read = (file) => readFileSync(path.join(project, file), 'utf8')
const all = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found)

// Each preset generates its own platform's project, as a release build does.
beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(source, name), path.join(project, name), { recursive: true })
  }
  symlinkSync(modules, path.join(project, 'node_modules'), 'junction')
  writeFileSync(path.join(project, 'relay.json'), '{"project_info":{}}')
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    APP_ID: 'com.example.loans',
    APP_BUILD: '7',
    EXPO_PUBLIC_API_URL: 'https://loans.example.com',
    GOOGLE_IOS_CLIENT_ID: '123-abc.apps.googleusercontent.com',
    GOOGLE_SERVICES_FILE: './relay.json',
    SENTRY_ORG: 'example',
    SENTRY_PROJECT: 'loans',
  }
  const options = ['--no-install', '--platform', Platform.OS, '--template', path.join(modules, 'expo/template.tgz')]
  execFileSync(process.execPath, [path.join(modules, 'expo/bin/cli'), 'prebuild', ...options], { cwd: project, env, stdio: 'pipe' })
}, 180_000)

afterAll(() => rmSync(project, { recursive: true }))

const android = () => {
  const manifest = () => read('android/app/src/main/AndroidManifest.xml')

  it('has our id, scheme and verified links', () => {
    expect(read('android/app/build.gradle')).toMatch(/applicationId 'com\.example\.loans'[^]*versionCode 7/)
    expect(manifest()).toContain('<data android:scheme="sharedloanrental"/>')
    const [verified] = all(manifest(), /autoVerify="true"([^]*?)<\/intent-filter>/g)
    expect(all(verified, /android:scheme="https" android:host="loans\.example\.com" android:pathPrefix="(.*?)"/g)).toEqual([
      '/i/',
      '/l/',
      '/app/',
    ])
  })

  it('drops the link of a restored start before Expo reads it', () => {
    expect(read('android/app/src/main/java/com/example/loans/MainActivity.kt')).toMatch(
      /LAUNCHED_FROM_HISTORY\) != 0\) intent\.data = null\n[^}]*super\.onCreate/,
    )
  })

  it('asks for no permission that the app does not use, whichever library declares it', () => {
    const libraries = Object.keys(require('../package.json').dependencies).map((name) => {
      try {
        return read(`node_modules/${name}/android/src/main/AndroidManifest.xml`)
      } catch {
        return ''
      }
    })
    const declared = all([manifest(), ...libraries].join(), /<uses-permission\s+android:name="android\.permission\.(\w+)"/g)
    const removed = all(manifest(), /android\.permission\.(\w+)" tools:node="remove"/g)
    expect([...new Set(declared)].filter((name) => !removed.includes(name)).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ])
  })

  it('needs Android 10, where the camera works with no storage permission', () => {
    expect(read('android/gradle.properties')).toMatch(/^android\.minSdkVersion=29$/m)
  })

  it('keeps its data out of backups and of transfers to a new phone', () => {
    expect(manifest()).toMatch(/android:allowBackup="false".*android:dataExtractionRules="@xml\/no_backups"/)
    const rules = read('android/app/src/main/res/xml/no_backups.xml')
    for (const section of ['cloud-backup', 'device-transfer']) {
      const [inside] = all(rules, new RegExp(`<${section}>([^]*)</${section}>`, 'g'))
      expect(all(inside, /<exclude domain="(\w+)" path="\."/g)).toEqual(expect.arrayContaining(['root', 'file', 'database', 'sharedpref']))
    }
  })

  it('takes the file that a relay’s token needs', () => {
    expect(read('android/app/google-services.json')).toBe(read('relay.json'))
    expect(read('android/app/build.gradle')).toContain('com.google.gms.google-services')
  })

  it('uploads its source maps to the operator’s Sentry project', () => {
    expect(read('android/app/build.gradle')).toContain('sentry.gradle')
    expect(read('android/sentry.properties')).toContain('defaults.project=loans')
  })

  it('has our icon, splash and notification icon', () => {
    expect(read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome')
    expect(read('android/app/src/main/res/values/colors.xml')).toContain('<color name="splashscreen_background">#0D63C9</color>')
    expect(manifest()).toContain('@drawable/notification_icon')
  })
}

const ios = () => {
  const info = () => read('ios/SharedLoanRental/Info.plist')
  const entitlements = () => read('ios/SharedLoanRental/SharedLoanRental.entitlements')

  it('has our id, schemes and universal links', () => {
    expect(read('ios/SharedLoanRental.xcodeproj/project.pbxproj')).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?com\.example\.loans/)
    expect(all(info(), /<string>(.*?)<\/string>/g)).toEqual(
      expect.arrayContaining(['sharedloanrental', 'com.googleusercontent.apps.123-abc']),
    )
    expect(entitlements()).toContain('<string>applinks:loans.example.com</string>')
  })

  it('asks only for the camera and photos, and says why in both languages', () => {
    expect(all(info(), /<key>NS(\w+)UsageDescription</g)).toEqual(['Camera', 'PhotoLibrary'])
    expect(info()).toContain('Take photos of receipts')
    expect(read('ios/SharedLoanRental/Supporting/fr.lproj/InfoPlist.strings')).toContain('Photographiez vos reçus')
  })

  it('can sign in with Apple, take pushes and fetch news in the background', () => {
    expect(all(entitlements(), /<key>(.*?)</g)).toEqual([
      'aps-environment',
      'com.apple.developer.applesignin',
      'com.apple.developer.associated-domains',
    ])
    expect(info()).toMatch(/BGTaskSchedulerPermittedIdentifiers[^]*<string>processing</)
  })

  it('uses the scene life cycle, without which iOS 27 stops it at launch', () => {
    expect(info()).toMatch(/UIApplicationSceneManifest[^]*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</)
    const delegate = read('ios/SharedLoanRental/AppDelegate.swift')
    expect(delegate).toContain('ExpoReactNativeFactoryProvider')
    expect(delegate).not.toContain('startReactNative')
  })

  it('uploads its source maps to the operator’s Sentry project', () => {
    expect(read('ios/SharedLoanRental.xcodeproj/project.pbxproj')).toContain('sentry-xcode.sh')
    expect(read('ios/sentry.properties')).toContain('defaults.project=loans')
  })

  it('keeps its storage out of backups', () => {
    expect(info()).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/)
  })
}

describe(`the ${Platform.OS} project`, Platform.select({ android, ios }))
