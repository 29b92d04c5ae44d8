import type { KyselyPlugin } from 'kysely';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Dice } from '../../server/cli/demo/Dice';
import type { Answer, InMemoryBackend, Interference } from '../support';

interface Message {
  pass: () => Promise<Answer>;
  /** Set once the server has answered, and the reply is what is in the air. */
  answer?: Answer;
  /** Missing for a stray copy, which nobody is waiting on. */
  caller?: { resolve(answer: Answer): void; reject(error: Error): void };
}

/** Holds every request and reply until it is told to move one, so they are delayed and reordered at will. */
export class BadNetwork {
  readonly tally = { dropped: 0, doubled: 0, serverCrashes: 0 };
  private readonly inTheAir: Message[] = [];
  private queriesUntilCrash = Infinity;

  constructor(
    backend: InMemoryBackend,
    private readonly dice: Dice,
  ) {
    const crash: KyselyPlugin = {
      transformQuery: ({ node }) => {
        if (--this.queriesUntilCrash < 0) {
          throw new Error('The server was killed');
        }
        return node;
      },
      transformResult: async ({ result }) => result,
    };
    const write = backend.store.write.bind(backend.store);
    backend.store.write = work =>
      write((db, changes) => work(this.queriesUntilCrash === Infinity ? db : db.withPlugin(crash), changes));
  }

  hold: Interference = (_, pass) =>
    new Promise((resolve, reject) => this.inTheAir.push({ pass, caller: { resolve, reject } }));

  get quiet() {
    return this.inTheAir.length === 0;
  }

  async moveOne(faulty: boolean) {
    const [message] = this.inTheAir.splice(this.dice.below(this.inTheAir.length || 1), 1);
    if (!message) {
      return;
    }
    const { pass, answer, caller } = message;
    const fail = () => caller?.reject(new Error('Lost'));
    if (faulty && !answer && this.dice.chance(8)) {
      this.tally.doubled++;
      this.inTheAir.push({ pass });
    }
    if (faulty && this.dice.chance(12)) {
      this.tally.dropped++;
      fail();
    } else if (answer) {
      caller?.resolve(answer);
    } else {
      this.queriesUntilCrash = faulty && this.dice.chance(8) ? this.dice.below(25) : Infinity;
      const reply = await pass();
      if (this.queriesUntilCrash < 0) {
        this.tally.serverCrashes++;
        fail();
      } else if (caller) {
        this.inTheAir.push({ ...message, answer: reply });
      }
      this.queriesUntilCrash = Infinity;
    }
    await nextTurn();
  }

  async drain() {
    while (!this.quiet) {
      await this.moveOne(false);
    }
  }
}
