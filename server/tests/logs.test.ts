import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { LIMITS } from '../../src/domain/limits';
import { logBody, PDF_BYTES, startCompany, uploadPdf } from './support/server';

let s;
beforeEach(async () => {
  s = await startCompany();
});
afterEach(() => s.close());

const put = (person, body, id = randomUUID(), headers = {}) => person.call('PUT', `/bore-logs/${id}`, body, headers);
const act = (person, log, action, extra = {}) =>
  person.call('POST', `/bore-logs/${log.id}/status`, { action, version: log.version, ...extra });
const correct = (person, log, after, headers = {}) =>
  person.call(
    'POST',
    `/bore-logs/${log.id}/corrections`,
    { version: log.version, reason: 'Remeasured', before: { drilled_ft: 1 }, after },
    headers,
  );

describe('saving a draft', () => {
  test('sets nothing of its standing, and numbers its stations', async () => {
    const id = randomUUID();
    const { body: log } = await put(
      s.worker,
      logBody(s.order, { status: 'approved', author_id: s.admin.id, version: 4 }),
      id.toUpperCase(),
    );
    expect(log).toMatchObject({ id, status: 'draft', author_id: s.worker.id, version: 1, revision: 1, late: false });
    expect(log.stations.map(row => row.seq)).toEqual([1, 2]);
    expect(new Set(log.stations.map(row => z.uuid().parse(row.id))).size).toBe(2);
    expect(await s.worker.ok('GET', `/bore-logs/${id}`)).toEqual(log);
  });

  test('keeps whatever was typed', async () => {
    const content = {
      notes: 'NUL \0 half \ud83d "; drop table',
      typed: { drilled_ft: '4oo' },
      stations: [{ station: '\0', depth_ft: -3.333 }],
    };
    const { body } = await put(s.worker, { client_key: 'k', version: 1, ...content });
    expect(await s.worker.ok('GET', `/bore-logs/${body.id}`)).toMatchObject({ ...content, work_order_id: null });
  });

  test('makes one log of the same client key, even when sent all at once', async () => {
    const body = logBody(s.order);
    const replies = await Promise.all([1, 2, 3].map(drilled_ft => put(s.worker, { ...body, drilled_ft })));
    replies.forEach(reply => expect(reply.body).toEqual(replies[0].body));
    expect((await s.admin.ok('GET', '/sync/pull')).bore_logs).toHaveLength(1);
    const stranger = await put(s.supervisor, body);
    expect(stranger.status).toBe(422);
    expect(JSON.stringify(stranger.body)).not.toContain(replies[0].body.id);
  });

  test('takes the same content as a repeat, and a stale revision as a conflict', async () => {
    const log = await s.addLog();
    const edit = notes => put(s.worker, logBody(s.order, { notes, revision: 1 }), log.id);
    const { body: second } = await edit('One phone');
    expect(await edit('One phone')).toMatchObject({ status: 200, body: { revision: 2 } });
    expect(await edit('The other')).toMatchObject({ status: 409, body: { code: 'conflict', record: second } });
  });

  test('is not undone by the late replay of an earlier write, even one that changed nothing', async () => {
    const log = await s.addLog();
    const replay = () => put(s.worker, logBody(s.order), log.id, { 'idempotency-key': 'first' });
    await replay();
    await put(s.worker, logBody(s.order, { notes: 'Newer' }), log.id);
    expect((await replay()).body).toMatchObject({ notes: 'Newer', revision: 2 });
    const reused = await put(s.worker, logBody(s.order), randomUUID(), { 'idempotency-key': 'first' });
    expect(reused).toMatchObject({ status: 422, body: { code: 'key_reused' } });
  });

  test('checks sight before shape', async () => {
    expect((await put(s.supervisor, { nonsense: 1 }, (await s.addLog()).id)).status).toBe(404);
  });
});

describe('whose field work is accepted', () => {
  test.each([
    ['the order closed', () => s.admin.ok('PATCH', `/work-orders/${s.order.id}`, { status: 'closed' })],
    ['the assignment ended', () => s.assign(s.order, [s.supervisor])],
    ['they became billing', () => s.admin.ok('PATCH', `/users/${s.worker.id}`, { role: 'billing' })],
    ['they became an administrator', () => s.admin.ok('PATCH', `/users/${s.worker.id}`, { role: 'admin' })],
  ])('it arrives late after %s', async (_name, happen) => {
    const [earlier, waiting] = [await s.addLog(), await s.addLog('submitted')];
    await happen();
    expect(await s.addLog('submitted')).toMatchObject({ late: true, status: 'submitted' });
    expect((await act(s.worker, earlier, 'submit')).body.late).toBe(true);
    expect((await act(s.supervisor, waiting, 'approve')).body.late).toBe(false);
    expect((await put(s.worker, logBody(null))).status).toBe(200);
  });

  test('an unknown order and one never worked on are refused alike, also as an edit', async () => {
    const [unknown, foreign] = [logBody({ id: randomUUID() }), logBody(await s.addOrder())];
    const replies = [
      await put(s.worker, unknown),
      await put(s.worker, foreign),
      await put(s.worker, foreign, (await s.addLog()).id),
    ];
    expect(replies[0]).toMatchObject({ status: 422, body: { fields: { work_order_id: expect.any(String) } } });
    replies.forEach(reply => expect(reply.body).toEqual(replies[0].body));
  });

  test("billing writes nothing, and an administrator only a losing correction's copy", async () => {
    const copy = { copy_of: (await s.addLog('approved')).id };
    for (const order of [s.order, null]) {
      const tries = [
        put(s.billing, logBody(order, copy)),
        put(s.admin, logBody(order)),
        put(s.admin, logBody(order, copy)),
      ];
      expect((await Promise.all(tries)).map(reply => reply.status)).toEqual([422, 422, 200]);
    }
  });
});

