import { feetToStation, stationToFeet } from '../../../domain/stationing';
import { readRow } from './formContent';
import { blankRow, isSpare, placeOf, rowsOf, type Cell, type FormRow, type LogForm } from './logForm';
import { nextStation, STATIONS_CONSULTED } from './nextStation';

/** The row to offer at `index`: the next station, with the offset and direction of the row above. */
function suggestRow(form: LogForm, index: number, key: number): FormRow {
  const above = rowsOf(form, form.order.slice(Math.max(0, index - STATIONS_CONSULTED), index));
  const along = nextStation(above.map(row => stationToFeet(readRow(row).values.station)).filter(feet => feet !== null));
  const previous = above[above.length - 1];
  return {
    ...blankRow(key),
    station: along === null ? '' : feetToStation(along),
    offset_ft: previous ? String(readRow(previous).values.offset_ft ?? '') : '',
    direction: previous?.direction ?? '',
  };
}

function withRow(form: LogForm, row: FormRow): LogForm {
  return { ...form, rows: { ...form.rows, [row.key]: row } };
}

/** The row on offer at the end follows the rows above it. */
function withFreshOffer(form: LogForm): LogForm {
  const index = form.order.length - 1;
  const last = form.rows[form.order[index] ?? -1];
  return last?.suggested && isSpare(last) ? withRow(form, suggestRow(form, index, last.key)) : form;
}

export function withText(form: LogForm, cell: Cell, text: string): LogForm {
  const { field, rowKey } = placeOf(cell);
  if (rowKey === null) {
    return { ...form, head: { ...form.head, [field]: text } };
  }
  const row = form.rows[rowKey];
  if (!row) {
    return form;
  }
  const edited = withRow(form, { ...row, [field]: text, suggested: row.suggested && field === 'depth_ft' });
  return field === 'depth_ft' ? edited : withFreshOffer(edited);
}

/** Puts a row at `index`, whether it is new, moved, or back from being removed. */
export function withRowAt(form: LogForm, row: FormRow, index: number): LogForm {
  const order = form.order.filter(key => key !== row.key);
  order.splice(index, 0, row.key);
  return withFreshOffer({ ...withRow(form, row), order });
}

/** The new row takes `form.nextKey`. Between two rows there is no telling its station. */
export function withNewRow(form: LogForm, index: number): LogForm {
  const row = suggestRow(form, index, form.nextKey);
  const placed = withRowAt(form, index < form.order.length ? { ...row, station: '' } : row, index);
  return { ...placed, nextKey: form.nextKey + 1 };
}

export function withoutRow(form: LogForm, rowKey: number): LogForm {
  const { [rowKey]: removed, ...rows } = form.rows;
  return withFreshOffer({ ...form, rows, order: form.order.filter(key => key !== rowKey) });
}
