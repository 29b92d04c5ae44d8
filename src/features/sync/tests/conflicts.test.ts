import { CorrectLog } from '../../bore-logs/application/CorrectLog';
import { SaveDraft } from '../../bore-logs/application/SaveDraft';
import { SubmitLog } from '../../bore-logs/application/SubmitLog';
import { faults, World, type TestDevice } from '../../../../tests/support';

let world: World;
let phone: TestDevice;

beforeEach(async () => {
  world = await World.create();
  phone = await world.deviceOf(world.worker);
});
afterEach(() => world.end());

async function sharedDraft() {
  const { id } = await phone.draft(world.content());
  await phone.sync();
  return { id, tablet: await world.deviceOf(world.worker) };
}

async function underReview() {
  const second = await world.addPerson('supervisor');
  await world.assign([world.worker, world.supervisor, second]);
  const { id } = await phone.submitNew(world.content());
  await phone.sync();
  return { id, office: await world.deviceOf(world.supervisor), truck: await world.deviceOf(second), second };
}

describe('an author with two devices', () => {
  test('the server’s edit wins, and the other is kept as a marked draft copy', async () => {
    const { id, tablet } = await sharedDraft();
    await phone.edit(id, { notes: 'phone' });
    await phone.submit(id);
    await tablet.edit(id, { notes: 'tablet' });
    await tablet.sync();
    await phone.sync();

    const [notice] = await phone.notices();
    expect(await phone.shown(id)).toMatchObject({ notes: 'tablet', status: 'draft' });
    expect(await phone.shown(notice.copy_id!)).toMatchObject({
      notes: 'phone',
      status: 'draft',
      copy_of: id,
      client_key: notice.copy_id,
      revision: 1,
    });
    expect(await world.serverLogs()).toHaveLength(2);
  });

  test('a pull waits beside queued work and declares no conflict', async () => {
    const { id, tablet } = await sharedDraft();
    await phone.edit(id, { notes: 'phone' });
    phone.interference = faults.only('/sync/push', faults.timeOut);
    await phone.sync();
    await tablet.edit(id, { notes: 'tablet' });
    await tablet.sync();
    await phone.sync();
    expect(await phone.held(id)).toMatchObject({ shown: { notes: 'phone' }, confirmed: { notes: 'tablet' } });
    expect(await phone.notices()).toEqual([]);
  });

  test('a write behind a late replay does not overwrite what came in between', async () => {
    const { id, tablet } = await sharedDraft();
    await phone.edit(id, { notes: 'phone, first' });
    phone.interference = faults.loseReply;
    await phone.sync();
    await tablet.sync();
    await tablet.edit(id, { notes: 'tablet' });
    await tablet.sync();
    await phone.edit(id, { notes: 'phone, second' });
    phone.interference = null;
    await phone.retryNow();
    const notes = Object.fromEntries((await world.serverLogs()).map(log => [log.notes, log.copy_of]));
    expect(notes).toEqual({ tablet: null, 'phone, second': id });
  });

  test('an open editor never overwrites a change pulled in behind it, and makes only one copy', async () => {
    const { id, tablet } = await sharedDraft();
    let open = await phone.shown(id);
    await tablet.edit(id, { notes: 'tablet' });
    await tablet.sync();
    await phone.sync();
    for (const notes of ['a', 'ab', 'abc']) {
      open = await phone.get(SaveDraft).run(open, { ...open, notes });
      await phone.sync();
    }
    expect((await world.serverLogs()).map(log => log.notes).sort()).toEqual(['abc', 'tablet']);
  });

  test('an open editor carries on through its own syncs', async () => {
    let open = await phone.draft(world.content());
    for (const notes of ['a', 'ab', 'abc']) {
      await phone.sync();
      open = await phone.get(SaveDraft).run(open, { ...open, notes });
    }
    await phone.sync();
    expect(await world.serverLogs()).toMatchObject([{ notes: 'abc', revision: 4 }]);
  });

  test.each([true, false])('a submit of a draft deleted elsewhere moves to a new id (edited: %s)', async edited => {
    const { id, tablet } = await sharedDraft();
    if (edited) {
      await phone.edit(id, { notes: 'kept' });
    }
    await phone.submit(id);
    await tablet.delete(id);
    await tablet.sync();
    await phone.sync();
    const [notice] = await phone.notices();
    expect(await world.serverLogs()).toMatchObject([
      { id: notice.copy_id, status: 'submitted', copy_of: null, notes: edited ? 'kept' : null },
    ]);
    expect(await phone.logs()).toEqual(await world.serverLogs());
  });

  test('a submit of a log that the other device has had approved meanwhile does not wait for ever', async () => {
    const { id, tablet } = await sharedDraft();
    for (const device of [phone, tablet]) {
      await device.edit(id, { drilled_ft: 410 });
      await device.submit(id);
    }
    await tablet.sync();
    const office = await world.deviceOf(world.supervisor);
    await office.approve(id);
    await office.sync();
    await phone.sync();
    expect(await phone.pendingCount()).toBe(0);
    expect(await phone.logs()).toMatchObject([{ id, status: 'approved' }]);
  });

  test('a deleted draft that its supervisor went on to correct moves, and holds up no other log', async () => {
    const office = await world.deviceOf(world.supervisor);
    const { id } = await office.draft(world.content());
    await office.sync();
    const truck = await world.deviceOf(world.supervisor);
    await truck.delete(id);
    await truck.sync();
    const seen = await office.submit(id);
    const corrected = { ...seen, installed_ft: 600 };
    await office.get(CorrectLog).run(seen, { corrected, reason: 'Slack loops', confirm_overage: true });
    await office.sync();
    expect([office.problem(), await office.pendingCount()]).toEqual([null, 0]);
    expect(await world.serverLogs()).toMatchObject([{ status: 'submitted', installed_ft: 600 }]);
  });
});

