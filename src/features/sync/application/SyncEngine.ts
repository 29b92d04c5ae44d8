import { Mutex } from 'async-mutex';
import { createActor, type Actor } from 'xstate';
import { explain } from '../../../domain/explain';
import type { Unsubscribe } from '../../../domain/ports/platform';
import type { SyncActivity, SyncControl } from '../../../domain/ports/syncControl';
import type { SyncPosition } from '../../../domain/queue/syncPosition';
import { Refusal } from '../../../domain/refusal';
import type { PullPage } from '../../../domain/syncWire';
import { backoffAfter, waitBeforeTry } from '../domain/backoff';
import { scheduleMachine, SYNC_INTERVAL_MS } from '../domain/scheduleMachine';
import { releaseStranded } from './advance';
import type { PullChanges } from './PullChanges';
import type { PushWrites } from './PushWrites';
import type { SyncContext } from './SyncContext';
import type { UploadPdfs } from './UploadPdfs';

interface Urgency {
  ignoreBackoff: boolean;
  evenOffline: boolean;
}

/** Decides when to sync, and runs one sync at a time: push, then pull, then PDFs. */
export class SyncEngine implements SyncControl {
  private readonly turn = new Mutex();
  /** PDFs are slow to make, so the next push does not wait for them. */
  private readonly pdfTurn = new Mutex();
  private readonly listeners = new Set<() => void>();
  private upcoming: { urgency: Urgency; done: Promise<void> } | null = null;
  private current: SyncActivity = { running: false, problem: null };
  private underWay = 0;
  private failuresInARow = 0;
  private schedule: Actor<typeof scheduleMachine> | null = null;

  constructor(
    private readonly context: SyncContext,
    private readonly push: PushWrites,
    private readonly pull: PullChanges,
    private readonly pdfs: UploadPdfs,
  ) {}

  sync(): Promise<void> {
    return this.request({ ignoreBackoff: false, evenOffline: false });
  }

  retryNow(): Promise<void> {
    return this.request({ ignoreBackoff: true, evenOffline: true });
  }

  keepSyncing(): Unsubscribe {
    const { network, foreground } = this.context.platform;
    const schedule = createActor(scheduleMachine.provide({ actions: { sync: () => this.sync() } })).start();
    this.schedule = schedule;
    const wake = (on: boolean): void => {
      if (on) {
        this.request({ ignoreBackoff: true, evenOffline: false });
      }
    };
    const stops = [network.subscribe(wake), foreground.subscribe(wake), this.guardUnsentWork()];
    wake(true);
    return () => {
      this.schedule = null;
      schedule.stop();
      stops.forEach(stop => stop());
    };
  }

  activity(): SyncActivity {
    return this.current;
  }

  subscribe(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Everyone who asks while a sync is running shares the one after it. */
  private request(urgency: Urgency): Promise<void> {
    if (this.upcoming) {
      this.upcoming.urgency.ignoreBackoff ||= urgency.ignoreBackoff;
      this.upcoming.urgency.evenOffline ||= urgency.evenOffline;
    } else {
      this.upcoming = { urgency, done: this.run(urgency) };
    }
    return this.upcoming.done;
  }

  private async run(urgency: Urgency): Promise<void> {
    let problem: string | null = null;
    let finished = false;
    const release = await this.turn.acquire();
    this.upcoming = null;
    this.schedule?.send({ type: 'began' });
    this.underWay++;
    try {
      finished = await this.exchange(urgency).finally(release);
      if (finished) {
        await this.pdfTurn.runExclusive(() => this.pdfs.run(urgency.ignoreBackoff));
      }
    } catch (error) {
      problem = explain(error);
    }
    this.failuresInARow = problem === null ? 0 : this.failuresInARow + 1;
    const wait = await this.untilNextSync().catch(() => SYNC_INTERVAL_MS);
    this.schedule?.send({ type: 'ended', wait });
    this.show({ running: --this.underWay > 0, problem });
  }

  /** False if it was not tried, for want of a network. */
  private async exchange({ ignoreBackoff, evenOffline }: Urgency): Promise<boolean> {
    const { store, platform } = this.context;
    const writes = await releaseStranded(store, item => item.op !== 'pdf');
    if (!evenOffline && !platform.network.isOn()) {
      return false;
    }
    this.show({ ...this.current, running: true });
    const position = await store.read(ledger => ledger.position());
    const pushes = writes.length > 0 && !position?.rechecking;
    const epoch = await this.pull.run(pushes ? await this.pushFirst(position, ignoreBackoff) : undefined);
    if (position && (position.rechecking || position.epoch !== epoch)) {
      // The server was restored, and the pull has queued whatever it lacks.
      await this.push.run({ ignoreBackoff: true });
    }
    return true;
  }

  /** Gives the page that came with the push, if one did. A restored server takes no push until it has been pulled from. */
  private async pushFirst(position: SyncPosition | null, ignoreBackoff: boolean): Promise<PullPage | undefined> {
    try {
      return await this.push.run({ ignoreBackoff, pull: { since: position?.cursor } });
    } catch (error) {
      if (error instanceof Refusal && error.code === 'epoch_changed') {
        return undefined;
      }
      throw error;
    }
  }

  private async untilNextSync(): Promise<number> {
    const { store, platform } = this.context;
    if (!platform.network.isOn()) {
      return SYNC_INTERVAL_MS;
    }
    const now = platform.clock.now();
    const retries = (await store.read(ledger => ledger.outline())).map(item => waitBeforeTry(item, now));
    // A little late rather than early, since a timer can fire just before the clock says that an item is due.
    return [...retries, backoffAfter(this.failuresInARow)].reduce(
      (least, wait) => (wait > 0 ? Math.min(least, wait + 20) : least),
      SYNC_INTERVAL_MS,
    );
  }

  private guardUnsentWork(): Unsubscribe {
    const { store, platform } = this.context;
    const stop = store.watchQueue(platform.guardUnsentWork);
    return () => {
      stop();
      platform.guardUnsentWork(false);
    };
  }

  private show(activity: SyncActivity): void {
    this.current = activity;
    this.listeners.forEach(listener => listener());
  }
}
