import type { Section } from './sections'

/** The pages for upgrade codes, Pro members and support chat. */
export const proSections: Section[] = []