describe('an editor left open under another on the same log', () => {
  test('overwrites none of the other’s unsent typing, by a save or by Submit', async () => {
    const left = await phone.draft(world.content());
    await phone.edit(left.id, { notes: 'typed above' });
    await expect(phone.get(SubmitLog).run(left)).rejects.toThrow(/changed somewhere else/);
    await phone.get(SaveDraft).run(left, { ...left, drilled_ft: 410 });
    await phone.sync();
    expect(await world.serverLogs()).toMatchObject([
      { id: left.id, notes: 'typed above' },
      { copy_of: left.id, drilled_ft: 410 },
    ]);
  });

  test('cannot submit a draft that the other has deleted', async () => {
    const { id } = await sharedDraft();
    const left = await phone.shown(id);
    await phone.delete(id);
    await expect(phone.get(SubmitLog).run(left)).rejects.toThrow(/changed somewhere else/);
  });
});

describe('reviewers', () => {
  test('a losing decision leaves only a notice, with what was typed', async () => {
    const { id, office, truck } = await underReview();
    await truck.decide(id, { action: 'reject', reason: 'Depths look wrong' });
    await office.approve(id);
    await office.sync();
    await truck.sync();
    expect(await truck.notices()).toMatchObject([
      { title: 'Your rejection did not go through', typed: 'Reason: Depths look wrong', copy_id: null },
    ]);
    expect(await truck.logs()).toMatchObject([{ status: 'approved', approver_id: world.supervisor.id }]);
    expect(await truck.pendingCount()).toBe(0);
  });

  test('an approval is of what was on the screen, and owes no PDF when it loses', async () => {
    const { id, office, truck } = await underReview();
    await truck.approve(id);
    await office.correct(id, { drilled_ft: 420 });
    await office.sync();
    await truck.sync();
    expect(await world.onServer()).toMatchObject({ logs: [{ status: 'submitted', drilled_ft: 420 }], pdfs: [] });
    expect(await truck.pendingCount()).toBe(0);
  });

  test.each(['supervisor', 'admin'] as const)('the losing correction of a %s becomes their draft copy', async role => {
    const { id, truck } = await underReview();
    const loser = await world.deviceOf(world[role]);
    await loser.correct(id, { drilled_ft: 430 }, 'Wheel says 430');
    await truck.correct(id, { drilled_ft: 420 });
    await truck.sync();
    await loser.sync();
    expect((await loser.notices())[0].typed).toMatch(/Wheel says 430\n.*400→430/);
    expect(await world.serverLogs()).toMatchObject([
      { id, drilled_ft: 420, version: 2 },
      { copy_of: id, drilled_ft: 430, status: 'draft', author_id: world[role].id },
    ]);
  });

  test('the decision of a supervisor taken off the order leaves the queue as a notice', async () => {
    const { id, truck } = await underReview();
    await truck.correct(id, { drilled_ft: 420 }, 'Wheel says 420');
    await truck.approve(id);
    await world.assign([world.worker, world.supervisor]);
    await truck.sync();
    expect(await truck.notices()).toMatchObject([
      { message: 'You no longer have access to this log.', typed: expect.stringMatching(/Wheel says 420/) },
    ]);
    expect(await truck.logs()).toEqual([]);
    expect(await truck.pendingCount()).toBe(0);
  });
});

