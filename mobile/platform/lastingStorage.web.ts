/** Safari, and every browser on an iPhone, erases a site's storage after seven days of use without a visit. A Home Screen app is exempt. */
export const storageMayLapse = (): boolean => navigator.vendor.startsWith('Apple') && !matchMedia('(display-mode: standalone)').matches

/** Asks the browser to spare this site when it makes room. It may say no, and over plain HTTP it cannot be asked. */
export const askForLastingStorage = (): void => void navigator.storage?.persist().catch(() => {})
