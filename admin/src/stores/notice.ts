import { create } from 'zustand'

export const useNotice = create<{ text: string, open: boolean }>(() => ({ text: '', open: false }))

/** Confirms what was just done, in a line that outlives a change of page. */
export const showNotice = (text: string) => useNotice.setState({ text, open: true })
