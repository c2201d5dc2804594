/** Resolves once no other tab has the logbook open. Two at once would overwrite each other's entries. */
export function holdLogbook(onWaiting: () => void): Promise<void> {
  const waiting = setTimeout(onWaiting, 500);
  return new Promise(held =>
    navigator.locks.request('fourline-logbook', () => {
      clearTimeout(waiting);
      held();
      // The lock is kept until the tab closes.
      return new Promise(() => {});
    }),
  );
}
