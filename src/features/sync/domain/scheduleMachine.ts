import { assign, setup } from 'xstate';

export const SYNC_INTERVAL_MS = 60_000;

type ScheduleEvent = { type: 'began' } | { type: 'ended'; wait: number };

/** Only the timer lives here. A sync itself needs none, since Android freezes timers in the background. */
export const scheduleMachine = setup({
  types: { context: {} as { wait: number }, events: {} as ScheduleEvent },
  actions: { sync: (): void => undefined },
  delays: { untilNextSync: ({ context }) => context.wait },
}).createMachine({
  id: 'schedule',
  initial: 'syncing',
  context: { wait: SYNC_INTERVAL_MS },
  on: { ended: { target: '.waiting', reenter: true, actions: assign({ wait: ({ event }) => event.wait }) } },
  states: {
    syncing: {},
    waiting: { on: { began: 'syncing' }, after: { untilNextSync: { target: 'syncing', actions: 'sync' } } },
  },
});
