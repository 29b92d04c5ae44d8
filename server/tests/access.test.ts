import { randomUUID } from 'node:crypto';
import { logBody, PASSWORD, startCompany, uploadPdf } from './support/server';

/*
 * Every route, as every kind of person, on a log in every status. The expected answers are written out here
 * and not worked out from the rules. In a log's row the statuses are, in order:
 */
const STATUSES = ['draft', 'submitted', 'rejected', 'approved', 'archived'];
const HIDDEN = [404, 404, 404, 404, 404];

/** `crew`, `supervisor` and `billing` are on the order. `approver` was, and reviewed the log. Outsiders never were. */
const OUTSIDERS = { otherWorker: HIDDEN, otherSupervisor: HIDDEN, otherBilling: HIDDEN };
const ONLOOKERS = {
  author: [422, 422, 422, 422, 422],
  crew: [404, 422, 422, 422, 422],
  supervisor: [404, 422, 422, 422, 422],
  approver: [404, 404, 404, 422, 422],
  billing: [404, 404, 404, 422, 404],
  admin: [422, 422, 422, 422, 422],
  ...OUTSIDERS,
};
const READERS = Object.fromEntries(
  Object.entries(ONLOOKERS).map(([who, row]) => [who, row.map(code => (code === 422 ? 200 : code))]),
);

const status = (action, changed) => ({
  route: 'POST /bore-logs/{id}/status',
  op: 'status_change',
  name: action,
  body: () => ({ action, version: 1, reason: 'A reason' }),
  answers: { ...ONLOOKERS, ...changed },
});
const LOG_ROWS = [
  { route: 'GET /bore-logs/{id}', answers: READERS },
  {
    route: 'PUT /bore-logs/{id}',
    op: 'upsert',
    body: log => logBody({ id: log.work_order_id }, { client_key: log.client_key, notes: 'Edited' }),
    answers: { ...ONLOOKERS, author: [200, 409, 200, 409, 409] },
  },
  { route: 'DELETE /bore-logs/{id}', op: 'delete', answers: { ...ONLOOKERS, author: [200, 422, 422, 422, 422] } },
  status('submit', { author: [200, 200, 200, 422, 422] }),
  status('approve', { supervisor: [404, 200, 422, 422, 422], approver: [404, 404, 404, 200, 422] }),
  status('reject', { supervisor: [404, 200, 422, 422, 422] }),
  status('archive', { admin: [422, 422, 422, 200, 200] }),
  {
    route: 'POST /bore-logs/{id}/corrections',
    op: 'correction',
    body: () => ({ version: 1, reason: 'Remeasured', after: { drilled_ft: 420 } }),
    answers: { ...ONLOOKERS, supervisor: [404, 200, 422, 200, 422], admin: [422, 200, 422, 200, 422] },
  },
  {
    route: 'PUT /bore-logs/{id}/pdfs',
    send: async (person, log) => (await uploadPdf(person, log)).status,
    answers: {
      ...ONLOOKERS,
      supervisor: [404, 422, 422, 200, 200],
      approver: [404, 404, 404, 200, 200],
      admin: [422, 422, 422, 200, 200],
    },
  },
  {
    route: 'GET /pdfs/{id}',
    send: async (person, log) => {
      const { id = randomUUID() } = (await uploadPdf(people.admin, log)).body;
      return (await person.call('GET', `/pdfs/${id}`)).status;
    },
    answers: Object.fromEntries(Object.entries(READERS).map(([who, row]) => [who, [404, 404, 404, ...row.slice(3)]])),
  },
  {
    route: 'GET /sync/pull',
    send: async (person, log) =>
      (await person.ok('GET', '/sync/pull')).bore_logs?.some(({ id }) => id === log.id) ? 200 : 404,
    answers: READERS,
  },
];
const PUSH_ROWS = LOG_ROWS.filter(row => row.op).map(({ op, name = op, body, answers }) => ({
  route: 'POST /sync/push',
  name,
  answers,
  send: async (person, log) => {
    const write = { id: randomUUID(), op, log_id: log.id, version: 1, body: body?.(log) ?? {} };
    const { outcomes, records } = await person.ok('POST', '/sync/push', { writes: [write] });
    expect(records).toHaveLength((await person.call('GET', `/bore-logs/${log.id}`)).status === 200 ? 1 : 0);
    return outcomes[0].status;
  },
}));

