import { STATUS_ACTIONS, STATUSES, wasApprovedAt } from '../boreLog';
import { applyCorrection, applyEdit, applyStatusChange, checkDelete, startDraft } from '../logChanges';
import { logContentSchema } from '../logContent';
import { mayDo } from '../permissions';
import { findProblems, hasOverage, signatureSchema } from '../validation';
import { statusAfter } from '../workflow';

const NOW = '2027-03-01T12:00:00.000Z';
const [ORDER, OTHER_ORDER] = ['00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000002'];
const [author, supervisor, admin] = ['worker', 'supervisor', 'admin'].map(role => ({
  id: role,
  role,
  assigned: role !== 'admin',
}));

const content = (fields = {}, row = {}) =>
  logContentSchema.parse({
    work_order_id: ORDER,
    log_date: '2027-03-01',
    drilled_ft: 400,
    installed_ft: 400,
    conduit_size_in: 2,
    conduit_type: 'HDPE',
    conduit_count: 1,
    stations: [{ station: '12+50', depth_ft: 4, ...row }],
    ...fields,
  });
const draftOf = fields =>
  startDraft({ id: 'log', client_key: 'key', author_id: author.id, copy_of: null }, content(fields), NOW);
const act = (log, actor, action, extra = {}) =>
  applyStatusChange(log, actor, { action, version: log.version, ...extra }, NOW);
const correct = (log, actor, after, extra = {}) =>
  applyCorrection(log, actor, { version: log.version, reason: 'Remeasured', after, ...extra }, NOW);

const draft = draftOf({});
const submitted = act(draft, author, 'submit');
const rejected = act(submitted, supervisor, 'reject', { reason: 'Too shallow' });
const approved = act(submitted, supervisor, 'approve');
const archived = act(approved, admin, 'archive');

function refusalOf(attempt) {
  try {
    attempt();
  } catch (error) {
    return error;
  }
}

describe('validation', () => {
  test.each([
    ['drilled_ft', [0, 5000, 0.07], [-0.01, 5000.01, 1.005, null]],
    ['installed_ft', [0, 5000], [-0.01, 5000.01, null]],
    ['conduit_count', [1, 24], [0, 25, 1.5, null]],
    ['conduit_size_in', [0.75, 120], [0, null]],
    ['conduit_type', ['Steel'], [' ', null]],
    ['work_order_id', [ORDER], [null]],
    ['log_date', ['2028-02-29'], [null, '0027-01-06']],
    ['stations', [[{ station: '0+00', depth_ft: 0 }]], [[]]],
  ])('%s', (field, good, bad) => {
    const problemsWith = value => Object.keys(findProblems(content({ [field]: value })));
    expect([good.map(problemsWith), bad.map(problemsWith)]).toEqual([good.map(() => []), bad.map(() => [field])]);
  });

  test.each([
    ['station', ['0+00', '1234+99'], ['12+5', '12+500', '+50', '1250', '12+50\n', null]],
    ['depth_ft', [0, 100], [-3, 100.01, null]],
    ['offset_ft', [-500, 500, null], [-500.01, 500.01]],
  ])("a row's %s", (field, good, bad) => {
    const problemsWith = value => Object.keys(findProblems(content({}, { [field]: value })));
    expect([good.map(problemsWith), bad.map(problemsWith)]).toEqual([
      good.map(() => []),
      bad.map(() => [`stations.0.${field}`]),
    ]);
  });

  test('unreadable text blocks a submit even in an optional field', () => {
    expect(findProblems(content({ typed: { 'stations.0.offset_ft': '2L?' } }))).toEqual({
      'stations.0.offset_ft': expect.stringContaining('2L?'),
    });
  });

  test('exactly 10% over is no overage, for any footage', () => {
    for (let tenths = 0; tenths <= 50_000; tenths += 7) {
      const over = hundredths => hasOverage({ drilled_ft: tenths / 10, installed_ft: hundredths / 100 });
      expect([over(tenths * 11), over(tenths * 11 + 1)]).toEqual([false, true]);
    }
  });

  test('a signature is path data and nothing else', () => {
    const tries = ['M1 2L3.5,-4', 'M1 2"/><script>', 'L1 2', ''];
    expect(tries.map(path => signatureSchema.safeParse(path).success)).toEqual([true, false, false, false]);
  });
});

