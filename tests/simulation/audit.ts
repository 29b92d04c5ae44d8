import assert from 'node:assert/strict';
import type { BoreLog, Correction } from '../../src/domain/boreLog';
import { snapshotOf } from '../../src/domain/logContent';
import type { Notice } from '../../src/domain/queue/notice';
import { ProductionReports } from '../../src/features/production/application/ProductionReports';
import type { ProductionView } from '../../src/features/production/domain/productionView';
import { loadRoster } from '../../src/infrastructure/database/loadRoster';
import { DeviceDatabase } from '../../src/infrastructure/database/DeviceDatabase';
import { corrections, pdfDocuments } from '../../src/infrastructure/database/schema';
import type { Person, TestDevice, World } from '../support';
import { marksIn, type Crew } from './Crew';

type ServerState = Awaited<ReturnType<World['onServer']>>;

const byId = <Row extends { id: string }>(rows: Row[]) => [...rows].sort((a, b) => a.id.localeCompare(b.id));
const LEGAL_HISTORY = /^(submit reject )*(submit (approve (archive )?)?)?$/;

function assertOnce(marks: string[], what: string) {
  assert.deepEqual(
    marks.filter((mark, at) => marks.indexOf(mark) !== at),
    [],
    `doubled: ${what}`,
  );
}

function auditHistory(log: BoreLog, chain: Correction[], pdfVersions: number[]) {
  const events = log.events.filter(event => event.action !== 'deliver');
  assert.match(events.map(event => `${event.action} `).join(''), LEGAL_HISTORY, 'doubled: a status change');
  assert.deepEqual(
    chain.map(({ version }) => version),
    Array.from({ length: log.version - 1 }, (_, at) => at + 2),
    'a broken correction chain',
  );
  chain.forEach((correction, at) => {
    // Only a rejection hands a log back to its author, who may then change it.
    if (!events.some(event => event.action === 'reject' && event.version === correction.version)) {
      assert.deepEqual(correction.after, chain[at + 1]?.before ?? snapshotOf(log), 'a broken correction chain');
    }
  });
  const approvedAt = events.find(event => event.action === 'approve')?.version ?? log.version + 1;
  assert.deepEqual(
    pdfVersions,
    Array.from({ length: log.version - approvedAt + 1 }, (_, at) => approvedAt + at),
    'a missing or doubled PDF',
  );
}

/** Everything that anyone saved is on the server once, or its owner was told why not. */
export function auditServer({ logs, corrections: made, pdfs }: ServerState, crew: Crew, notices: Notice[]) {
  const kept = new Set(logs.flatMap(log => marksIn(log.notes)));
  assert.deepEqual(
    [...crew.edits].filter(mark => !kept.has(mark) && !crew.deleted.has(mark)),
    [],
    'lost: edits',
  );
  assertOnce(
    logs.filter(log => log.copy_of === null).map(log => String(log.notes)),
    'logs',
  );

  const told = new Set(notices.flatMap(notice => marksIn(notice.typed)));
  const reasons = [...made, ...logs.flatMap(log => log.events)].flatMap(({ reason }) => marksIn(reason ?? null));
  assertOnce(reasons, 'corrections or rejections');
  assert.deepEqual(
    [...crew.corrections, ...crew.rejections].filter(mark => !reasons.includes(mark) && !told.has(mark)),
    [],
    'lost: decisions',
  );

  const noticed = new Set(notices.flatMap(notice => [notice.record_id, notice.copy_id]));
  const accounted = new Set(
    logs.filter(log => log.events.length > 0 || noticed.has(log.id)).flatMap(log => marksIn(log.notes)),
  );
  assert.deepEqual(
    [...crew.submits].filter(mark => !accounted.has(mark) && !crew.deleted.has(mark)),
    [],
    'lost: submits',
  );

  const approved = new Set(logs.filter(log => log.approver_id !== null).map(log => log.id));
  assert.deepEqual(
    [...crew.approvals].filter(id => !approved.has(id) && !noticed.has(id)),
    [],
    'lost: approvals',
  );

  for (const log of logs) {
    const of = <Row extends { bore_log_id: string; version: number }>(rows: Row[]) =>
      rows.filter(row => row.bore_log_id === log.id).sort((a, b) => a.version - b.version);
    auditHistory(
      log,
      of(made),
      of(pdfs).map(pdf => pdf.version),
    );
  }
}

/** Written out again here, so that it does not lean on the rule that it checks. */
function visibleTo(user: Person, orders: string[], log: BoreLog) {
  const onOrder = orders.includes(String(log.work_order_id));
  const theirs = log.author_id === user.id || log.approver_id === user.id;
  return (
    theirs ||
    {
      admin: true,
      billing: onOrder && log.status === 'approved',
      worker: onOrder && log.status !== 'draft',
      supervisor: onOrder && log.status !== 'draft',
    }[user.role]
  );
}

/** The device holds just what its user may see, exactly as the server has it, and nothing waits. */
export async function auditDevice(device: TestDevice, user: Person, orders: string[], server: ServerState) {
  const visible = server.logs.filter(log => visibleTo(user, orders, log));
  const ofVisible = <Row extends { id: string; bore_log_id: string }>(rows: Row[]) =>
    byId(rows.filter(row => visible.some(log => log.id === row.bore_log_id)));
  assert.deepEqual(await device.items(), [], 'a queue that never drained');
  assert.deepEqual(byId(await device.logs()), byId(visible), 'a device holding other logs than its user may see');
  await device.get(DeviceDatabase).read(async queries => {
    assert.deepEqual(
      byId((await queries.select().from(corrections)).map(row => row.record)),
      ofVisible(server.corrections),
      'other corrections than its user may see',
    );
    assert.deepEqual(
      byId(await queries.select().from(pdfDocuments)),
      ofVisible(server.pdfs),
      'other PDFs than its user may see',
    );
  });
  if (user.role !== 'billing') {
    await auditProduction(device, user, orders, visible);
  }
}

async function auditProduction(device: TestDevice, me: Person, orders: string[], visible: BoreLog[]) {
  const inScope = (log: BoreLog) =>
    ({
      admin: true,
      worker: log.author_id === me.id,
      supervisor: log.approver_id === me.id || orders.includes(String(log.work_order_id)),
      billing: false,
    })[me.role];
  const expected: Record<string, number> = {};
  for (const log of visible.filter(each => each.status === 'approved' && inScope(each))) {
    expected[log.author_id] = (expected[log.author_id] ?? 0) + Math.round(log.drilled_ft! * 100);
  }
  const view = { from: '2027-01-01', to: '2027-01-31', by: 'worker', archived: false } as ProductionView;
  const people = await device
    .get(ProductionReports)
    .perPerson(view, { me, roster: await device.get(DeviceDatabase).read(loadRoster) });
  assert.deepEqual(
    Object.fromEntries(people.map(({ key, drilled }) => [key, drilled])),
    expected,
    'unequal production',
  );
}
