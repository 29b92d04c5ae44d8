import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BoreLog } from '../../../domain/boreLog';
import { explain } from '../../../domain/explain';
import { sameContent } from '../../../domain/logContent';
import type { LogStore } from '../../../domain/ports/logStore';
import type { Unsubscribe } from '../../../domain/ports/platform';
import { contentOfForm } from '../domain/formContent';
import { formOf, type LogForm } from '../domain/logForm';
import { followDraft } from './followDraft';
import type { FormStore } from './FormStore';
import type { SaveDraft } from './SaveDraft';

export interface SaveState {
  /** As last saved or loaded; null until a new log's first change. */
  log: BoreLog | null;
  /** The form holds text that the device's database does not. */
  unsaved: boolean;
  /** Why the last save failed. */
  problem: string | null;
}

const RETRY_MS = 3000;
const LONGEST_PAUSE_MS = 500;

/** Keeps an open form saved as a draft: one save at a time, always of the latest text. */
export class Autosave {
  readonly state: StoreApi<SaveState>;
  private readonly turn = new Mutex();
  private savedForm: LogForm;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private ended = false;

  constructor(
    private readonly editor: FormStore,
    private readonly saveDraft: Pick<SaveDraft, 'run'>,
    private readonly logs: LogStore,
    log: BoreLog | null,
  ) {
    this.savedForm = editor.form;
    this.state = createStore<SaveState>(() => ({ log, unsaved: false, problem: null }));
  }

  get log(): BoreLog | null {
    return this.state.getState().log;
  }

  get isSettled(): boolean {
    return this.ended || this.editor.form === this.savedForm;
  }

  watch(): Unsubscribe {
    return this.editor.state.subscribe(({ form }, before) => {
      if (form !== before.form && !this.isSettled) {
        this.state.setState({ unsaved: true });
        // A save costs time by the row, so a long log gathers a moment's keystrokes into one.
        this.saveIn(Math.min(LONGEST_PAUSE_MS, form.order.length));
      }
    });
  }

  /** True once everything typed is on the device; false if a save failed. */
  async flush(): Promise<boolean> {
    let saved = true;
    while (saved && !this.isSettled) {
      saved = await this.save();
    }
    return saved;
  }

  /** Hands the saved log to a last step, such as submitting it. If that succeeds, nothing is saved again. */
  async finish(step: (log: BoreLog) => Promise<BoreLog>): Promise<BoreLog | null> {
    if (!(await this.flush())) {
      throw new Error(`This log is not saved yet. ${this.state.getState().problem}`);
    }
    return this.turn.runExclusive(async () => {
      const finished = this.log && !this.ended ? await step(this.log) : null;
      this.end();
      return finished;
    });
  }

  /** Nothing is saved after this. */
  end(): void {
    this.ended = true;
    clearTimeout(this.timer);
  }

  /** Takes up what a sync did to the log, unless the form has changes of its own. */
  catchUp(): Promise<void> {
    return this.turn.runExclusive(async () => {
      const { log } = this;
      const shown = log && (await this.logs.read(ledger => followDraft(ledger, log))).held.shown;
      if (!shown || this.ended || !this.isSettled) {
        return;
      }
      if (!sameContent(shown, log)) {
        this.savedForm = formOf(shown);
        this.editor.replace(this.savedForm);
      }
      this.state.setState({ log: shown });
    });
  }

  private saveIn(delay: number): void {
    this.timer ??= setTimeout(() => this.save(), delay);
  }

  private save(): Promise<boolean> {
    return this.turn.runExclusive(async () => {
      clearTimeout(this.timer);
      this.timer = undefined;
      if (this.isSettled) {
        return true;
      }
      const { form } = this.editor;
      try {
        const content = contentOfForm(form);
        const untouched = this.log === null && sameContent(content, contentOfForm(this.savedForm));
        const log = untouched ? null : await this.saveDraft.run(this.log, content);
        this.savedForm = form;
        this.state.setState({ log, unsaved: !this.isSettled, problem: null });
        return true;
      } catch (error) {
        this.state.setState({ problem: explain(error) });
        this.saveIn(RETRY_MS);
        return false;
      }
    });
  }
}
