/** Readies the app to start offline. A phone has it all in its bundle. */
export const keepShell = async (): Promise<void> => {}
