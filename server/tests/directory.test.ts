import { randomUUID } from 'node:crypto';
import { startCompany } from './support/server';

let s;
beforeEach(async () => {
  s = await startCompany();
});
afterEach(() => s.close());

/** The fields that a refusal names. */
async function refusedAt(method, path, body) {
  const reply = await s.admin.call(method, path, body);
  expect(reply.status).toBe(422);
  return Object.keys(reply.body.fields);
}
const orderBody = fields => ({
  number: 'WO-77',
  job_name: 'Job',
  company_id: s.company.id,
  division_id: s.division.id,
  ...fields,
});

test('a PATCH changes what it names and no more', async () => {
  const user = { ...s.worker.session.user, division_id: s.division.id };
  await s.admin.ok('PATCH', `/users/${user.id}`, { division_id: s.division.id });
  for (const [path, record, change] of [
    ['companies', s.company, { active: false }],
    ['divisions', s.division, { name: 'South' }],
    ['work-orders', s.order, { status: 'closed' }],
    ['users', user, { division_id: null }],
  ]) {
    expect(await s.admin.ok('PATCH', `/${path}/${record.id}`, {})).toEqual(record);
    expect(await s.admin.ok('PATCH', `/${path}/${record.id}`, change)).toEqual({ ...record, ...change });
    expect((await s.admin.call('PATCH', `/${path}/${randomUUID()}`, change)).status).toBe(404);
  }
});

test('a replay adds nothing and undoes nothing', async () => {
  const add = () => s.admin.ok('POST', '/companies', { name: 'Second' }, { 'idempotency-key': 'add' });
  const [first, twin] = await Promise.all([add(), add()]);
  expect(twin).toEqual(first);
  const rename = name => s.admin.ok('PATCH', `/companies/${first.id}`, { name }, { 'idempotency-key': name });
  await rename('Older');
  await rename('Newer');
  expect((await rename('Older')).name).toBe('Newer');
});

test('a repeated order number or e-mail address gets a message at its field', async () => {
  const number = ` ${s.order.number.toLowerCase()} `;
  expect(await refusedAt('POST', '/work-orders', orderBody({ number }))).toEqual(['number']);
  expect(await refusedAt('PATCH', `/work-orders/${(await s.addOrder()).id}`, { number })).toEqual(['number']);
  expect(await refusedAt('POST', '/users', { email: ' ADMIN@example.com', full_name: 'Twin', role: 'worker' })).toEqual(
    ['email'],
  );
  const company = await s.admin.ok('POST', '/companies', { name: 'Second' });
  const division = await s.admin.ok('POST', '/divisions', { company_id: company.id, name: 'East' });
  await s.admin.ok('POST', '/work-orders', orderBody({ number, company_id: company.id, division_id: division.id }));
});

test.each([
  ['companies', 'company'],
  ['divisions', 'division'],
])('deactivated %s take no new orders and keep their old ones', async (path, name) => {
  await s.admin.ok('PATCH', `/${path}/${s[name].id}`, { active: false });
  expect(await refusedAt('POST', '/work-orders', orderBody())).toEqual([`${name}_id`]);
  await s.admin.ok('PATCH', `/work-orders/${s.order.id}`, orderBody());
});

test('links must be real and agree', async () => {
  const [nothing, { id: other }] = [randomUUID(), await s.admin.ok('POST', '/companies', { name: 'Second' })];
  expect(await refusedAt('POST', '/divisions', { company_id: nothing, name: 'East' })).toEqual(['company_id']);
  expect(await refusedAt('POST', '/work-orders', orderBody({ company_id: other }))).toEqual(['division_id']);
  expect(await refusedAt('PATCH', `/divisions/${s.division.id}`, { company_id: other })).toEqual(['company_id']);
  expect(await refusedAt('PATCH', `/users/${s.worker.id}`, { division_id: nothing })).toEqual(['division_id']);
  const assign = (user_id, role_on_order) =>
    refusedAt('PUT', `/work-orders/${s.order.id}/assignments`, { assignments: [{ user_id, role_on_order }] });
  expect(await assign(nothing, 'worker')).toEqual(['assignments.0.user_id']);
  expect(await assign(s.worker.id, 'supervisor')).toEqual(['assignments.0.role_on_order']);
  expect((await s.assign(s.order, [s.worker, s.worker])).assignments).toMatchObject([{ user_id: s.worker.id }]);
});

test('the last administrator who can sign in stays one, even when two demote each other at once', async () => {
  await s.admin.ok('POST', '/users', { email: 'invited@example.com', full_name: 'Not yet in', role: 'admin' });
  expect(await refusedAt('PATCH', `/users/${s.admin.id}`, { active: false })).toEqual(['active']);
  expect(await refusedAt('PATCH', `/users/${s.admin.id}`, { role: 'billing' })).toEqual(['role']);
  const second = await s.addUser('admin');
  const demote = (by, whom) => by.call('PATCH', `/users/${whom.id}`, { role: 'worker' });
  const replies = await Promise.all([demote(s.admin, second), demote(second, s.admin)]);
  expect(replies.filter(reply => reply.status === 200)).toHaveLength(1);
});

test('a new role ends assignments and holds from the next request', async () => {
  await s.admin.ok('PATCH', `/users/${s.worker.id}`, { role: 'admin' });
  await s.worker.ok('GET', '/devices');
  const { assignments } = await s.admin.ok('GET', '/sync/pull');
  expect(assignments.map(row => row.role_on_order).sort()).toEqual(['billing', 'supervisor']);
});