test('the workflow has five moves', () => {
  const moves = STATUSES.flatMap(status =>
    STATUS_ACTIONS.map(action => `${status} ${action} ${statusAfter(status, action)}`),
  );
  expect(moves.filter(move => !move.endsWith('undefined'))).toEqual([
    'draft submit submitted',
    'submitted approve approved',
    'submitted reject rejected',
    'approved archive archived',
    'rejected submit submitted',
  ]);
});

test('a screen offers just the actions that would change the log', () => {
  const attempts = {
    edit: (log, actor) => applyEdit(log, actor, { ...content({ notes: 'New' }), version: 1 }, NOW),
    delete: (log, actor) => checkDelete(log, actor, { version: 1 }),
    correct: (log, actor) => correct(log, actor, { notes: 'New' }),
    ...Object.fromEntries(
      STATUS_ACTIONS.map(action => [action, (log, actor) => act(log, actor, action, { reason: 'Because' })]),
    ),
  };
  for (const log of [draft, submitted, rejected, approved, archived]) {
    for (const actor of [
      author,
      supervisor,
      admin,
      { ...supervisor, assigned: false },
      { id: 'b', role: 'billing', assigned: true },
    ]) {
      for (const [action, attempt] of Object.entries(attempts)) {
        const changes = !refusalOf(() => attempt(log, actor)) && attempt(log, actor) !== log;
        expect([log.status, actor, action, mayDo(actor, action, log)]).toEqual([log.status, actor, action, changes]);
      }
    }
  }
});

test('checks run in order: repeat, role, staleness, then status and content', () => {
  const stale = { revision: 7 };
  expect(act(approved, supervisor, 'approve', stale)).toBe(approved);
  expect(refusalOf(() => act(approved, admin, 'reject', stale)).code).toBe('not_allowed');
  expect(refusalOf(() => act(approved, supervisor, 'reject', stale))).toMatchObject({ status: 409, record: approved });
  expect(refusalOf(() => act(approved, supervisor, 'reject')).message).toMatch(/cannot be rejected/);
  expect(refusalOf(() => act(submitted, supervisor, 'reject', { reason: ' no ' })).fields).toHaveProperty('reason');
});

describe('a correction', () => {
  test('raises the version, keeps status and approver, and owes a PDF from the approved version on', () => {
    const beforeApproval = correct(submitted, supervisor, { notes: 'First' }).log;
    const { log, correction } = correct(act(beforeApproval, supervisor, 'approve'), admin, { drilled_ft: 420 });
    expect(log).toMatchObject({ version: 3, status: 'approved', approver_id: supervisor.id, drilled_ft: 420 });
    expect(correction).toMatchObject({
      version: 3,
      editor_id: admin.id,
      before: { drilled_ft: 400 },
      after: { drilled_ft: 420 },
    });
    expect([1, 2, 3, 4].map(version => wasApprovedAt(log, version))).toEqual([false, true, true, false]);
  });

  test('must change something, stay valid, and be an administrator’s to move the log', () => {
    const refusedAt = (actor, after) => Object.keys(refusalOf(() => correct(approved, actor, after))?.fields ?? {});
    expect(refusedAt(supervisor, { drilled_ft: 400 })).toEqual(['after']);
    expect(refusedAt(supervisor, { conduit_count: 0 })).toEqual(['conduit_count']);
    expect([supervisor, admin].map(actor => refusedAt(actor, { work_order_id: OTHER_ORDER }))).toEqual([
      ['work_order_id'],
      [],
    ]);
  });

  test('asks about an overage only when it changes the footage', () => {
    const over = act(draftOf({ installed_ft: 600 }), author, 'submit', { confirm_overage: true });
    expect(correct(over, supervisor, { notes: 'Two ducts' }).log.version).toBe(2);
    expect(refusalOf(() => correct(over, supervisor, { installed_ft: 590 })).code).toBe('overage_unconfirmed');
    expect(correct(over, supervisor, { installed_ft: 590 }, { confirm_overage: true }).log.installed_ft).toBe(590);
  });
});
