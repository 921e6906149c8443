import { create } from 'zustand'

/** Whether our server can be reached. It starts hopeful, so that a launch does not flash the Offline bar. */
export const useNetwork = create(() => ({ online: true }))

export const useOnline = () => useNetwork((state) => state.online)
