import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { seedCrew } from '../../../e2e/support/Crew';
import { BUILT_SERVER } from '../../../e2e/support/ServerProcess';
import { LIMITS } from '../../../src/domain/limits';
import { newServer, samplePdf } from './support';

const HEAP_MB = 96;
const nearlyFull = (item: string) => item.repeat((LIMITS.jsonBytes - 1000) / item.length);
const draft = (fields: object) => JSON.stringify({ client_key: randomUUID(), version: 1, ...fields });
/** Its one write is refused, in a reply of 200. */
const pushOf = (stations: string) =>
  JSON.stringify({
    writes: [{ id: 'a', op: 'upsert', log_id: randomUUID(), version: 1, body: { client_key: 'a', stations } }],
  });
/** A gigabyte of spaces, in a megabyte. */
const inflatesHugely = () => Buffer.concat(Array(1024).fill(gzipSync(Buffer.alloc(2 ** 20, ' '))));

test(`each limit is refused by a server with a ${HEAP_MB} MB heap`, async () => {
  const server = await newServer({}, [process.execPath, `--max-old-space-size=${HEAP_MB}`, BUILT_SERVER]);
  const crew = await seedCrew((await server.start()).url);
  const log = `PUT /bore-logs/${randomUUID()}`;
  const pdf = `PUT /bore-logs/${(await crew.addLog('approved')).id}/pdfs?version=1`;
  const manyKeys = Object.fromEntries(Array.from({ length: 600_000 }, (_, key) => [key.toString(36), 0]));

  const cases: [name: string, route: string, body: string | Buffer, status: number][] = [
    ['stations', log, draft({ stations: Array(LIMITS.stations + 1).fill({}) }), 422],
    ['millions of stations', log, `{"client_key":"a","version":1,"stations":[${nearlyFull('{},')}{}]}`, 422],
    ['notes', log, draft({ notes: 'x'.repeat(LIMITS.notes + 1) }), 422],
    ['a station note', log, draft({ stations: [{ note: 'x'.repeat(LIMITS.shortText + 1) }] }), 422],
    ['typed texts', log, draft({ typed: manyKeys }), 422],
    ['a name', 'POST /companies', JSON.stringify({ name: 'x'.repeat(LIMITS.shortText + 1) }), 422],
    ['assignments', `PUT /work-orders/${crew.order.id}/assignments`, `{"assignments":[${nearlyFull('0,')}0]}`, 422],
    ['writes in a push', 'POST /sync/push', `{"writes":[${nearlyFull('{},')}{}]}`, 422],
    ['packed extras', 'POST /sync/push', pushOf(`0|0|0|0|${JSON.stringify(manyKeys)}`), 200],
    ['millions of packed extras', 'POST /sync/push', pushOf(`0|0|0|0|[${nearlyFull('{},')}{}]`), 200],
    ['JSON for a PDF', pdf, `[${nearlyFull('{},').repeat(2)}{}]`, 422],
    ['no such address', 'POST /nowhere', `[${nearlyFull('{},')}{}]`, 404],
    ['sign-in', 'POST /auth/sign-in', `[${nearlyFull('{},')}{}]`, 413],
    ['nesting', 'POST /sync/push', '['.repeat(2_000_000) + ']'.repeat(2_000_000), 422],
    ['JSON', log, draft({ notes: 'x'.repeat(LIMITS.jsonBytes) }), 413],
    ['compressed JSON', 'POST /sync/push', inflatesHugely(), 413],
    ['compressed sign-in', 'POST /auth/sign-in', inflatesHugely(), 413],
    ['a PDF', pdf, samplePdf(LIMITS.pdfBytes), 413],
    ['a compressed PDF', pdf, inflatesHugely(), 413],
  ];
  for (const [name, route, body, status] of cases) {
    const [method, path] = route.split(' ');
    const headers = {
      authorization: `Bearer ${(route === log ? crew.worker : crew.admin).session.access_token}`,
      'content-type': route === pdf && !name.includes('JSON') ? 'application/pdf' : 'application/json',
      'content-encoding': name.includes('compressed') ? 'gzip' : 'identity',
    };
    const answer = await fetch(server.url + path, { method, headers, body }).then(
      response => response.text().then(() => response.status),
      error => `${error.cause} ${server.output.slice(-1500)}`,
    );
    expect([name, answer]).toEqual([name, status]);
  }
  expect((await crew.onServer()).logs).toHaveLength(1);
}, 180_000);