test('a deleted draft stays deleted, and a stale delete loses', async () => {
  const log = await s.addLog();
  const remove = (person, query = '') => person.call('DELETE', `/bore-logs/${log.id}${query}`);
  expect(await remove(s.worker, '?version=1&revision=0')).toMatchObject({ status: 409, body: { record: log } });
  expect((await remove(s.worker, '?version=1&revision=1')).body).toEqual({});
  const after = [await remove(s.worker), await remove(s.admin), await put(s.worker, logBody(s.order), log.id)];
  expect(after.map(reply => reply.status)).toEqual([200, 404, 404]);
});

test('a log is rejected, fixed, approved and corrected, and keeps its history', async () => {
  const log = await s.addLog('rejected');
  expect(log.reject_reason).toBe('Depths are missing');
  await put(s.worker, logBody(s.order, { installed_ft: 600 }), log.id);
  expect((await act(s.worker, log, 'submit')).body.code).toBe('overage_unconfirmed');
  await act(s.worker, log, 'submit', { confirm_overage: true });
  expect((await act(s.supervisor, log, 'approve', { revision: log.revision })).status).toBe(409);
  await act(s.supervisor, log, 'approve', { signature: 'M0 0L9 9' });
  const key = { 'idempotency-key': 'fix' };
  const { body: corrected } = await correct(s.admin, log, { drilled_ft: 590 }, key);
  expect(corrected).toMatchObject({
    status: 'approved',
    version: 2,
    drilled_ft: 590,
    approver_id: s.supervisor.id,
    reject_reason: null,
  });
  expect(corrected.events.map(event => event.action)).toEqual(['submit', 'reject', 'submit', 'approve']);
  expect((await correct(s.admin, log, { drilled_ft: 590 }, key)).body).toEqual(corrected);
  expect((await correct(s.admin, log, { drilled_ft: 590 })).status).toBe(409);
  expect((await correct(s.admin, corrected, { work_order_id: randomUUID() })).body.fields).toHaveProperty(
    'work_order_id',
  );
  expect((await s.worker.ok('GET', '/sync/pull')).corrections).toMatchObject([
    { before: { drilled_ft: 400 }, after: { drilled_ft: 590 } },
  ]);
});

test('of two supervisors deciding at once, one wins', async () => {
  const second = await s.addUser('supervisor');
  await s.assign(s.order, [s.worker, s.supervisor, second]);
  const log = await s.addLog('submitted');
  const base = { revision: log.revision, reason: 'Too shallow' };
  const replies = await Promise.all([act(s.supervisor, log, 'approve', base), act(second, log, 'reject', base)]);
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
});

describe('PDFs', () => {
  test("the first upload wins, and only an administrator's regenerate adds one", async () => {
    const log = await s.addLog('approved');
    const other = Buffer.from('%PDF-1.7 \0\xff other', 'latin1');
    const { body: first } = await uploadPdf(s.supervisor, log);
    expect((await uploadPdf(s.admin, log, 'version=1', other)).body).toEqual(first);
    expect((await uploadPdf(s.supervisor, log, 'version=1&regenerate=true', other)).body).toEqual(first);
    const regenerate = async () =>
      (await uploadPdf(s.admin, log, 'version=1&regenerate=true', other, { 'idempotency-key': 'again' })).body;
    const second = await regenerate();
    expect(await regenerate()).toEqual(second);
    expect(second.generated_at > first.generated_at).toBe(true);
    expect(await s.billing.call('GET', `/pdfs/${first.id}`)).toMatchObject({
      body: PDF_BYTES,
      headers: { 'content-type': 'application/pdf' },
    });
    expect(await s.billing.ok('GET', `/pdfs/${second.id}`)).toEqual(other);
    expect(await s.billing.ok('GET', '/sync/pull')).toMatchObject({
      pdf_documents: [first, second],
      bore_logs: [{ revision: log.revision }],
    });
  });

  test('need an approved version, and real PDF bytes within the limit', async () => {
    const { body: log } = await correct(s.supervisor, await s.addLog('submitted'), { drilled_ft: 420 });
    await act(s.supervisor, log, 'approve');
    const sized = size => Buffer.concat([PDF_BYTES], size);
    const tries = [
      ['version=1'],
      ['version=3'],
      [''],
      ['version=2', Buffer.from('<html>')],
      ['version=2', ''],
      ['version=2', sized(LIMITS.pdfBytes + 1)],
      ['version=2', sized(LIMITS.pdfBytes)],
    ];
    const statuses = [];
    for (const [query, bytes] of tries) {
      statuses.push((await uploadPdf(s.supervisor, log, query, bytes)).status);
    }
    expect(statuses).toEqual([422, 422, 422, 422, 422, 413, 200]);
  });
});

test("one log's client key, sent to another log's id, overwrites neither", async () => {
  const [first, second] = [await s.addLog(), await s.addLog()];
  const body = logBody(s.order, { client_key: first.client_key, notes: 'Sent to the wrong id' });
  expect(await s.worker.ok('PUT', `/bore-logs/${second.id}`, body)).toEqual(first);
  expect(await s.worker.ok('GET', `/bore-logs/${second.id}`)).toEqual(second);
});
