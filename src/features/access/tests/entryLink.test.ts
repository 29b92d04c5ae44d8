import { readEntryLink } from '../domain/entryLink';

const server = 'https://logs.example.com:8443';

test.each([
  [' AB-12_x \n', { code: 'AB-12_x' }],
  [`${server}/app/invite?code=AB-12_x`, { code: 'AB-12_x', server }],
  [`Here it is: <${server}/app/invite?code=AB-12_x>\nSee you Monday`, { code: 'AB-12_x', server }],
  [`Open ${server}/app/invite?from=mail&code=AB-12_x.`, { code: 'AB-12_x', server }],
  [`${server}/app/setup?code=two%20words#top`, { code: 'two words', server }],
  [`${server}/app/setup?code=cut%2`, { code: 'cut%2', server }],
  ['borelogfield://app/invite?code=AB', { code: 'AB' }],
])('reads %j', (typed, read) => {
  expect(readEntryLink(typed)).toEqual(read);
});
