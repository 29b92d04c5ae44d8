// The service worker keeps one whole release of the app. A newer one is fetched beside it and takes over only
// while the app is starting, so a page in use is never reloaded and never loses a part that it has yet to load.

const UPDATE_CHECK_MS = 60 * 60 * 1000;

const takenOver = new Promise<void>(resolve =>
  navigator.serviceWorker?.addEventListener('controllerchange', () => resolve()),
);
const servedBy = navigator.serviceWorker?.controller;

/** Lets a waiting release take over. True when this page is of an older one, and must be loaded again. */
export async function switchToNewestRelease(): Promise<boolean> {
  if (!servedBy) return false;
  const waiting = (await navigator.serviceWorker.getRegistration())?.waiting;
  if (waiting) {
    waiting.postMessage({ type: 'SKIP_WAITING' });
    await takenOver;
  }
  return navigator.serviceWorker.controller !== servedBy;
}

export async function keepOfflineCopy(): Promise<void> {
  const registration = await navigator.serviceWorker.register(`${import.meta.env.BASE_URL}sw.js`);
  // With no connection the check fails, and the next one tries again.
  setInterval(() => registration.update().catch(() => undefined), UPDATE_CHECK_MS);
}
