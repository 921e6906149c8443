/** Apple and Google sign in through the phone's own sheets, so a browser offers only the email link. */
export const ProviderButtons = () => null
