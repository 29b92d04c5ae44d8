// As the command line does.
import 'zod/compile';
import { randomUUID } from 'node:crypto';
import { buildApp, CHEAP_PASSWORDS } from '../../app';
import { openDatabase } from '../../database/open';
import { freshDatabase } from './freshDatabase';

export const PASSWORD = 'sample password';
export const SETUP_CODE = 'sample-setup-code';
export const PDF_BYTES = Buffer.from('%PDF-1.7 sample');

/** The real app on a clock that only the test moves. `where` opens a database that the caller owns. */
export async function startServer({ where = undefined, ...options } = {}) {
  const database = where ? { where, drop: async () => {} } : await freshDatabase();
  const store = await openDatabase(database.where);
  const clock = { now: Date.parse('2027-03-01T12:00:00Z') };
  const app = await buildApp({
    store,
    now: () => clock.now,
    setupCode: SETUP_CODE,
    publicUrl: () => 'https://logs.example.com',
    passwordCost: CHEAP_PASSWORDS,
    ...options,
  });

  /** Calls the API with a token, or with none. */
  const client = token => {
    const call = async (method, url, payload = undefined, headers = {}) => {
      const reply = await app.inject({
        method,
        url,
        payload,
        headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
      });
      const isJson = String(reply.headers['content-type']).includes('json') && !reply.headers['content-encoding'];
      return { status: reply.statusCode, headers: reply.headers, body: isJson ? reply.json() : reply.rawPayload };
    };
    /** The body of a call that must succeed. */
    const ok = async (method, url, payload = undefined, headers = {}) => {
      const { status, body } = await call(method, url, payload, headers);
      if (status !== 200) {
        throw new Error(`${method} ${url} answered ${status}: ${JSON.stringify(body)}`);
      }
      return body;
    };
    return { call, ok };
  };
  const guest = client(undefined);
  const signedIn = session => ({ ...client(session.access_token), ...session.user, session });

  return {
    app,
    store,
    clock,
    guest,
    client,
    signedIn,
    signIn: async (email, extra = {}) =>
      signedIn(await guest.ok('POST', '/auth/sign-in', { email, password: PASSWORD, ...extra })),
    async close() {
      await app.close();
      await store.close();
      await database.drop();
    },
  };
}

/** A server with an administrator, a company, a division and one order with a worker, a supervisor and billing. */
export async function startCompany(options = {}) {
  const server = await startServer(options);
  const setup = { code: SETUP_CODE, email: 'admin@example.com', full_name: 'Sample Admin', password: PASSWORD };
  const admin = server.signedIn(await server.guest.ok('POST', '/auth/setup', setup));
  const company = await admin.ok('POST', '/companies', { name: 'Sample Boring' });
  const division = await admin.ok('POST', '/divisions', { company_id: company.id, name: 'North' });
  let made = 0;

  const addUser = async (role, extra = {}) => {
    made += 1;
    const invited = await admin.ok('POST', '/users', {
      email: `${role}${made}@example.com`,
      full_name: `Sample ${role} ${made}`,
      role,
    });
    return server.signedIn(
      await server.guest.ok('POST', '/auth/accept-invite', { code: invited.invite_code, password: PASSWORD, ...extra }),
    );
  };
  const assign = (order, people) =>
    admin.ok('PUT', `/work-orders/${order.id}/assignments`, {
      assignments: people.map(person => ({ user_id: person.id, role_on_order: person.role })),
    });
  const addOrder = async (people = [], place = division) => {
    made += 1;
    const order = await admin.ok('POST', '/work-orders', {
      number: `WO-${made}`,
      job_name: 'Sample job',
      company_id: place.company_id,
      division_id: place.id,
    });
    await assign(order, people);
    return order;
  };

  const [worker, supervisor, billing] = [
    await addUser('worker'),
    await addUser('supervisor'),
    await addUser('billing'),
  ];
  const order = await addOrder([worker, supervisor, billing]);

  /** A log taken to `status` by the routes. */
  const addLog = async (status = 'draft', { author = worker, reviewer = supervisor, on = order, ...fields } = {}) => {
    let log = await author.ok('PUT', `/bore-logs/${randomUUID()}`, logBody(on, fields));
    const steps = {
      draft: [],
      submitted: [[author, 'submit']],
      rejected: [
        [author, 'submit'],
        [reviewer, 'reject'],
      ],
      approved: [
        [author, 'submit'],
        [reviewer, 'approve'],
      ],
      archived: [
        [author, 'submit'],
        [reviewer, 'approve'],
        [admin, 'archive'],
      ],
    };
    for (const [person, action] of steps[status]) {
      const reason = action === 'reject' ? 'Depths are missing' : undefined;
      log = await person.ok('POST', `/bore-logs/${log.id}/status`, { action, version: log.version, reason });
    }
    return log;
  };

  return { ...server, admin, company, division, order, worker, supervisor, billing, addUser, addOrder, assign, addLog };
}

/** The body of a PUT that is complete enough to submit. */
export function logBody(order, fields = {}) {
  return {
    client_key: randomUUID(),
    version: 1,
    work_order_id: order?.id ?? null,
    log_date: '2027-03-01',
    drilled_ft: 400,
    installed_ft: 400,
    conduit_size_in: 2,
    conduit_type: 'HDPE',
    conduit_count: 1,
    notes: null,
    stations: [
      { station: '0+00', depth_ft: 3, offset_ft: 0, direction: 'N', note: null },
      { station: '4+00', depth_ft: 5.25, offset_ft: -1.5, direction: 'NE', note: 'Rock' },
    ],
    ...fields,
  };
}

export function uploadPdf(person, log, query = `version=${log.version}`, bytes = PDF_BYTES, headers = {}) {
  return person.call('PUT', `/bore-logs/${log.id}/pdfs?${query}`, bytes, {
    'content-type': 'application/pdf',
    ...headers,
  });
}
