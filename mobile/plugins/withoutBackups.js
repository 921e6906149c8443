const { mkdir, writeFile } = require('node:fs/promises')
const path = require('node:path')
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins')

const domains = ['root', 'file', 'database', 'sharedpref', 'external', 'device_root', 'device_file', 'device_database', 'device_sharedpref']
const exclusions = domains.map((domain) => `    <exclude domain="${domain}" path="."/>`).join('\n')

const rules = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${exclusions}
  </cloud-backup>
  <device-transfer>
${exclusions}
  </device-transfer>
</data-extraction-rules>
`

const withRulesFile = (config) => withDangerousMod(config, ['android', async (mod) => {
  const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml')
  await mkdir(folder, { recursive: true })
  await writeFile(path.join(folder, 'no_backups.xml'), rules)
  return mod
}])

/** From Android 12, `allowBackup: false` no longer stops a transfer to a new phone. These rules do. */
module.exports = (config) => withAndroidManifest(withRulesFile(config), (mod) => {
  AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:dataExtractionRules'] = '@xml/no_backups'
  return mod
})
