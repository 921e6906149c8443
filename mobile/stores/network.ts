import { create } from 'zustand'

/**
 * Whether our server can be used. It starts hopeful, so that a launch does not flash the Offline bar.
 * `serviceDown` says that the fault is the server's and not the line's, as while its database is away.
 */
export const useNetwork = create(() => ({ online: true, serviceDown: false }))

export const useOnline = () => useNetwork((state) => state.online)
