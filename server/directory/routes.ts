import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import {
  assignmentsInputSchema,
  companyInputSchema,
  divisionInputSchema,
  invitedUserSchema,
  userChangeSchema,
  userInputSchema,
  workOrderInputSchema,
} from '../../src/domain/accountWire';
import {
  assignmentSchema,
  companySchema,
  divisionSchema,
  userSchema,
  workOrderSchema,
} from '../../src/domain/directory';
import { invite } from '../accounts/invitations';
import { once, type Change } from '../database/receipts';
import type { DirectoryEntity, Tables } from '../database/tables';
import { write, type Context } from '../http/context';
import { pathId, route, writeKeyOf, type RouteSpec } from '../http/route';
import { assignmentsOn, setAssignments } from './assignments';
import { addCompany, addDivision, changeCompany, changeDivision } from './places';
import { getRow, NOUNS, toAssignment, toCompany, toDivision, toUser, toWorkOrder } from './records';
import { addUser, changeUser } from './users';
import { addWorkOrder, changeWorkOrder } from './workOrders';

type Handler = (request: FastifyRequest) => Promise<unknown>;

function spec(summary: string, body: z.ZodType | undefined, reply: z.ZodType): RouteSpec {
  return { summary, access: 'admin', body, reply };
}

export function directoryRoutes(app: FastifyInstance, context: Context): void {
  /** A replay answers with the record as it stands now. */
  function adding<Table extends DirectoryEntity>(
    table: Table,
    add: (change: Change, body: unknown) => Promise<string>,
    show: (row: Tables[Table]) => unknown,
  ): Handler {
    return request =>
      write(context, async change => {
        const id = await once(change.db, writeKeyOf(request), () => add(change, request.body));
        return show(await getRow(change.db, table, id));
      });
  }

  function changing<Table extends DirectoryEntity>(
    table: Table,
    apply: (change: Change, id: string, body: unknown) => Promise<void>,
    show: (row: Tables[Table]) => unknown,
  ): Handler {
    return async request => {
      const id = pathId(request, NOUNS[table]);
      return adding(table, (change, body) => apply(change, id, body).then(() => id), show)(request);
    };
  }

  route(
    app,
    'POST /companies',
    spec('Add a company', companyInputSchema, companySchema),
    adding('companies', addCompany, toCompany),
  );
  route(
    app,
    'PATCH /companies/:id',
    spec('Change a company', companyInputSchema.partial(), companySchema),
    changing('companies', changeCompany, toCompany),
  );
  route(
    app,
    'POST /divisions',
    spec('Add a division', divisionInputSchema, divisionSchema),
    adding('divisions', addDivision, toDivision),
  );
  route(
    app,
    'PATCH /divisions/:id',
    spec('Change a division', divisionInputSchema.partial(), divisionSchema),
    changing('divisions', changeDivision, toDivision),
  );
  route(
    app,
    'POST /work-orders',
    spec('Add a work order', workOrderInputSchema, workOrderSchema),
    adding('work_orders', addWorkOrder, toWorkOrder),
  );
  route(
    app,
    'PATCH /work-orders/:id',
    spec('Change a work order', workOrderInputSchema.partial(), workOrderSchema),
    changing('work_orders', changeWorkOrder, toWorkOrder),
  );
  route(
    app,
    'PATCH /users/:id',
    spec('Change a user', userChangeSchema, userSchema),
    changing('users', changeUser, toUser),
  );
  route(app, 'POST /users', spec('Add and invite a user', userInputSchema, invitedUserSchema), request =>
    invite(context, request, change => addUser(change, request.body)),
  );
  route(
    app,
    'POST /users/:id/invite',
    spec('Invite again, or reset a password', undefined, invitedUserSchema),
    request => invite(context, request, async () => pathId(request, 'User')),
  );
  route(
    app,
    'PUT /work-orders/:id/assignments',
    spec('Set who is on a work order', assignmentsInputSchema, z.object({ assignments: z.array(assignmentSchema) })),
    request =>
      write(context, async change => {
        const id = pathId(request, NOUNS.work_orders);
        await once(change.db, writeKeyOf(request), () => setAssignments(change, id, request.body).then(() => id));
        return { assignments: (await assignmentsOn(change.db, id)).map(toAssignment) };
      }),
  );
}
