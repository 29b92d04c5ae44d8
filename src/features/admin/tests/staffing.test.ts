import type { Role, User, WorkOrder } from '../../../domain/directory';
import { Roster } from '../../../domain/Roster';
import { candidatesFor, crewAfter, lacksSupervisor } from '../domain/staffing';
import { unsentWork } from '../domain/unsentWork';

const person = (id: string, role: Role, active = true): User => ({
  id,
  full_name: id,
  role,
  active,
  division_id: null,
});
const users = [
  person('ada', 'admin'),
  person('bea', 'billing'),
  person('gone', 'supervisor', false),
  person('sam', 'supervisor'),
  person('wes', 'worker'),
  person('wyn', 'worker'),
];
const order: WorkOrder = {
  id: 'o',
  number: '1',
  job_name: 'Job',
  company_id: 'c',
  division_id: 'd',
  status: 'open',
  created_at: '',
};

function staffedBy(...ids: string[]) {
  const assignments = users.flatMap(({ id, role }) =>
    ids.includes(id) && role !== 'admin' ? [{ id, work_order_id: 'o', user_id: id, role_on_order: role }] : [],
  );
  return new Roster({ companies: [], divisions: [], users, workOrders: [order], assignments });
}
const idsOf = (rows: { id: string }[]) => rows.map(row => row.id);

test('an open order needs a supervisor who is not disabled', () => {
  expect(lacksSupervisor(staffedBy('sam'), order)).toBe(false);
  expect(lacksSupervisor(staffedBy('wes', 'bea', 'gone'), order)).toBe(true);
  expect(lacksSupervisor(staffedBy(), { ...order, status: 'closed' })).toBe(false);
});

test('the crew is listed first, and the disabled only while they are on it', () => {
  expect(idsOf(candidatesFor(staffedBy(), 'o'))).toEqual(['wes', 'wyn', 'sam', 'bea']);
  expect(idsOf(candidatesFor(staffedBy('bea', 'gone'), 'o'))).toEqual(['gone', 'bea', 'wes', 'wyn', 'sam']);
});

test('ticks leave alone whoever another administrator assigned meanwhile', () => {
  expect(idsOf(crewAfter(staffedBy('wes', 'bea'), 'o', { wes: false, sam: true }))).toEqual(['bea', 'sam']);
});

test('unsent logs are summed by person, the disabled first and then the longest silent', () => {
  const device = (user_id: string, waiting_count: number, day: number) => ({
    id: `${user_id}${day}`,
    user_id,
    name: 'Phone',
    signed_in: true,
    last_sync_at: null,
    waiting_count,
    waiting_reported_at: `2027-01-0${day}T00:00:00.000Z`,
  });
  const devices = [
    device('sam', 1, 3),
    device('wes', 2, 4),
    device('wes', 3, 2),
    device('gone', 1, 5),
    device('bea', 0, 1),
  ];
  expect(
    unsentWork(staffedBy(), devices).map(({ user, logs, reportedAt }) => [user.id, logs, reportedAt.slice(0, 10)]),
  ).toEqual([
    ['gone', 1, '2027-01-05'],
    ['wes', 5, '2027-01-02'],
    ['sam', 1, '2027-01-03'],
  ]);
});
