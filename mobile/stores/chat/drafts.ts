/** What was typed in each chat and not sent, kept while the app runs. */
export const drafts = new Map<string, string>()
