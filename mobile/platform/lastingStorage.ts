/** Whether the system may erase the app's storage because it went unused. A phone does not. */
export const storageMayLapse = (): boolean => false

export const askForLastingStorage = (): void => {}
