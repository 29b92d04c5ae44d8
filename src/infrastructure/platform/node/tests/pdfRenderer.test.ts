import fc from 'fast-check';
import { pdfText, readPdf } from '../../../../../tests/support/readPdf';
import { band, flowingTable, keptTogether } from '../../../../domain/print/blocks';
import { signatureDrawing } from '../../../../domain/print/drawings';
import { logSheetHtml } from '../../../../domain/print/logSheet';
import { pagedDocument } from '../../../../domain/print/pagedDocument';
import { crowdedSheet, sampleSheet, stationsOf } from '../../../../domain/print/tests/sampleSheet';
import { signatureSchema } from '../../../../domain/validation';
import { createPdfRenderer } from '../pdfRenderer';

afterEach(() => jest.restoreAllMocks());

const renderer = createPdfRenderer();
const print = sheet => renderer.render(logSheetHtml(sheet));
const printBlocks = blocks =>
  renderer.render(pagedDocument({ name: 'Test', header: { left: 'Head', right: '' }, footer: 'Foot', blocks }));

function expectTidyPages(pages) {
  pages.forEach((page, index) => {
    expect(page.size).toEqual([612, 792]);
    expect(page.text).toContain(`Page ${index + 1} of ${pages.length}`);
    expect(page.right).toBeLessThanOrEqual(576);
    expect(page.bottom).toBeGreaterThanOrEqual(36);
  });
}

test('a corrected log of 32 stations is one Letter page that holds everything', async () => {
  const pages = readPdf(await print(sampleSheet({}, ['submit', 'approve', { drilled_ft: 1570 }])));
  expect(pages).toHaveLength(1);
  expectTidyPages(pages);
  for (const words of [
    'Sample Underground · North',
    'APPROVED Version 2',
    'WO-1042',
    'José Núñez',
    'DRILLED 1,570 ft',
    'CONDUIT SIZE 1.25 in CONDUIT COUNT 2',
    'DEPTH PROFILE',
    'Gas crossing',
    '1¼ in',
    'Drilled ft: 1,550 → 1,570',
    'Corrected after signing',
  ]) {
    expect(pages[0].text).toContain(words);
  }
});

test('500 stations come once each and in order, under headings on every page', async () => {
  const stations = stationsOf(500);
  const pages = readPdf(await print(sampleSheet({ stations })));
  expectTidyPages(pages);
  const rowsOn = page => page.text.match(/\d+\+\d\d(?= \d+\.\d\d )/g) ?? [];
  expect(pages.flatMap(rowsOn)).toEqual(stations.map(row => row.station));
  for (const page of pages.filter(each => rowsOn(each).length > 0)) {
    expect(page.text).toContain('Station Depth ft Offset ft');
  }
});

test('text at every limit stays inside the margins, and none is lost', async () => {
  const pages = readPdf(await print(crowdedSheet()));
  expectTidyPages(pages);
  const text = pages.map(page => page.text).join(' ');
  // The notes are printed twice: as they stand, and in the correction that made them.
  expect(text.match(/M{2,}/g).join('')).toHaveLength(2 * 3000);
  expect(text.match(/\bline\b/g)).toHaveLength(2 * 300);
  expect(text.match(/follow\./g)).toHaveLength(2 * 280);
  expect(text.match(/END-OF-NOTES/g)).toHaveLength(2);
});

test('markup in a field prints as typed', async () => {
  const typed = '<b>& "quoted" </td><img src=x> =1+1';
  expect(pdfText(await print(sampleSheet({ notes: typed, stations: stationsOf(1) })))).toContain(typed);
});

test('ten renders at once each give their own PDF', async () => {
  const footages = Array.from({ length: 10 }, (_, index) => 2000 + index);
  const pdfs = await Promise.all(
    footages.map(feet => print(sampleSheet({ drilled_ft: feet, stations: stationsOf(2) }))),
  );
  expect(pdfs.map(pdf => Number(/DRILLED 2,(\d+)/.exec(pdfText(pdf))[1]) + 2000)).toEqual(footages);
});

test('a line of any one letter fits its column, plain or bold', async () => {
  const letters = Array.from({ length: 0x17f - 0x21 }, (_, at) => String.fromCharCode(0x21 + at));
  const rows = ['body', 'strong'].flatMap(style =>
    letters.filter(letter => !/[\p{C}\s]/u.test(letter)).map(letter => ['', { style, text: letter.repeat(32) }]),
  );
  expectTidyPages(readPdf(await printBlocks([flowingTable({ columns: [{ share: 6 }, { share: 1 }], rows })])));
});

test('no signature that the server accepts can stop a PDF', async () => {
  // The library warns of each broken path, on Node's own console.
  jest.spyOn(process.getBuiltinModule('console'), 'warn').mockImplementation(() => {});
  const token = fc.constantFrom(...'MmLlHhVvCcSsQqTtZz ,.-', '1', '25 ', '0.5 ', '999999', '9'.repeat(30));
  const paths = fc.sample(fc.string({ unit: token, maxLength: 14 }), { seed: 1, numRuns: 200 });
  const marks = paths.map(path => signatureDrawing(signatureSchema.parse(`M${path}`))).filter(Boolean);
  const blocks = marks.map(mark => keptTogether(undefined, [band([{ share: 1 }], [mark])]));
  expectTidyPages(readPdf(await printBlocks(blocks)));
});
