// The control that had focus has gone with its screen, so the new screen's title takes it.
function focusTitle(): void {
  const { activeElement, body } = document;
  if (activeElement !== body && activeElement?.checkVisibility()) return;
  const title = [...document.querySelectorAll("h1")].findLast((heading) =>
    heading.checkVisibility(),
  );
  title?.setAttribute("tabindex", "-1");
  title?.focus();
}

export const PLATFORM_NAVIGATION = {
  documentTitle: { enabled: false },
  // Every screen is a step in the history, so that Back works, but all share one address:
  // the history says nothing of the journal, and the app always launches to it.
  linking: {
    prefixes: [],
    getPathFromState: () => "/",
    getStateFromPath: () => undefined,
  },
  onStateChange: focusTitle,
};
