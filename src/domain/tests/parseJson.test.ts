import fc from 'fast-check';
import { parseJson } from '../parseJson';

test('values are counted, and what is inside a string is not', () => {
  const text = fc.string({ unit: fc.constantFrom(...'\\",[{a') });
  const property = fc.property(fc.array(text, { minLength: 1 }), list => {
    expect(parseJson(JSON.stringify(list), list.length)).toEqual(list);
    expect(() => parseJson(JSON.stringify(list), list.length - 1)).toThrow(RangeError);
  });
  fc.assert(property, { seed: 7 });
});
