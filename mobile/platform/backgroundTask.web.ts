/** A closed page runs nothing. Web Push reaches it instead. */
export const defineBackgroundTask = (_run: () => Promise<unknown>) => ({ start: async () => {}, stop: async () => {} })
