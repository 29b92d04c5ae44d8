import type { Assignment, Company, Division, User, WorkOrder } from './directory';
import { mayStartLogs, type Actor } from './permissions';

export interface RosterRows {
  companies: Company[];
  divisions: Division[];
  users: User[];
  workOrders: WorkOrder[];
  /** In the order in which they reached this device. */
  assignments: Assignment[];
}

const naturalOrder = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });

/** "WO-9" before "WO-10", and "Ángel" with the As. */
export function byText<Row>(textOf: (row: Row) => string): (a: Row, b: Row) => number {
  return (a, b) => naturalOrder.compare(textOf(a), textOf(b));
}

function byId<Row extends { id: string }>(rows: Row[], nameOf: (row: Row) => string): Map<string, Row> {
  return new Map([...rows].sort(byText(nameOf)).map(row => [row.id, row]));
}

/** The people, companies and work orders that this device knows. Each map iterates by name or number. */
export class Roster {
  readonly companies: Map<string, Company>;
  readonly divisions: Map<string, Division>;
  readonly users: Map<string, User>;
  readonly workOrders: Map<string, WorkOrder>;
  private readonly assignments: Assignment[];
  private readonly crews = new Map<string, Assignment[]>();

  constructor(rows: RosterRows) {
    this.companies = byId(rows.companies, company => company.name);
    this.divisions = byId(rows.divisions, division => division.name);
    this.users = byId(rows.users, user => user.full_name);
    this.workOrders = byId(rows.workOrders, order => order.number);
    this.assignments = rows.assignments;
    for (const assignment of rows.assignments) {
      const crew = this.crews.get(assignment.work_order_id) ?? [];
      crew.push(assignment);
      this.crews.set(assignment.work_order_id, crew);
    }
  }

  nameOf(userId: string | null): string {
    return this.users.get(userId ?? '')?.full_name ?? 'Unknown person';
  }

  order(workOrderId: string | null): WorkOrder | undefined {
    return this.workOrders.get(workOrderId ?? '');
  }

  /** "WO-1042 · Elm Street fiber". */
  orderLabel(workOrderId: string | null): string {
    const order = this.order(workOrderId);
    return order ? `${order.number} · ${order.job_name}` : 'No work order';
  }

  assignmentsOn(workOrderId: string | null): Assignment[] {
    return this.crews.get(workOrderId ?? '') ?? [];
  }

  isAssigned(userId: string, workOrderId: string | null): boolean {
    return this.assignmentsOn(workOrderId).some(assignment => assignment.user_id === userId);
  }

  ordersOf(userId: string): WorkOrder[] {
    return [...this.workOrders.values()].filter(order => this.isAssigned(userId, order.id));
  }

  /** The order that they were last assigned to comes first. */
  latestOrdersOf(userId: string): WorkOrder[] {
    const own = this.assignments.filter(assignment => assignment.user_id === userId);
    return own.reverse().flatMap(assignment => this.order(assignment.work_order_id) ?? []);
  }

  /** Whether to offer this person a new log on the order. */
  takesLogsFrom(user: User, workOrderId: string | null): boolean {
    return (
      mayStartLogs(user.role) && this.order(workOrderId)?.status === 'open' && this.isAssigned(user.id, workOrderId)
    );
  }

  actorOn(user: User, workOrderId: string | null): Actor {
    return { id: user.id, role: user.role, assigned: this.isAssigned(user.id, workOrderId) };
  }
}
