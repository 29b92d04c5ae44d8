import type { AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { sessionSchema } from '../../domain/accountWire';
import { pdfDocumentSchema, type PdfDocument } from '../../domain/boreLog';
import { SessionEndedError, type ApiCall, type BackendApi, type PdfUpload } from '../../domain/ports/backendApi';
import type { IdSource } from '../../domain/ports/platform';
import type { SessionKeeper } from '../../domain/ports/sessionKeeper';
import { Refusal } from '../../domain/refusal';
import {
  pullPageSchema,
  pushReplySchema,
  WAITING_HEADER,
  type PullPage,
  type PullQuery,
  type PushReply,
  type PushRequest,
} from '../../domain/syncWire';
import { gzipBody } from './gzipBody';
import { readReply, ServerLink, type ServerAddress } from './ServerLink';

function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof Refusal && statuses.includes(error.status);
}

/** The backend as one signed-in user reaches it. */
export class HttpBackendApi implements BackendApi {
  private readonly link: ServerLink;
  private refreshing: Promise<void> | null = null;
  private closed = false;

  constructor(
    server: ServerAddress,
    private readonly session: SessionKeeper,
    private readonly ids: IdSource,
  ) {
    this.link = new ServerLink(server, () => session.tokens().access_token);
  }

  async push(request: PushRequest, waitingLogs: number): Promise<PushReply> {
    const headers = { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip', [WAITING_HEADER]: waitingLogs };
    const data = gzipBody(JSON.stringify(request));
    const reply = await this.send({ method: 'POST', url: '/sync/push', headers, data }, [401, 403]);
    return readReply(
      pushReplySchema.refine(({ outcomes }) => outcomes.length === request.writes.length),
      reply,
    );
  }

  async pull(query: PullQuery, waitingLogs: number): Promise<PullPage> {
    const request = { url: '/sync/pull', params: query, headers: { [WAITING_HEADER]: waitingLogs } };
    return readReply(pullPageSchema, await this.send(request, [401, 403]));
  }

  async uploadPdf(
    { writeId, logId, version, regenerate, bytes }: PdfUpload,
    waitingLogs: number,
  ): Promise<PdfDocument> {
    const request = {
      method: 'PUT',
      url: `/bore-logs/${logId}/pdfs`,
      params: regenerate ? { version, regenerate } : { version },
      headers: { 'Content-Type': 'application/pdf', 'Idempotency-Key': writeId, [WAITING_HEADER]: waitingLogs },
      // Given a view, axios would send the whole buffer behind it.
      data: new Uint8Array(bytes).buffer,
    };
    return readReply(pdfDocumentSchema, await this.send(request, [401, 403]));
  }

  async downloadPdf(id: string): Promise<Uint8Array> {
    return new Uint8Array(
      (await this.send({ url: `/pdfs/${id}`, responseType: 'arraybuffer' }, [401, 403])) as ArrayBuffer,
    );
  }

  async call<Reply extends z.ZodType>({
    method,
    path,
    body,
    reply,
    writeId,
  }: ApiCall<Reply>): Promise<z.output<Reply>> {
    const write =
      method === 'GET' ? {} : { data: body ?? {}, headers: { 'Idempotency-Key': writeId ?? this.ids.uuid() } };
    // Here a 403 may only mean that the user is no longer an administrator.
    return readReply(reply, await this.send({ method, url: path, ...write }, [401]));
  }

  /** Stops what is under way, and sends nothing more. */
  close(): void {
    this.closed = true;
    this.link.abortAll();
  }

  private async send(request: AxiosRequestConfig, endsSession: number[]): Promise<unknown> {
    this.requireOpen();
    const usedToken = this.session.tokens().access_token;
    try {
      return await this.link.send(request).catch(async (error: unknown) => {
        if (!hasStatus(error, 401)) {
          throw error;
        }
        await this.replaceToken(usedToken);
        this.requireOpen();
        return this.link.send(request);
      });
    } catch (error) {
      // Cut off by a sign-out, which is no fault of the server's.
      this.requireOpen();
      if (hasStatus(error, ...endsSession)) {
        await this.session.ended();
        throw new SessionEndedError('Access not authorized');
      }
      throw error;
    }
  }

  private requireOpen(): void {
    if (this.closed) {
      throw new SessionEndedError('You are signed out.');
    }
  }

  /** One refresh serves every caller that was turned away with the same token. */
  private async replaceToken(expired: string): Promise<void> {
    const { access_token, refresh_token } = this.session.tokens();
    if (access_token === expired) {
      this.refreshing ??= this.link
        .send({ method: 'POST', url: '/auth/refresh', data: { refresh_token } })
        .then(reply => this.session.renewed(readReply(sessionSchema, reply)))
        .finally(() => (this.refreshing = null));
      await this.refreshing;
    }
  }
}
