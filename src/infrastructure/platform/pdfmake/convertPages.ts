import htmlToPdfmake from 'html-to-pdfmake';
import type { Content } from 'pdfmake/interfaces';

/** Plain data, so that it can cross to a worker. */
export interface ConvertedPages {
  title: string;
  content: Content[];
}

/** Reads the HTML of `domain/print` as pdfmake content. It needs a DOM, so it lets other work in before each step. */
export async function convertPages(html: string, window: { DOMParser: typeof DOMParser }): Promise<ConvertedPages> {
  await nextTurn();
  const parsed = new window.DOMParser().parseFromString(html, 'text/html');
  const options = { window, ignoreStyles: ['width', 'padding-top'], defaultStyles: { table: null, th: null } };
  const content: Content[] = [];
  for (const page of parsed.body.children) {
    await nextTurn();
    content.push(htmlToPdfmake(page.outerHTML, options) as Content);
  }
  await nextTurn();
  return { title: parsed.title, content };
}

/** By message, since a hidden tab's timers wait a second or more. */
function nextTurn(): Promise<void> {
  const { port1, port2 } = new MessageChannel();
  return new Promise(resolve => {
    port1.onmessage = (): void => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}
