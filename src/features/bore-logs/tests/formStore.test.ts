import fc from 'fast-check';
import { logContentSchema } from '../../../domain/logContent';
import { errorAt, FormStore } from '../application/FormStore';
import { contentOfForm, spanFeet } from '../domain/formContent';
import { cellOf, formOf, rowsOf } from '../domain/logForm';
import { nextStation } from '../domain/nextStation';

const open = (content = {}) => new FormStore(formOf(logContentSchema.parse(content)));
const errorOf = (editor: FormStore, cell: string) => errorAt(editor.state.getState(), cell);
const stations = (editor: FormStore) => rowsOf(editor.form).map(row => row.station);

function typed(depths: string[]) {
  const editor = open();
  editor.type('station@0', '0');
  editor.advance('station@0');
  for (const depth of depths) {
    const cell = editor.state.getState().wanted!;
    editor.type(cell, depth);
    editor.advance(cell);
  }
  return editor;
}

test.each([
  [[], null],
  [[1250], 1300],
  [[0, 15], 30],
  [[900, 850], 800],
  [[0, 50, 60], 70],
  [[400, 450, 500, 534], 550],
  [[400, 450, 500, 534, 550], 600],
  [[400, 450, 500, 510, 520], 530],
  [[400, 450, 500, 600], 650],
  [[600, 550, 500, 466], 450],
  [[0, 50, 100, 90], 80],
  [[0, 10, 20, 20], 30],
  [[84, 34], 0],
  [[50, 0], null],
])('after %j comes %j', (latest, next) => expect(nextStation(latest)).toBe(next));

test('the row on offer is no part of the log until it has a depth or is edited', () => {
  const editor = typed(['3', '4']);
  expect(stations(editor)).toEqual(['0+00', '0+50', '1+00']);
  expect(contentOfForm(editor.form).stations).toHaveLength(2);
  expect(spanFeet(editor.form)).toBe(50);
  editor.type('depth_ft@2', '5');
  editor.type('depth_ft@2', '');
  editor.check();
  expect(errorOf(editor, 'depth_ft@2')).toBeUndefined();
  editor.type('station@2', '0+84');
  expect(errorOf(editor, 'depth_ft@2')).toBe('Depth is required');
});

test('Next on an empty last row adds no other', () => {
  expect(stations(typed(['3', '', '']))).toEqual(['0+00', '0+50']);
});

test('the row on offer follows a change to the row above it', () => {
  const editor = typed(['3', '4']);
  editor.type('station@1', '15');
  editor.type('offset_ft@1', `2'6"`);
  editor.choose('direction@1', 'SW');
  expect(editor.form.rows[2]).toMatchObject({ station: '0+30', offset_ft: '2.5', direction: 'SW' });
});

test('a half-typed value is neither faulted nor respelled until the person moves on', () => {
  const editor = open();
  editor.type('station@0', '12+');
  expect(errorOf(editor, 'station@0')).toBeUndefined();
  editor.blur('station@0');
  expect(errorOf(editor, 'station@0')).toBe('Write the station like 12+50');

  editor.type('depth_ft@0', '4.');
  editor.blur('depth_ft@0');
  editor.focus('depth_ft@0');
  expect(editor.form.rows[0].depth_ft).toBe('4.');
  editor.focus('offset_ft@0');
  expect(editor.form.rows[0].depth_ft).toBe('4');
});

test('a negative depth is faulted at once, and a negative offset is not', () => {
  const editor = open();
  editor.type('depth_ft@0', '-3');
  expect(errorOf(editor, 'depth_ft@0')).toBe('Depth must be between 0 and 100 ft');
  editor.type('offset_ft@0', '-3');
  expect(errorOf(editor, 'offset_ft@0')).toBeUndefined();
});

test('a check leads to each error in the order of the form', () => {
  const editor = open();
  const fixes = [
    ['work_order_id', '6f1d5e0a-1111-4222-8333-444455556666'],
    ['log_date', '2027-01-05'],
    ['stations', null],
    ['depth_ft@0', '4'],
    ['conduit_size_in', '2'],
    ['conduit_type', 'PVC'],
    ['conduit_count', '1'],
    ['drilled_ft', '10'],
    ['installed_ft', '10'],
    ['reason', 'Measured again'],
  ] as const;
  for (const [cell, text] of fixes) {
    expect(editor.check('reason')).toBe(false);
    expect(editor.state.getState().wanted).toBe(cell);
    expect(errorOf(editor, cell)).toEqual(expect.any(String));
    editor.type(text === null ? 'station@0' : cell, text ?? '0');
  }
  expect(editor.check('reason')).toBe(true);
});

test('the server’s refusal stays with its row until that cell is changed', () => {
  const editor = typed(['3', '4', '5']);
  editor.refuse({ 'stations.1.depth_ft': 'Too shallow' });
  expect(editor.state.getState().wanted).toBe('depth_ft@1');
  editor.moveRow(1, 0);
  expect(errorOf(editor, 'depth_ft@1')).toBe('Too shallow');
  editor.type('depth_ft@1', '6');
  expect(errorOf(editor, 'depth_ft@1')).toBeUndefined();
});

test('whatever is moved, removed or undone, unreadable text stays with its row and reopens there', () => {
  const step = fc.tuple(fc.constantFrom('move', 'remove', 'undo'), fc.nat(5), fc.nat(5));
  fc.assert(
    fc.property(fc.array(step, { maxLength: 12 }), steps => {
      const editor = open({ stations: [0, 1, 2, 3, 4, 5].map(key => ({ station: `${key}+00` })) });
      let model = [...editor.form.order];
      let undone = model;
      model.forEach(key => editor.type(cellOf('depth_ft', key), `about ${key}`));
      for (const [kind, key, to] of steps) {
        const others = model.filter(other => other !== key);
        if (kind === 'undo') {
          editor.undo();
          model = undone;
        } else if (kind === 'remove') {
          editor.removeRow(key);
          if (model.includes(key)) [undone, model] = [model, others];
        } else {
          editor.moveRow(key, to);
          if (model.includes(key) && to < model.length && model[to] !== key)
            [undone, model] = [model, others.toSpliced(to, 0, key)];
        }
      }
      const reopened = rowsOf(formOf(contentOfForm(editor.form))).filter(row => !row.suggested);
      expect(reopened.map(row => [row.station, row.depth_ft])).toEqual(model.map(key => [`${key}+00`, `about ${key}`]));
    }),
    { seed: 11, numRuns: 300 },
  );
});
