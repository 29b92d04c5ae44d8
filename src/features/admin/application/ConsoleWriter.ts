import type { z } from 'zod';
import type { ApiCall, BackendApi } from '../../../domain/ports/backendApi';
import type { IdSource } from '../../../domain/ports/platform';
import type { SyncControl } from '../../../domain/ports/syncControl';

/** Sends one form's writes. A retry of an unchanged write keeps its id, so a lost reply doubles nothing. */
export class ConsoleWriter {
  private unanswered: { request: string; writeId: string } | null = null;

  constructor(
    private readonly backend: Pick<BackendApi, 'call'>,
    private readonly sync: Pick<SyncControl, 'sync'>,
    private readonly ids: IdSource,
  ) {}

  /** Resolves after a sync, so that the lists show the change. */
  async send<Reply extends z.ZodType>(call: ApiCall<Reply>): Promise<z.output<Reply>> {
    const request = JSON.stringify([call.method, call.path, call.body]);
    if (this.unanswered?.request !== request) {
      this.unanswered = { request, writeId: this.ids.uuid() };
    }
    const reply = await this.backend.call({ ...call, writeId: this.unanswered.writeId });
    this.unanswered = null;
    await this.sync.sync();
    return reply;
  }
}
