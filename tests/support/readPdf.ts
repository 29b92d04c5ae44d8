import { execFileSync } from 'node:child_process';

// pdfjs-dist is an ES module, which Jest cannot load, so it reads in a process of its own.
const READER = `
  import { buffer } from 'node:stream/consumers';
  import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
  const pdf = await getDocument({ data: new Uint8Array(await buffer(process.stdin)), verbosity: 0 }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const page = await pdf.getPage(number);
    const items = (await page.getTextContent()).items.filter(item => item.str.trim());
    pages.push({
      size: page.view.slice(2),
      text: items.map(item => item.str).join(' '),
      right: Math.max(...items.map(item => item.transform[4] + item.width)),
      bottom: Math.min(...items.map(item => item.transform[5])),
    });
  }
  console.log(JSON.stringify(pages));
`;

/** Each page's size and text, and how far right and how low its text reaches, in points from the lower left. */
export function readPdf(bytes: Uint8Array): { size: number[]; text: string; right: number; bottom: number }[] {
  const options = { input: bytes, cwd: __dirname, encoding: 'utf8' } as const;
  return JSON.parse(execFileSync(process.execPath, ['--input-type=module', '--eval', READER], options));
}

export function pdfText(bytes: Uint8Array) {
  return readPdf(bytes)
    .map(page => page.text)
    .join('\n');
}
