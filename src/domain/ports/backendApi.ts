import type { z } from 'zod';
import type { PdfDocument } from '../boreLog';
import type { PullPage, PullQuery, PushReply, PushRequest } from '../syncWire';

/** No answer came from our own server. The request may still have been applied. */
export class UnreachableError extends Error {
  override name = 'UnreachableError';
}

/** Our own server ended this session, and a refresh did not help. */
export class SessionEndedError extends Error {
  override name = 'SessionEndedError';
}

export interface ApiCall<Reply extends z.ZodType> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  body?: unknown;
  reply: Reply;
  /** Give the same key when trying the same write again. A fresh one is made otherwise. */
  writeId?: string;
}

export interface PdfUpload {
  writeId: string;
  logId: string;
  version: number;
  regenerate: boolean;
  bytes: Uint8Array;
}

/** Each method rejects with a `Refusal`, an `UnreachableError` or a `SessionEndedError`. */
export interface BackendApi {
  push(request: PushRequest, waitingLogs: number): Promise<PushReply>;
  pull(query: PullQuery, waitingLogs: number): Promise<PullPage>;
  uploadPdf(upload: PdfUpload, waitingLogs: number): Promise<PdfDocument>;
  downloadPdf(id: string): Promise<Uint8Array>;
  /** The account and administration routes. */
  call<Reply extends z.ZodType>(call: ApiCall<Reply>): Promise<z.output<Reply>>;
}
