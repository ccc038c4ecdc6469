/** A page has no say over the browser's tab previews. */
export async function hideFromAppSwitcher(): Promise<void> {}
