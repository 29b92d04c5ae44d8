import { World, type TestDevice } from '../../../../tests/support';
import type { BoreLog } from '../../../domain/boreLog';
import { LOG_STORE } from '../../../infrastructure/tokens';
import { Autosave, type SaveState } from '../application/Autosave';
import { FormStore } from '../application/FormStore';
import { SaveDraft } from '../application/SaveDraft';
import { SubmitLog } from '../application/SubmitLog';
import { formOf } from '../domain/logForm';

let world: World;
let phone: TestDevice;
const opened: Autosave[] = [];

beforeEach(async () => {
  world = await World.create();
  phone = await world.deviceOf(world.worker);
});
afterEach(() => {
  opened.splice(0).forEach(autosave => autosave.end());
  return world.end();
});

function open(log: BoreLog | null = null) {
  const editor = new FormStore(formOf(log ?? world.content()));
  const autosave = new Autosave(editor, phone.get(SaveDraft), phone.get(LOG_STORE), log);
  autosave.watch();
  opened.push(autosave);
  const until = (test: (state: SaveState) => unknown) =>
    new Promise<void>(resolve => autosave.state.subscribe(state => test(state) && resolve()));
  return { editor, autosave, until };
}

function fillDisk() {
  phone.beforeStatement = sql => {
    if (sql === 'commit') throw new Error('SQLITE_FULL');
  };
}

test('a draft exists from the first change, and a row on offer is none', async () => {
  const { editor, autosave, until } = open();
  editor.addRow();
  await autosave.flush();
  expect(await phone.logs()).toEqual([]);
  editor.type('notes', 'R');
  await until(state => !state.unsaved);
  expect(await phone.logs()).toMatchObject([{ notes: 'R', status: 'draft' }]);
});

test('keys typed during a save end up in one log, which is "saved" only once it holds the last', async () => {
  const { editor, autosave } = open();
  const whenSaved: unknown[] = [];
  autosave.state.subscribe(({ unsaved, log }) => unsaved || whenSaved.push(log?.notes));
  const keys = [...'ock'];
  phone.beforeStatement = sql => {
    if (sql === 'commit' && keys.length > 0) editor.type('notes', editor.form.head.notes + keys.shift());
  };
  editor.type('notes', 'R');
  await Promise.all([autosave.flush(), autosave.flush()]);
  expect(whenSaved).toEqual(['Rock']);
  expect(await phone.logs()).toMatchObject([{ notes: 'Rock' }]);
  expect(await phone.items()).toHaveLength(1);
});

test('a full disk is reported, blocks Submit, and is retried untouched until it passes', async () => {
  const { editor, autosave, until } = open();
  fillDisk();
  editor.type('notes', 'Rock');
  await expect(autosave.finish(log => phone.get(SubmitLog).run(log))).rejects.toThrow('out of storage');
  expect(autosave.state.getState()).toMatchObject({
    log: null,
    unsaved: true,
    problem: expect.stringContaining('storage'),
  });
  phone.beforeStatement = null;
  await until(state => !state.unsaved && state.problem === null);
  expect(await phone.logs()).toMatchObject([{ notes: 'Rock', status: 'draft' }]);
});

test('Submit takes the last key, happens once, and ends the saving', async () => {
  const { editor, autosave } = open();
  editor.type('drilled_ft', '410');
  const submit = () => autosave.finish(log => phone.get(SubmitLog).run(log));
  expect(await Promise.all([submit(), submit()])).toMatchObject([{ status: 'submitted' }, null]);
  editor.type('notes', 'Too late');
  await autosave.flush();
  expect(await phone.logs()).toMatchObject([{ status: 'submitted', drilled_ft: 410, notes: null }]);
});

describe('with the same draft on a tablet', () => {
  async function changedOnTablet() {
    const log = await phone.draft(world.content());
    await phone.sync();
    const tablet = await world.deviceOf(world.worker);
    await tablet.edit(log.id, { notes: 'From the tablet' });
    await tablet.sync();
    await phone.sync();
    return log;
  }

  test('an untouched form shows the change, and typing goes on in the same log', async () => {
    const { editor, autosave } = open(await changedOnTablet());
    await autosave.catchUp();
    expect(editor.form.head.notes).toBe('From the tablet');
    expect(await phone.items()).toEqual([]);
    editor.type('drilled_ft', '410');
    await autosave.flush();
    await phone.sync();
    expect(await world.serverLogs()).toMatchObject([{ notes: 'From the tablet', drilled_ft: 410 }]);
  });

  test('a form with a change of its own keeps it, and follows it to the copy', async () => {
    const log = await changedOnTablet();
    const { editor, autosave } = open(log);
    editor.type('notes', 'From the phone');
    await autosave.catchUp();
    await autosave.flush();
    await phone.sync();
    await autosave.catchUp();
    expect(editor.form.head.notes).toBe('From the phone');
    expect(autosave.log).toMatchObject({ copy_of: log.id, notes: 'From the phone' });
  });
});
