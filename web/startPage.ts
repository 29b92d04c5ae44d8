import { config as configureZod } from 'zod/v4/core';
import { browserStorage } from '../src/infrastructure/platform/browser/browserStorage';
import { keepOfflineCopy, switchToNewestRelease } from './offlineCopy';
import { becomeOnlyTab } from './tabLock';

// Before any schema is built: the content security policy forbids the code that zod would generate.
configureZod({ jitless: true });

function showNotice(title: string, advice: string): void {
  document.querySelector('.page-notice h1')?.replaceChildren(title);
  document.querySelector('.page-notice p')?.replaceChildren(advice);
}

async function startPage(): Promise<void> {
  if (!window.isSecureContext) {
    return showNotice(
      'This address is not secure',
      'Bore logs can be stored in a browser only over HTTPS, or on localhost. Ask your administrator for the https:// address.',
    );
  }
  await becomeOnlyTab(() =>
    showNotice('Bore Log Field is open in another tab', 'Use that tab, or close it and this one will carry on.'),
  );
  if (await switchToNewestRelease()) return window.location.reload();
  // SQLite starts in its worker while this thread loads the screens.
  await browserStorage.warmUp();
  (await import('./mountApp')).mountApp();
  if (import.meta.env.PROD) await keepOfflineCopy();
}

startPage().catch((error: Error) => {
  console.error(error);
  showNotice('The app did not open', 'Check the connection and reload this page. Nothing stored here was changed.');
});
