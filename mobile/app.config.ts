import type { ExpoConfig } from 'expo/config'

const config: ExpoConfig = {
  name: 'Shared Loan Rental',
  slug: 'shared-loan-rental',
  version: '1.0.0',
  scheme: 'sharedloanrental',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { baseUrl: '/app' },
}

export default config
