import { Outbox } from '../../src/domain/queue/Outbox';
import { Rescue } from '../../src/features/sync/application/Rescue';
import { HttpBackendApi } from '../../src/infrastructure/api/HttpBackendApi';
import { DrizzleLogLedger } from '../../src/infrastructure/database/DrizzleLogStore';
import { simulate } from './simulate';

afterEach(() => jest.restoreAllMocks());

test.each([1, 2, 3])('seed %i: nothing is lost, doubled or leaked, through real trouble', async seed => {
  const tally = await simulate(seed, 500);
  expect(tally.logs).toBeGreaterThan(5);
  expect(tally.dropped).toBeGreaterThan(5);
});

const { push } = HttpBackendApi.prototype;
const { baseFor } = Outbox.prototype;

test.each<[string, RegExp, () => unknown]>([
  [
    'writes that name no revision',
    /^lost: edits/,
    () =>
      jest
        .spyOn(Outbox.prototype, 'baseFor')
        .mockImplementation((held, seen) => ({ ...baseFor(held, seen), revision: null })),
  ],
  [
    'a losing edit that is thrown away',
    /^lost: /,
    () => jest.spyOn(Rescue.prototype, 'keepAsCopy').mockResolvedValue(),
  ],
  [
    'removals that are ignored',
    /than its user may see/,
    () => jest.spyOn(DrizzleLogLedger.prototype, 'forgetLogs').mockResolvedValue(),
  ],
  ['a PDF that nobody makes', /PDF/, () => jest.spyOn(Outbox.prototype, 'queuePdf').mockResolvedValue()],
  [
    'a failed push that is taken for a success',
    /^lost: |^a device holding other logs/,
    () =>
      jest.spyOn(HttpBackendApi.prototype, 'push').mockImplementation(function (
        this: HttpBackendApi,
        request,
        waiting,
      ) {
        return push
          .call(this, request, waiting)
          .catch(() => ({ outcomes: request.writes.map(() => ({ status: 200 })), records: [] }));
      }),
  ],
])(
  'it catches a planted bug: %s',
  async (_, complaint, plant) => {
    plant();
    // One bug can break several promises, and the audit stops at the first.
    let found = '';
    for (let seed = 1; seed <= 30 && !complaint.test(found); seed++) {
      found = await simulate(seed, 500).then(
        () => '',
        error => error.message,
      );
    }
    expect(found).toMatch(complaint);
  },
  400_000,
);
