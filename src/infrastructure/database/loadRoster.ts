import { sql } from 'drizzle-orm';
import { Roster } from '../../domain/Roster';
import type { Queries } from './DeviceDatabase';
import { assignments, companies, divisions, users, workOrders } from './schema';

export async function loadRoster(queries: Queries): Promise<Roster> {
  return new Roster({
    companies: await queries.select().from(companies),
    divisions: await queries.select().from(divisions),
    users: await queries.select().from(users),
    workOrders: await queries.select().from(workOrders),
    assignments: await queries
      .select()
      .from(assignments)
      .orderBy(sql`rowid`),
  });
}
