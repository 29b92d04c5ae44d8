import axios, { type AxiosAdapter, type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { strFromU8 } from 'fflate';
import type { z } from 'zod';
import { UnreachableError } from '../../domain/ports/backendApi';
import { Refusal } from '../../domain/refusal';
import { errorSchema, SERVER_ID_HEADER } from '../../domain/syncWire';

const TIMEOUT_MS = 20_000;
const UNREADABLE = 'The server’s answer was cut short or unreadable.';

export interface ServerAddress {
  url: () => string;
  /** Null before sign-in, when any server of ours will do. */
  serverId: string | null;
  /** Stands in for the network, in tests. */
  transport?: AxiosAdapter;
}

/** Requests to one server. Whatever is not an answer from that very server is an `UnreachableError`. */
export class ServerLink {
  private readonly http: AxiosInstance;
  private readonly underWay = new Set<AbortController>();

  constructor(
    private readonly server: ServerAddress,
    accessToken?: () => string,
  ) {
    this.http = axios.create({
      timeout: TIMEOUT_MS,
      validateStatus: null,
      // Shorter than axios's own list, which the server does not read.
      headers: { Accept: '*/*' },
      ...(server.transport && { adapter: server.transport }),
    });
    this.http.interceptors.request.use(request => {
      request.baseURL = server.url();
      if (accessToken) {
        request.headers.setAuthorization(`Bearer ${accessToken()}`);
      }
      return request;
    });
  }

  /** Resolves with the body of a 200, and rejects with a `Refusal` for any other answer of our server. */
  async send(request: AxiosRequestConfig): Promise<unknown> {
    const response = await this.exchange(request);
    const answeredBy: unknown = response.headers[SERVER_ID_HEADER];
    if (response.status === 413) {
      // A proxy may say this too, and the cure is the same.
      throw new Refusal(413, 'too_large', 'It is too large for the server to take.');
    }
    if (!answeredBy) {
      throw new UnreachableError(
        response.status >= 500
          ? `The server is not working just now (error ${response.status}).`
          : 'Something other than your server answered. This Wi-Fi may need you to sign in to it.',
      );
    }
    if (answeredBy !== (this.server.serverId ?? answeredBy)) {
      throw new UnreachableError(
        'A different server is at this address. Your work is kept for the server that it belongs to.',
      );
    }
    if (response.status !== 200) {
      const body: unknown = request.responseType === 'arraybuffer' ? parseBytes(response.data) : response.data;
      const { code, message, fields } = readReply(errorSchema, body);
      throw new Refusal(response.status, code, message, fields);
    }
    return response.data;
  }

  abortAll(): void {
    this.underWay.forEach(request => request.abort());
  }

  private async exchange(request: AxiosRequestConfig): Promise<AxiosResponse> {
    // iOS treats `timeout` as an idle timer, so a trickling reply needs a deadline as well.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);
    this.underWay.add(deadline);
    try {
      return await this.http.request({ ...request, signal: deadline.signal });
    } catch (error) {
      const timedOut = deadline.signal.aborted || (axios.isAxiosError(error) && error.code === 'ECONNABORTED');
      throw new UnreachableError(
        timedOut ? 'The server did not answer within 20 seconds.' : 'The server could not be reached.',
      );
    } finally {
      clearTimeout(timer);
      this.underWay.delete(deadline);
    }
  }
}

function parseBytes(bytes: ArrayBuffer): unknown {
  try {
    return JSON.parse(strFromU8(new Uint8Array(bytes)));
  } catch {
    throw new UnreachableError(UNREADABLE);
  }
}

export function readReply<Schema extends z.ZodType>(schema: Schema, body: unknown): z.output<Schema> {
  const reply = schema.safeParse(body);
  if (!reply.success) {
    throw new UnreachableError(UNREADABLE);
  }
  return reply.data;
}
