import fc from 'fast-check';
import { distinctNamer, safeFileName } from '../fileNames';

test.each([
  [['WO 10/42', 'José Núñez', '12+50'], 'WO-10-42_Jose-Nunez_12+50.pdf'],
  [['../../notes', null, '<b>&'], 'notes_b.pdf'],
  [['工事 7'], '工事-7.pdf'],
  [['???'], 'file.pdf'],
  [['CON'], 'CON_.pdf'],
])('%j is named %s', (parts, name) => {
  expect(safeFileName(parts, 'pdf')).toBe(name);
});

test('any text gives a short, well-formed name with no path in it', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'binary', size: 'large', maxLength: 200 }), { maxLength: 6 }), parts => {
      const name = safeFileName(parts, 'pdf');
      expect(name).toMatch(/^[^-./\\:*?"<>|\s][^./\\:*?"<>|\s]*\.pdf$/);
      expect(name.isWellFormed()).toBe(true);
      expect(Buffer.byteLength(name)).toBeLessThan(250);
    }),
    { seed: 1 },
  );
});

test('repeated names are numbered, whatever their case', () => {
  expect(['a.pdf', 'A.pdf', 'a.pdf', 'b.pdf'].map(distinctNamer())).toEqual(['a.pdf', 'A_2.pdf', 'a_3.pdf', 'b.pdf']);
});
