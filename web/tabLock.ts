/**
 * Resolves once this tab is the only one that runs the app, and keeps it so until the tab closes.
 * The stored databases can be open in only one tab at a time.
 */
export function becomeOnlyTab(onWaiting: () => void): Promise<void> {
  return new Promise(resolve => {
    // A reload waits a moment too, for the page that it replaces.
    const waiting = setTimeout(onWaiting, 500);
    navigator.locks.request('bore-log-field', () => {
      clearTimeout(waiting);
      resolve();
      return new Promise<never>(() => undefined);
    });
  });
}
