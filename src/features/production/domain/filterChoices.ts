import type { Role } from '../../../domain/directory';
import type { Roster } from '../../../domain/Roster';
import type { Filter, ProductionView } from './productionView';
import type { Summary } from './report';
import { matchingOrders } from './selection';
import { filterNamer } from './wording';

const ROLES_OFFERED: Record<ProductionView['by'], Role[]> = {
  worker: ['worker', 'supervisor'],
  supervisor: ['supervisor'],
};

/** What a filter may be set to. A company narrows the divisions on offer, and both narrow the work orders. */
export function filterChoices(
  filter: Filter,
  view: ProductionView,
  roster: Roster,
  listed: Summary['people'],
): { value: string; label: string }[] {
  const nameOf = filterNamer(roster);
  const choice = (id: string, owner?: string): { value: string; label: string } => ({
    value: id,
    label:
      owner && !view.company && roster.companies.size > 1
        ? `${nameOf(filter, id)} (${nameOf('company', owner)})`
        : nameOf(filter, id),
  });
  switch (filter) {
    case 'company':
      return [...roster.companies.keys()].map(id => choice(id));
    case 'division':
      return [...roster.divisions.values()]
        .filter(({ company_id }) => (view.company ?? company_id) === company_id)
        .map(division => choice(division.id, division.company_id));
    case 'order':
      return matchingOrders({ ...view, order: undefined }, roster).map(order => choice(order.id, order.company_id));
    default: {
      // Someone whose role has changed keeps their history.
      const withHistory = new Set([view[filter], ...(filter === view.by ? listed.map(row => row.id) : [])]);
      return [...roster.users.values()]
        .filter(user => ROLES_OFFERED[filter].includes(user.role) || withHistory.has(user.id))
        .map(user => choice(user.id));
    }
  }
}

/** Choosing a company or division lets go of a narrower filter that it rules out. */
export function withFilter(
  view: ProductionView,
  filter: Filter,
  id: string | undefined,
  roster: Roster,
): ProductionView {
  const next = { ...view, [filter]: id };
  if (next.company && roster.divisions.get(next.division ?? '')?.company_id !== next.company) {
    next.division = undefined;
  }
  return matchingOrders(next, roster).length > 0 ? next : { ...next, order: undefined };
}
