const { withMainActivity } = require('expo/config-plugins')

const start = 'super.onCreate(null)'
const dropLink
  = 'if (savedInstanceState != null || (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) intent.data = null'

/** Android hands an app its first link again whenever it restores the app, which would reopen a spent sign-in link. */
module.exports = (config) => withMainActivity(config, (mod) => {
  if (!mod.modResults.contents.includes(dropLink)) {
    mod.modResults.contents = mod.modResults.contents.replace(start, `${dropLink}\n    ${start}`)
  }
  return mod
})
