import type { Dice } from '../../server/cli/demo/Dice';
import type { BoreLog } from '../../src/domain/boreLog';
import type { SqlConnection } from '../../src/domain/ports/platform';
import { openEncryptedFile } from '../../src/infrastructure/platform/node/sqlConnection';
import type { Interference, Person, TestDevice, World } from '../support';

/** A device that can be killed at any statement. Its databases are in memory, and outlive each run of the app. */
export class Handset {
  device!: TestDevice;
  clockSkew = 0;
  /** A log left open on the screen while the world moves on. */
  onScreen: BoreLog | undefined;
  statementsUntilKill = Infinity;
  private readonly databases = new Map<string, SqlConnection>();
  private life = 0;

  constructor(
    readonly people: Person[],
    public user: Person = people[0],
  ) {}

  async install(world: World, dice: Dice) {
    this.device = await world.newDevice({
      clock: { now: () => world.time + this.clockSkew },
      ids: dice,
      openDatabase: async name => this.connect(name),
    });
    await this.device.signIn(this.user);
    return this;
  }

  get killed() {
    return this.statementsUntilKill < 0;
  }

  async restart() {
    this.life++;
    this.statementsUntilKill = Infinity;
    this.onScreen = undefined;
    for (const database of this.databases.values()) {
      // What SQLite does on opening a file whose writer died. It complains if there was no transaction.
      await database.run('rollback', []).catch(() => undefined);
    }
    await this.device.restart();
  }

  /** Signing in is not what is being tested, so it goes straight through. */
  async signInAs(person: Person, then: Interference | null) {
    this.device.interference = (exchange, pass) =>
      exchange.path.startsWith('/auth/sign-') || !then ? pass() : then(exchange, pass);
    if (this.device.phase === 'signed-in') {
      await this.device.access.signOut();
    }
    this.user = person;
    this.onScreen = undefined;
    await this.device.enter(person);
  }

  async dispose() {
    await Promise.all([...this.databases.values()].map(database => database.close()));
  }

  private connect(name: string): SqlConnection {
    const database = this.databases.get(name) ?? openEncryptedFile(':memory:', '');
    this.databases.set(name, database);
    const { life } = this;
    return {
      close: async () => undefined,
      run: (sql, params) =>
        life !== this.life || --this.statementsUntilKill < 0
          ? Promise.reject(new Error('Killed'))
          : database.run(sql, params),
    };
  }
}
