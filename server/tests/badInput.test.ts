import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { sql } from 'kysely';
import { LIMITS } from '../../src/domain/limits';
import { errorSchema } from '../../src/domain/syncWire';
import { logBody, startCompany, uploadPdf } from './support/server';

let s;
beforeEach(async () => {
  s = await startCompany();
});
afterEach(() => s.close());

const JSON_TYPE = { 'content-type': 'application/json' };
const GZIP = { ...JSON_TYPE, 'content-encoding': 'gzip' };
const put = (body, headers) => s.worker.call('PUT', `/bore-logs/${randomUUID()}`, body, headers);

function expectRefusal(reply, status) {
  expect(reply).toMatchObject({
    status,
    headers: { 'x-server-id': s.admin.session.server_id, 'cache-control': 'no-store' },
  });
  expect(errorSchema.parse(reply.body)).toEqual(reply.body);
}

test('a request that cannot be read gets the error form', async () => {
  const overLimit = Buffer.alloc(LIMITS.jsonBytes + 1, ' ');
  for (const [status, body, headers] of [
    [422, '{"a":', JSON_TYPE],
    [422, '', JSON_TYPE],
    [422, 'null', JSON_TYPE],
    [422, '['.repeat(1e5) + ']'.repeat(1e5), JSON_TYPE],
    [422, 'a=1', { 'content-type': 'application/x-www-form-urlencoded' }],
    [422, '{}', { 'content-type': 'nonsense' }],
    [422, '{}', {}],
    [422, '{}', GZIP],
    [422, '{}', { ...JSON_TYPE, 'content-encoding': 'br' }],
    [422, logBody(s.order), { 'idempotency-key': 'k'.repeat(201) }],
    [422, logBody(s.order, { client_key: 'a\0b' }), {}],
    [422, Buffer.from(JSON.stringify(logBody(s.order, { notes: 'Peña' })), 'latin1'), JSON_TYPE],
    [422, logBody(s.order, { unknown: Array(LIMITS.jsonValues).fill(0) }), {}],
    [413, overLimit, JSON_TYPE],
    [413, gzipSync(overLimit), GZIP],
  ]) {
    expectRefusal(await put(body, headers), status);
  }
});

test('a byte order mark, gzip and an empty push are all taken', async () => {
  expect((await put(gzipSync(`\uFEFF${JSON.stringify(logBody(s.order))}`), GZIP)).status).toBe(200);
  expect(await s.worker.ok('POST', '/sync/push', gzipSync('{"writes":[]}'), GZIP)).toEqual({
    outcomes: [],
    records: [],
  });
});

test('JSON is not parsed where none is wanted', async () => {
  expectRefusal(await s.guest.call('POST', '/nowhere', '{"a":', JSON_TYPE), 404);
  const { body } = await uploadPdf(s.supervisor, await s.addLog('approved'), undefined, '{"a":', JSON_TYPE);
  expect(body.message).toContain('not a PDF');
});

test('a client that is still sending too much gets its 413, and no broken connection', async () => {
  const address = await s.app.listen({ host: '127.0.0.1', port: 0 });
  const reply = await fetch(`${address}/sync/push`, {
    method: 'POST',
    headers: { ...JSON_TYPE, authorization: `Bearer ${s.worker.session.access_token}` },
    body: Buffer.alloc(LIMITS.pdfBytes, ' '),
  });
  expect([reply.status, (await reply.json()).code, reply.headers.get('connection')]).toEqual([
    413,
    'too_large',
    'keep-alive',
  ]);
  s.app.server.closeAllConnections();
});

test('a route that needs no body takes an empty one of any type', async () => {
  expect((await s.worker.call('POST', '/auth/sign-out', '', JSON_TYPE)).status).toBe(200);
});

test('an address that names nothing is 404', async () => {
  for (const path of ['/nowhere', '/bore-logs/7', '/bore-logs/%00', '/bore-logs/%zz', `/pdfs/${'a'.repeat(500)}`]) {
    expectRefusal(await s.admin.call('GET', path), 404);
  }
});

