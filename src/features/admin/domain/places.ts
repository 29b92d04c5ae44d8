import type { Company, Division, WorkOrder } from '../../../domain/directory';
import type { Roster } from '../../../domain/Roster';
import { divisionsOf } from './staffing';

/** "Acme Boring · North". */
export function placeLabel(roster: Roster, divisionId: string | null): string {
  const division = roster.divisions.get(divisionId ?? '');
  return division ? `${roster.companies.get(division.company_id)?.name} · ${division.name}` : 'No division';
}

/** What a form offers: the active ones, and the one that the record has now. */
export function offered<Place extends Company | Division>(places: Iterable<Place>, current?: string | null): Place[] {
  return [...places].filter(place => place.active || place.id === current);
}

/** The divisions of every company that a person can be put in. */
export function offeredDivisions(roster: Roster, current?: string | null): Division[] {
  return [...roster.companies.values()].flatMap(company =>
    divisionsOf(roster, company.id).filter(({ id, active }) => (active && company.active) || id === current),
  );
}

/** A choice of one is made for the user. */
export function onlyId(places: readonly { id: string }[]): string {
  const [first, second] = places;
  return first && !second ? first.id : '';
}

/** What a search for a work order looks through. */
export function orderWords(roster: Roster, order: WorkOrder): string {
  return `${roster.orderLabel(order.id)} ${placeLabel(roster, order.division_id)} ${order.status}`;
}
