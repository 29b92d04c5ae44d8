const STATION_FORM = /^(\d+)\+(\d\d)$/;

/** "12+50" → 1250 ft along the job; null for anything not in that form. */
export function stationToFeet(station: string | null): number | null {
  const parts = station === null ? null : STATION_FORM.exec(station);
  const feet = parts ? Number(parts[1]) * 100 + Number(parts[2]) : NaN;
  return Number.isSafeInteger(feet) ? feet : null;
}

export function feetToStation(feet: number): string {
  return `${Math.floor(feet / 100)}+${String(feet % 100).padStart(2, '0')}`;
}

export interface StationSpan {
  from: number;
  to: number;
}

/** The first and last readable stations, in feet. A bore may run either way. */
export function stationSpan(rows: readonly { station: string | null }[]): StationSpan | null {
  const feet = rows.map(row => stationToFeet(row.station)).filter(value => value !== null);
  const [from, to] = [feet[0], feet[feet.length - 1]];
  return from === undefined || to === undefined ? null : { from, to };
}

export function spellSpan(span: StationSpan | null): string {
  return span ? `${feetToStation(span.from)} to ${feetToStation(span.to)}` : 'No stations';
}
