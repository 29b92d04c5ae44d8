import { sql } from 'drizzle-orm';
import { Roster } from '../../domain/Roster';
import type { Queries } from './DeviceDatabase';
import * as schema from './schema';

export async function loadRoster(queries: Queries): Promise<Roster> {
  const [companies, divisions, users, workOrders, assignments] = await Promise.all([
    queries.select().from(schema.companies),
    queries.select().from(schema.divisions),
    queries.select().from(schema.users),
    queries.select().from(schema.workOrders),
    queries
      .select()
      .from(schema.assignments)
      .orderBy(sql`rowid`),
  ]);
  return new Roster({ companies, divisions, users, workOrders, assignments });
}
