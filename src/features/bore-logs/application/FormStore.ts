import { createStore, type StoreApi } from 'zustand/vanilla';
import { LIMITS } from '../../../domain/limits';
import type { FieldErrors } from '../../../domain/refusal';
import { lengthProblem, tidyText } from '../domain/fields';
import { firstFaultyCell, problemAt } from '../domain/formContent';
import { withNewRow, withoutRow, withRowAt, withText } from '../domain/formEdits';
import { cellAtPath, cellOf, placeOf, textAt, type Cell, type FormRow, type LogForm } from '../domain/logForm';

export interface FormState {
  form: LogForm;
  focused: Cell | null;
  /** The cell that is being typed in, whose text may be half finished. */
  typing: Cell | null;
  /** The cell that should come into view and take the focus. */
  wanted: Cell | null;
  /** Saving or submitting was tried, so blank fields now count as errors. */
  attempted: boolean;
  /** Refusals from the server or from a limit. Each stands until its cell is changed. */
  refused: Readonly<Record<Cell, string | undefined>>;
  undo: { message: string; row: FormRow; index: number } | null;
}

/** The error to show at a cell. */
export function errorAt({ form, typing, attempted, refused }: FormState, cell: Cell): string | undefined {
  const problem = problemAt(form, cell);
  const text = problem ? textAt(form, cell) : '';
  // More typing can finish most text, but it cannot bring a negative number into range.
  const settled = typing === cell ? /^\s*[-−][1-9]\d*$/.test(text) : attempted || text !== '';
  return refused[cell] ?? (settled ? problem : undefined);
}

const NEXT_FIELD: Partial<Record<Cell, Cell>> = { drilled_ft: 'installed_ft', conduit_count: 'drilled_ft' };

/** An open form. It lives outside React, so that a keystroke redraws one cell however long the log is. */
export class FormStore {
  readonly state: StoreApi<FormState>;
  private untidy: Cell | null = null;

  constructor(form: LogForm) {
    const idle = { focused: null, typing: null, wanted: null, attempted: false, refused: {}, undo: null };
    this.state = createStore<FormState>(() => ({ form, ...idle }));
  }

  get form(): LogForm {
    return this.state.getState().form;
  }

  /** Shows another device's text. */
  replace(form: LogForm): void {
    this.state.setState({ form, refused: {}, undo: null });
  }

  type(cell: Cell, text: string): void {
    const { form, refused } = this.state.getState();
    const problem = lengthProblem(placeOf(cell).field, text);
    this.untidy = cell;
    this.state.setState({
      form: problem ? form : withText(form, cell, text),
      refused: { ...refused, [cell]: problem },
      typing: cell,
    });
  }

  /** Sets a whole value, from a picker or a quick choice. */
  choose(cell: Cell, text: string): void {
    this.tidy();
    this.type(cell, text);
    this.state.setState({ typing: null });
  }

  focus(cell: Cell): void {
    if (cell !== this.untidy) {
      this.tidy();
    }
    this.state.setState({ focused: cell });
  }

  /** Leaves the text alone, since a phone call or another window also takes the focus. */
  blur(cell: Cell): void {
    this.state.setState(({ focused, typing }) => ({
      focused: focused === cell ? null : focused,
      typing: typing === cell ? null : typing,
    }));
  }

  /** Respells what was last typed as it was understood, once the person has moved on from it. */
  tidy(): void {
    const { form, untidy: cell } = this;
    this.untidy = null;
    if (cell !== null) {
      const text = tidyText(placeOf(cell).field, textAt(form, cell));
      this.state.setState({ typing: null, form: text === textAt(form, cell) ? form : withText(form, cell, text) });
    }
  }

  goTo(cell: Cell | null): void {
    this.state.setState({ wanted: cell });
  }

  /** Enter or Next: on to the next thing to type. False if there is none. */
  advance(cell: Cell): boolean {
    this.tidy();
    const { field, rowKey } = placeOf(cell);
    if (rowKey === null) {
      this.goTo(NEXT_FIELD[cell] ?? null);
      return cell in NEXT_FIELD;
    }
    const { order, rows } = this.form;
    const below = order[order.indexOf(rowKey) + 1];
    if (field === 'station' || (rows[rowKey]?.depth_ft === '' && (field !== 'depth_ft' || below === undefined))) {
      this.goTo(cellOf('depth_ft', rowKey));
    } else if (below === undefined) {
      this.addRow();
    } else {
      this.goTo(cellOf('depth_ft', below));
    }
    return true;
  }

  addRow(index: number = this.form.order.length): void {
    const { form: before, refused } = this.state.getState();
    if (before.order.length >= LIMITS.stations) {
      const stations = 'A log holds 2,000 stations at most. Put the rest of this bore in a new log';
      this.state.setState({ refused: { ...refused, stations }, wanted: 'stations' });
      return;
    }
    const form = withNewRow(before, index);
    const wanted = cellOf(form.rows[before.nextKey]?.station ? 'depth_ft' : 'station', before.nextKey);
    this.state.setState({ form, wanted, undo: null, refused: { ...refused, stations: undefined } });
  }

  moveRow(rowKey: number, to: number): void {
    const { form } = this;
    const [row, index] = [form.rows[rowKey], form.order.indexOf(rowKey)];
    if (row && to !== index && form.order[to] !== undefined) {
      const undo = { message: `Moved ${row.station || 'the row'} to row ${to + 1}`, row, index };
      this.state.setState({ form: withRowAt(form, row, to), undo });
    }
  }

  removeRow(rowKey: number): void {
    const { form, focused, refused } = this.state.getState();
    const [row, index] = [form.rows[rowKey], form.order.indexOf(rowKey)];
    if (row) {
      this.state.setState({
        form: withoutRow(form, rowKey),
        undo: { message: `Removed ${row.station || `row ${index + 1}`}`, row, index },
        focused: focused !== null && placeOf(focused).rowKey === rowKey ? null : focused,
        refused: { ...refused, stations: undefined },
      });
    }
  }

  undo(): void {
    const { form, undo } = this.state.getState();
    if (undo) {
      // A moved row may have been typed in since.
      this.state.setState({ form: withRowAt(form, form.rows[undo.row.key] ?? undo.row, undo.index), undo: null });
    }
  }

  forgetUndo(): void {
    this.state.setState({ undo: null });
  }

  /** Shows every error and goes to the first. True if there is none. `extra` cells are required too. */
  check(...extra: Cell[]): boolean {
    this.tidy();
    const wanted = firstFaultyCell(this.form) ?? extra.find(cell => problemAt(this.form, cell)) ?? null;
    this.state.setState({ attempted: true, wanted });
    return wanted === null;
  }

  /** Puts a refusal's messages at their fields, and goes to the first unless that would interrupt typing. */
  refuse(fields: FieldErrors): void {
    const { form, focused } = this.state.getState();
    const entries = Object.entries(fields).map(([path, message]) => [cellAtPath(form, path), message] as const);
    this.state.setState({ refused: Object.fromEntries(entries), wanted: focused ? null : (entries[0]?.[0] ?? null) });
  }
}
