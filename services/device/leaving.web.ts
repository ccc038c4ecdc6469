// A closing tab cannot wait for a write, so the browser is asked to confirm.
export function watchLeaving(onLeave: () => void): () => void {
  const watching = new AbortController();
  const { signal } = watching;
  function holdPage(event: BeforeUnloadEvent): void {
    onLeave();
    event.preventDefault();
  }
  document.addEventListener("visibilitychange", onLeave, { signal });
  window.addEventListener("beforeunload", holdPage, { signal });
  return () => watching.abort();
}
