import fc from 'fast-check';
import { logContentSchema } from '../../../domain/logContent';
import { feetToStation } from '../../../domain/stationing';
import { MEASURES, readField, spellReading, tidyText, type MeasuredField } from '../domain/fields';
import { HELPER_KEYS } from '../domain/helperKeys';

const SEEDED = { seed: 7, numRuns: 2000 };
const FIELDS = Object.keys(MEASURES) as MeasuredField[];

const UNDERSTOOD: [MeasuredField, string | number | null, string[]][] = [
  ['station', '12+50', ['12+50', '12 + 50', 'STA 12+50', 'sta. 12+50', 'Station 12+50', '012+50', '1250', ' 12+50\n']],
  ['station', '0+50', ['50', '0+50', '00+50']],
  ['station', '0+00', ['0']],
  ['depth_ft', 4.5, ['4.5', '4,5', '4.5 ft', "4.5'", `4'6"`, "4' 6", '4’6”', '4′6″', "4'6''", `4'-6"`, '4 ft 6 in']],
  ['depth_ft', 4.5, ['54"', '54 in', '54 inches', '4 1/2', '4½', '4.500', '4.5 FEET']],
  ['depth_ft', 4.6, ['4.6']],
  ['depth_ft', 4.58, [`4'7"`, '55"']],
  ['depth_ft', 4.54, [`4' 6 1/2"`, `4'6.5"`]],
  ['depth_ft', 4.04, [`4' 1/2"`]],
  ['drilled_ft', 412.5, [`412'6"`, '412.500']],
  ['conduit_size_in', 2.5, ['2-1/2"']],
  ['depth_ft', 4, ['4.', "4'", '4,']],
  ['depth_ft', -3, ['-3', '−3', '– 3']],
  ['depth_ft', null, ['', '  ']],
  ['offset_ft', -0.5, ['-0.5', '−0.5', '-.5', '-0,5', '-6"', `-0'6"`]],
  ['offset_ft', 0, ['-0', '+0']],
  ['drilled_ft', 1250, ['1,250', "1250'", ' 1250 ', '1,250 ft', '1,250.00']],
  ['conduit_size_in', 1.25, ['1.25', '1 1/4', '1-1/4"', '1¼', '1 ¼ in', '1-¼″', '1,25']],
  ['conduit_size_in', 0.75, ['¾', '3/4', '.75']],
  ['conduit_count', 2, ['2', ' 02']],
];

const REFUSED: [MeasuredField, RegExp, string[]][] = [
  ['station', /like 12\+50/, ['12+5', '12.5', '12+500', '12+', '+50', '-50', '12 50', '1+2+34', 'sta', '9'.repeat(30)]],
  ['depth_ft', /like 4\.5/, ['4 6', '4-6', `4'13"`, `4.5'6"`, '4.5.6', '-', '.', '--3', '4 m', `6"4'`, '1/0', '0,500']],
  ['depth_ft', /like 4\.5/, ['4/6', '11/12', '4/8', "4'.5", "4'1/2"]],
  ['drilled_ft', /like 1250/, ['1.250', '1.000 ft', "1'000", '400"', '400 in']],
  ['conduit_size_in', /one conduit/, ['2-3/4"', '1-¾']],
  ['depth_ft', /two decimals/, ['4.555', '4.0001']],
  ['drilled_ft', /like 1250/, ['1e3', '12abc', '1,2,3', '1.250,5', '12,5000', '0x10', 'Infinity', '1 250']],
  ['drilled_ft', /too large/, ['9'.repeat(10), '9'.repeat(200)]],
  ['conduit_size_in', /in inches/, ['1-1.25"', '11/4', "2'", '2x4']],
  ['conduit_count', /whole number/, ['two', '2"']],
];

test.each(UNDERSTOOD.flatMap(([field, value, texts]) => texts.map(text => [field, text, value] as const)))(
  '%s: %j is %j',
  (field, text, value) => expect(readField(field, text)).toEqual({ value }),
);

test.each(REFUSED.flatMap(([field, message, texts]) => texts.map(text => [field, text, message] as const)))(
  '%s: %j gets a message, not a guess',
  (field, text, message) =>
    expect(readField(field, text)).toEqual({ value: null, problem: expect.stringMatching(message) }),
);

test('a reading says what was understood', () => {
  expect(spellReading('depth_ft', `4'6"`)).toBe(`4'6" → 4.5 ft`);
  expect(spellReading('depth_ft', '4.6')).toBe('4.6 ft');
  expect(spellReading('station', '50')).toBe('50 → 0+50');
  expect(spellReading('depth_ft', '4 6')).toBeNull();
});

test('any text is a storable value, a blank or a message, and respelling keeps its meaning', () => {
  const scraps = fc.constantFrom(...`0123456789012345.,'"+-/ −’¼e`, 'ft', 'in', 'sta');
  const texts = fc.oneof(fc.string({ unit: scraps, maxLength: 9 }), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(fc.constantFrom(...FIELDS), texts, (field, text) => {
      const reading = readField(field, text);
      expect([reading.value !== null, reading.problem !== undefined, text.trim() === ''].filter(Boolean)).toHaveLength(
        1,
      );
      expect(readField(field, tidyText(field, text))).toEqual(reading);
      logContentSchema.parse({ [field]: reading.value, stations: [{ [field]: reading.value }] });
    }),
    SEEDED,
  );
});

test('every number and station reads back exactly, however it is spelled', () => {
  fc.assert(
    fc.property(fc.integer({ min: -500_000, max: 500_000 }), fc.nat(1200), (hundredths, inches) => {
      const feet = hundredths / 100;
      for (const text of [String(feet), feet.toFixed(2).replace('.', ','), `${feet.toLocaleString('en-US')} ft`]) {
        expect(readField('offset_ft', text)).toEqual({ value: feet });
      }
      for (const text of [`${inches}"`, `${Math.floor(inches / 12)}'${inches % 12}"`]) {
        expect(readField('depth_ft', text)).toEqual({ value: Number((inches / 12).toFixed(2)) });
      }
      expect(readField('station', String(inches * 7)).value).toBe(feetToStation(inches * 7));
    }),
    SEEDED,
  );
});

test.each([
  ['', '-'],
  ['2.5', '-2.5'],
  ['-2.5', '2.5'],
  ['−2', '2'],
  ['+2', '-2'],
])('the sign key turns %j into %j', (text, turned) => {
  expect(HELPER_KEYS.offset_ft[0].press(text)).toBe(turned);
});
