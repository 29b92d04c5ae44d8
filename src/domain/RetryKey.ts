import type { IdSource } from './ports/platform';

/** The write id of a form that talks to the server. It holds until the write succeeds or is changed. */
export class RetryKey {
  private unanswered: { request: string; writeId: string } | null = null;

  constructor(private readonly ids: IdSource) {}

  /** The same request again after a failure is a replay, so a lost reply doubles nothing. */
  async attempt<Reply>(write: object, send: (writeId: string) => Promise<Reply>): Promise<Reply> {
    const request = JSON.stringify(write);
    if (this.unanswered?.request !== request) {
      this.unanswered = { request, writeId: this.ids.uuid() };
    }
    const reply = await send(this.unanswered.writeId);
    this.unanswered = null;
    return reply;
  }
}
