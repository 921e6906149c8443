/** Names a browser's tab. A phone has none. */
export const setPageTitle = (_title: string): void => {}
