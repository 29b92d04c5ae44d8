import { assign, getNextSnapshot, setup } from 'xstate';
import type { ItemProgress, ItemState } from '../../../domain/queue/syncItem';
import type { FieldErrors } from '../../../domain/refusal';
import { backoffAfter } from './backoff';

const ATTEMPTS_BEFORE_FAILED = 5;

export type ItemEvent =
  | { type: 'send' }
  /** No answer, or one that may differ next time. */
  | { type: 'fail'; error: string; now: number }
  /** The server read it and said what is wrong. */
  | { type: 'refuse'; error: string; fields: FieldErrors; now: number }
  /** Its turn passed and counts for nothing: offline, a crash, or trouble with the write before it. */
  | { type: 'release' };

type Tries = Omit<ItemProgress, 'state'>;

function afterFailure({ attempts }: Tries, { error, now }: { error: string; now: number }): Partial<Tries> {
  return { attempts: attempts + 1, last_error: error, next_try_at: now + backoffAfter(attempts + 1) };
}

/** An item leaves this machine only by being confirmed. "failed" is a label; it retries like "pending". */
const itemMachine = setup({
  types: { context: {} as Tries, input: {} as Tries, events: {} as ItemEvent },
}).createMachine({
  id: 'item',
  initial: 'pending',
  context: ({ input }) => input,
  states: {
    pending: { on: { send: 'sending' } },
    failed: { on: { send: 'sending' } },
    sending: {
      entry: assign({ frozen: true, in_doubt: true }),
      on: {
        release: 'resting',
        fail: { target: 'resting', actions: assign(({ context, event }) => afterFailure(context, event)) },
        refuse: {
          target: 'resting',
          actions: assign(({ context, event }) => ({
            ...afterFailure(context, event),
            refused_fields: event.fields,
            in_doubt: false,
          })),
        },
      },
    },
    resting: {
      always: [
        {
          guard: ({ context }) => context.attempts >= ATTEMPTS_BEFORE_FAILED || context.refused_fields !== null,
          target: 'failed',
        },
        { target: 'pending' },
      ],
    },
  },
});

export function progressAfter({ state, ...context }: ItemProgress, event: ItemEvent): ItemProgress {
  const next = getNextSnapshot(itemMachine, itemMachine.resolveState({ value: state, context }), event);
  return { ...next.context, state: next.value as ItemState };
}
