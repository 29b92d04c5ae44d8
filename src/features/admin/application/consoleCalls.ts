import { deviceListSchema, emptySchema, invitedUserSchema } from '../../../domain/accountWire';
import { companySchema, divisionSchema, userSchema, workOrderSchema } from '../../../domain/directory';
import type { ApiCall } from '../../../domain/ports/backendApi';
import type { CrewMember } from '../domain/staffing';

const RECORDS = {
  companies: companySchema,
  divisions: divisionSchema,
  users: userSchema,
  'work-orders': workOrderSchema,
};
type Records = typeof RECORDS;

/** Creates a record, or changes the one given. Only changed fields are sent, so as not to undo someone else's edit. */
export function saveRecord<Kind extends keyof Records>(
  kind: Kind,
  record: { id: string } | undefined,
  values: object,
): ApiCall<Records[Kind]> {
  const reply = RECORDS[kind];
  if (!record) {
    return { method: 'POST', path: `/${kind}`, body: values, reply };
  }
  const before: Record<string, unknown> = record;
  const body = Object.fromEntries(Object.entries(values).filter(([field, value]) => value !== before[field]));
  return { method: 'PATCH', path: `/${kind}/${record.id}`, body, reply };
}

export function inviteUser(body: object): ApiCall<typeof invitedUserSchema> {
  return { method: 'POST', path: '/users', body, reply: invitedUserSchema };
}

export function inviteAgain(userId: string): ApiCall<typeof invitedUserSchema> {
  return { method: 'POST', path: `/users/${userId}/invite`, reply: invitedUserSchema };
}

export function assignCrew(orderId: string, crew: CrewMember[]): ApiCall<typeof emptySchema> {
  const assignments = crew.map(({ id, role }) => ({ user_id: id, role_on_order: role }));
  return { method: 'PUT', path: `/work-orders/${orderId}/assignments`, body: { assignments }, reply: emptySchema };
}

export const LIST_DEVICES: ApiCall<typeof deviceListSchema> = {
  method: 'GET',
  path: '/devices',
  reply: deviceListSchema,
};

export function signOutDevice(deviceId: string): ApiCall<typeof emptySchema> {
  return { method: 'POST', path: `/devices/${deviceId}/sign-out`, reply: emptySchema };
}
