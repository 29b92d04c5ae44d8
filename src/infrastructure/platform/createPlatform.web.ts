import type { DevicePlatform, OutgoingFile, Signal, Unsubscribe } from '../../domain/ports/platform';
import { browserStorage } from './browser/browserStorage';

const DOWNLOAD_LIFETIME_MS = 60_000;

function eventSignal(target: EventTarget, events: string[], isOn: () => boolean): Signal {
  return {
    isOn,
    subscribe(listener: (on: boolean) => void): Unsubscribe {
      const subscription = new AbortController();
      events.forEach(event => target.addEventListener(event, () => listener(isOn()), { signal: subscription.signal }));
      return () => subscription.abort();
    },
  };
}

async function download(file: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(file.bytes)], { type: file.mimeType }));
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LIFETIME_MS);
}

function askBeforeLeaving(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

function guardUnsentWork(unsent: boolean): void {
  if (!unsent) return window.removeEventListener('beforeunload', askBeforeLeaving);
  window.addEventListener('beforeunload', askBeforeLeaving);
  // Asked when there is something to lose, since some browsers put the question to the user. It may be refused.
  navigator.storage.persist();
}

export function createPlatform(): DevicePlatform {
  return {
    ...browserStorage,
    deviceName: 'Browser',
    fixedServerUrl: window.location.origin,
    // The page only starts on HTTPS or localhost.
    allowsPlainHttp: true,
    clock: { now: (): number => Date.now() },
    ids: { uuid: (): string => crypto.randomUUID() },
    network: eventSignal(window, ['online', 'offline'], () => navigator.onLine),
    foreground: eventSignal(document, ['visibilitychange'], () => !document.hidden),
    pdf: {
      render: async (html: string): Promise<Uint8Array> =>
        (await import('./browser/pdfRenderer')).createPdfRenderer().render(html),
    },
    sharing: {
      fileVerb: 'Download',
      sendFile: download,
      textVerb: 'Copy',
      sendText: (text: string): Promise<void> => navigator.clipboard.writeText(text),
    },
    guardUnsentWork,
  };
}
