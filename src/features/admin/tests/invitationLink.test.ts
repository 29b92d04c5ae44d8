import { opensOnlyOnServer } from '../domain/invitationLink';

test.each([
  ['http://127.0.0.1:8080', true],
  ['http://localhost', true],
  ['http://[::1]:8080', true],
  ['http://0.0.0.0:8080', true],
  ['https://logs.example.com', false],
  ['https://localhost.example.com', false],
  ['https://192.168.1.20:8443', false],
])('a link to %s opens only on the server: %s', (origin, expected) => {
  expect(opensOnlyOnServer(`${origin}/app/invite?code=abc`)).toBe(expected);
});