describe('PDFs', () => {
  test('an approval and two corrections made offline each get the PDF of their own version', async () => {
    const { id, office } = await underReview();
    await office.approve(id);
    await office.correct(id, { drilled_ft: 421 });
    await office.correct(id, { drilled_ft: 437 });
    expect(await office.pendingCount()).toBe(1);
    await office.sync();
    const { pdfs } = await world.onServer();
    const printed = await Promise.all(
      pdfs.sort((a, b) => a.version - b.version).map(pdf => world.asAdmin('GET', `/pdfs/${pdf.id}`)),
    );
    expect(printed.map(html => [/\b421\b/.test(html), /\b437\b/.test(html)])).toEqual([
      [false, false],
      [true, false],
      [true, true],
    ]);
    expect(await office.pendingCount()).toBe(0);
  });

  test('a PDF that will not upload holds up nothing, and another device delivers it after ten minutes', async () => {
    const { id, office, truck, second } = await underReview();
    office.interference = faults.only('/pdfs', faults.refuse(world.backend, 500));
    await office.approve(id);
    await office.sync();
    await office.correct(id, { drilled_ft: 420 });
    await office.sync();
    await truck.sync();
    expect(await world.onServer()).toMatchObject({ logs: [{ version: 2 }], pdfs: [] });

    world.time += 10 * 60_000 + 1;
    await truck.sync();
    office.interference = null;
    await office.retryNow();
    expect((await world.onServer()).pdfs.map(pdf => pdf.generated_by)).toEqual([second.id, second.id]);
    expect(await office.pendingCount()).toBe(0);
  });

  test('one that a proxy finds too large backs off, rather than coming back with a notice at every sync', async () => {
    const { id, office } = await underReview();
    office.interference = faults.only('/pdfs', faults.stranger(413, ''));
    await office.approve(id);
    await office.sync();
    world.time += 10 * 60_000 + 1;
    await office.sync();
    await office.sync();
    expect(await office.notices()).toEqual([]);
    expect(await office.items()).toMatchObject([
      { op: 'pdf', attempts: 2, last_error: expect.stringMatching(/large/) },
    ]);
    office.interference = null;
    await office.retryNow();
    expect((await world.onServer()).pdfs).toHaveLength(1);
  });

  test('ten quick approvals each get their own', async () => {
    const logs = await Promise.all(
      Array.from({ length: 10 }, (_, at) => phone.submitNew(world.content({ notes: `bore-${at}-notes` }))),
    );
    await phone.sync();
    const office = await world.deviceOf(world.supervisor);
    await Promise.all(logs.map(({ id }) => office.approve(id).then(office.sync)));
    const { pdfs } = await world.onServer();
    expect(pdfs).toHaveLength(10);
    for (const { id, bore_log_id } of pdfs) {
      expect(await world.asAdmin('GET', `/pdfs/${id}`)).toContain(logs.find(log => log.id === bore_log_id)!.notes);
    }
  });

  test('none is made in the background', async () => {
    const { id, office } = await underReview();
    await office.approve(id);
    office.platform.foreground.set(false);
    await office.sync();
    expect(await office.items()).toMatchObject([{ op: 'pdf', attempts: 0 }]);
    office.platform.foreground.set(true);
    await office.sync();
    expect((await world.onServer()).pdfs).toHaveLength(1);
  });
});