/** Each gives the id for the path, and a body that an administrator would succeed with. */
const ADMIN_ROWS = {
  'POST /companies': () => ['', { name: 'Another' }],
  'PATCH /companies/{id}': () => [s.company.id, { name: 'Renamed' }],
  'POST /divisions': () => ['', { company_id: s.company.id, name: 'South' }],
  'PATCH /divisions/{id}': () => [s.division.id, { name: 'Renamed' }],
  'POST /users': () => ['', { email: 'new@example.com', full_name: 'New', role: 'admin' }],
  'PATCH /users/{id}': () => [s.worker.id, { full_name: 'Renamed' }],
  'POST /users/{id}/invite': async () => [(await s.addUser('worker')).id],
  'POST /work-orders': () => ['', { number: 'N', job_name: 'J', company_id: s.company.id, division_id: s.division.id }],
  'PATCH /work-orders/{id}': () => [s.order.id, { job_name: 'Renamed' }],
  'PUT /work-orders/{id}/assignments': () => [s.order.id, { assignments: [] }],
  'GET /devices': () => [''],
  'POST /devices/{id}/sign-out': async () => [
    (await s.admin.ok('GET', '/devices')).devices.find(device => device.user_id === disabled.id).id,
  ],
};
const OWN_ACCOUNT_ROWS = {
  'POST /auth/sign-out': undefined,
  'POST /auth/change-password': { current_password: PASSWORD, password: PASSWORD },
};
/** What each answers to an empty request with no token. */
const PUBLIC_ROWS = {
  'GET /health': 200,
  'GET /openapi.json': 200,
  'POST /auth/setup': 422,
  'POST /auth/sign-in': 422,
  'POST /auth/refresh': 422,
  'POST /auth/accept-invite': 422,
};
const GUARDED = [
  ...new Set([...LOG_ROWS, ...PUSH_ROWS].map(row => row.route)),
  ...Object.keys({ ...ADMIN_ROWS, ...OWN_ACCOUNT_ROWS }),
];

let s, people, disabled;
beforeAll(async () => {
  s = await startCompany();
  people = { author: s.worker, supervisor: s.supervisor, billing: s.billing, admin: s.admin };
  const others = {
    crew: 'worker',
    approver: 'supervisor',
    otherWorker: 'worker',
    otherSupervisor: 'supervisor',
    otherBilling: 'billing',
  };
  for (const [who, role] of Object.entries(others)) {
    people[who] = await s.addUser(role);
  }
  await s.addOrder([people.otherWorker, people.otherSupervisor, people.otherBilling]);
  disabled = await s.addUser('admin');
  await s.admin.ok('PATCH', `/users/${disabled.id}`, { active: false });
});
afterAll(() => s.close());

async function call(person, route, id, body) {
  const [method, path] = route.split(' ');
  return (await person.call(method, path.replace('{id}', id), body)).status;
}

test('every route has a row', async () => {
  const { paths } = await s.guest.ok('GET', '/openapi.json');
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(method => `${method.toUpperCase()} ${path}`),
  );
  expect(routes.sort()).toEqual([...GUARDED, ...Object.keys(PUBLIC_ROWS)].sort());
});

test.each(Object.entries(PUBLIC_ROWS))('%s needs no token', async (route, answer) => {
  expect(await call(s.guest, route)).toBe(answer);
});

test.each(GUARDED)('%s refuses no token, a bad one and a disabled account', async route => {
  const callers = [s.guest, s.client('not-a-token'), s.client(s.admin.session.refresh_token), disabled];
  expect(await Promise.all(callers.map(caller => call(caller, route, randomUUID())))).toEqual([401, 401, 401, 403]);
});

test.each([...LOG_ROWS, ...PUSH_ROWS].map(row => [row.route, row.name ?? '', row]))(
  '%s %s',
  async (route, _name, row) => {
    const crew = [s.worker, people.crew, s.supervisor, s.billing];
    const order = await s.addOrder([...crew, people.approver]);
    const cases = [];
    for (const who of Object.keys(people)) {
      for (const standing of STATUSES) {
        cases.push({ who, log: await s.addLog(standing, { on: order, reviewer: people.approver }) });
      }
    }
    await s.assign(order, crew);
    const answers = {};
    for (const { who, log } of cases) {
      const answer = await (row.send?.(people[who], log) ?? call(people[who], route, log.id, row.body?.(log)));
      (answers[who] ??= []).push(answer);
    }
    expect(answers).toEqual(row.answers);
  },
);

test.each(Object.entries(ADMIN_ROWS))('%s is for administrators', async (route, prepare) => {
  const [id, body] = await prepare();
  for (const [who, person] of Object.entries(people)) {
    expect([who, await call(person, route, id, body)]).toEqual([who, who === 'admin' ? 200 : 403]);
  }
});

test.each(Object.entries(OWN_ACCOUNT_ROWS))('%s is for every role', async (route, body) => {
  for (const role of ['worker', 'supervisor', 'billing', 'admin']) {
    expect(await call(await s.addUser(role), route, '', body)).toBe(200);
  }
});
