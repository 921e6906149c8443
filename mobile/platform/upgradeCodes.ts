/** The stores bar unlocking an app with a code, so a build for them can leave the field out. */
export const takesUpgradeCodes = (): boolean => process.env.EXPO_PUBLIC_UPGRADE_CODES !== 'off'