test.each([
  ['stations', LIMITS.stations, size => ({ stations: Array(size).fill({}) })],
  ['notes', LIMITS.notes, size => ({ notes: 'n'.repeat(size) })],
  ['stations.0.note', LIMITS.shortText, size => ({ stations: [{ note: 'n'.repeat(size) }] })],
])('%s is taken at its limit and refused past it', async (field, limit, fieldsOf) => {
  expect((await put(logBody(s.order, fieldsOf(limit)))).status).toBe(200);
  expect(Object.keys((await put(logBody(s.order, fieldsOf(limit + 1)))).body.fields)).toEqual([field]);
});

test('a push of too many writes is refused whole', async () => {
  expectRefusal(await s.worker.call('POST', '/sync/push', { writes: Array(LIMITS.writesPerPush + 1).fill({}) }), 422);
});

test('no odd value in any field of a write causes a server error', async () => {
  const [draft, approved] = [await s.addLog(), await s.addLog('approved')];
  const write = {
    id: 'w',
    op: 'upsert',
    log_id: draft.id,
    version: 1,
    revision: 1,
    after: 'v',
    body: logBody(s.order),
  };
  const writes = [
    [
      s.guest,
      'POST',
      '/auth/sign-in',
      { email: s.billing.email, password: 'x', device_id: randomUUID(), device_name: 'x' },
    ],
    [s.guest, 'POST', '/auth/refresh', { refresh_token: 'x' }],
    [s.guest, 'POST', '/auth/accept-invite', { code: 'x', password: 'long enough' }],
    [s.admin, 'POST', '/companies', { name: 'x', active: true }],
    [s.admin, 'POST', '/users', { email: 'x@example.com', full_name: 'x', role: 'worker', division_id: null }],
    [s.admin, 'PATCH', `/work-orders/${s.order.id}`, s.order],
    [
      s.admin,
      'POST',
      `/bore-logs/${approved.id}/corrections`,
      { version: 99, revision: null, reason: 'Because', after: { notes: 'x' } },
    ],
    [s.worker, 'PUT', `/bore-logs/${draft.id}`, logBody(s.order, { typed: {}, copy_of: null })],
    [
      s.worker,
      'POST',
      `/bore-logs/${draft.id}/status`,
      { action: 'approve', version: 1, reason: 'x', signature: null },
    ],
    [s.worker, 'POST', '/sync/push', { writes: [write], epoch: undefined, on_behalf_of: undefined, pull: {} }],
  ];
  const odd = fc.oneof(
    fc.constantFrom('\0', 'a\0@b', '\ud800', '', 1e308, -1, 2 ** 40, randomUUID()),
    fc.jsonValue({ maxDepth: 2 }),
  );
  const property = fc.asyncProperty(fc.constantFrom(...writes.keys()), fc.nat(), odd, async (which, n, value) => {
    const [person, method, path, body] = writes[which];
    const fields = Object.keys(body);
    expect((await person.call(method, path, { ...body, [fields[n % fields.length]]: value })).status).toBeLessThan(500);
  });
  await fc.assert(property, { seed: 7, numRuns: 600 });
});

test('a failing database gives a 500 that says nothing of it, and keeps none of the write', async () => {
  await sql`alter table receipts drop column revision`.execute(s.store.db);
  const reply = await put(logBody(s.order), { 'idempotency-key': 'k' });
  expectRefusal(reply, 500);
  expect(reply.body.message).not.toMatch(/receipts|revision|insert/);
  expect((await s.worker.ok('GET', '/sync/pull')).bore_logs).toBeUndefined();
});

test('replies carry a strict content policy', async () => {
  const { headers } = await s.guest.call('GET', '/health');
  expect(headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(headers['x-content-type-options']).toBe('nosniff');
});
