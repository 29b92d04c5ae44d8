import { matching } from '../search';

const NAMES = ['Ángel Muñoz', "Pat O'Brien", 'WO-10 (north)'];

test.each([
  ['  ', NAMES],
  ['ANGEL', ['Ángel Muñoz']],
  [' munoz  án ', ['Ángel Muñoz']],
  ['o’brien', ["Pat O'Brien"]],
  ['(nor', ['WO-10 (north)']],
  ['pat munoz', []],
])('a search for "%s"', (query, found) => {
  expect(matching(NAMES, query, name => name)).toEqual(found);
});
