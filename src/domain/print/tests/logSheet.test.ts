import fc from 'fast-check';
import { logSheetHtml } from '../logSheet';
import { wrapText } from '../wrapText';
import { sampleSheet } from './sampleSheet';

const words = sheet =>
  logSheetHtml(sheet)
    .replace(/^.*<body>/, '')
    .replace(/(<[^>]+>)+/g, ' ');
const signatureCount = sheet => logSheetHtml(sheet).split('viewBox="0 0 600 200"').length - 1;

test('each version prints as it was, with only the corrections that led to it', () => {
  const sheet = sampleSheet({}, ['submit', { drilled_ft: 1600 }, 'approve', { drilled_ft: 1700 }]);
  const [first, second, third] = [1, 2, 3].map(version => words({ ...sheet, version }));
  expect(first).toMatch(/NOT APPROVED Submitted for review · Version 1 .* DRILLED 1,550 ft/);
  expect(first).not.toMatch(/CORRECTIONS|Sample Supervisor|Corrected after/);
  expect(second).toMatch(/North APPROVED Version 2 .* DRILLED 1,600 ft .* 1,550 → 1,600/);
  expect(second).not.toContain('1,700');
  expect(second.match(/Corrected after signing \(v\d\)/g)).toEqual(['Corrected after signing (v1)']);
  expect(third).toMatch(/DRILLED 1,700 ft .* 1,600 → 1,700 .*\(v1\).*\(v2\)/);
});

test('a version whose snapshot is missing is refused', () => {
  const sheet = sampleSheet({}, ['submit', 'approve', { drilled_ft: 1700 }]);
  expect(() => logSheetHtml({ ...sheet, corrections: [], version: 1 })).toThrow('Version 1 of this log is not');
});

test.each([
  [[], 'NOT APPROVED Draft', 0],
  [['submit'], 'NOT APPROVED Submitted', 1],
  [['submit', 'reject'], 'REASON FOR REJECTION Depths are missing', 0],
  [['submit', 'approve'], 'North APPROVED', 2],
])('after %j it says %s, with %i signatures', (steps, mark, signatures) => {
  expect(words(sampleSheet({}, steps))).toContain(mark);
  expect(signatureCount(sampleSheet({}, steps))).toBe(signatures);
});

test('a preview of an approved log does not pass for the approved PDF', () => {
  expect(words({ ...sampleSheet(), preview: true })).toContain('North PREVIEW Not the filed PDF');
});

test('without a signature it prints name and time, and it marks a self-approval', () => {
  const sheet = sampleSheet({}, ['submit', 'approve'], { id: 'supervisor', role: 'supervisor', assigned: true });
  const unsigned = { ...sheet, log: { ...sheet.log, author_signature: null, approver_signature: null } };
  expect(signatureCount(unsigned)).toBe(0);
  expect(words(unsigned)).toMatch(/APPROVED BY Sample Supervisor Jan \d, 2027, .* GMT\S* Self-approved/);
  expect(words(sampleSheet())).not.toContain('Self-approved');
});

test('no field becomes markup', () => {
  const name = '"><script>';
  const stations = [{ station: '0+00', depth_ft: 1, note: name }];
  const sheet = sampleSheet({ conduit_type: name, stations }, ['submit', 'approve', { notes: name }]);
  const html = logSheetHtml({
    ...sheet,
    log: { ...sheet.log, author_signature: name },
    corrections: sheet.corrections.map(correction => ({ ...correction, reason: name })),
    workOrder: { number: name, job_name: name },
    company: { name },
    division: { name },
    nameOf: () => name,
  });
  expect(html).not.toContain('<script');
  expect(html).toContain("default-src 'none'");
});

test('wrapping loses nothing but blanks', () => {
  const visible = text => text.replace(/[\s\p{Cc}]/gu, '');
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 300 }), fc.integer({ min: 1, max: 500 }), (text, width) => {
      expect(visible(wrapText(text, 'body', width).join(''))).toBe(visible(text.normalize('NFC')));
    }),
    { seed: 1 },
  );
});
