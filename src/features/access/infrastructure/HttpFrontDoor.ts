import type { AxiosAdapter } from 'axios';
import { healthSchema, sessionSchema, type Session } from '../../../domain/accountWire';
import { readReply, ServerLink } from '../../../infrastructure/api/ServerLink';
import type { EntryPath, FrontDoor } from '../application/ports';

export class HttpFrontDoor implements FrontDoor {
  constructor(private readonly transport: AxiosAdapter | undefined) {}

  async enter(url: string, path: EntryPath, body: object, writeId: string): Promise<Session> {
    const headers = { 'Idempotency-Key': writeId };
    return readReply(sessionSchema, await this.linkTo(url).send({ method: 'POST', url: path, data: body, headers }));
  }

  async leave(url: string, accessToken: string): Promise<void> {
    await this.linkTo(url, () => accessToken).send({ method: 'POST', url: '/auth/sign-out', data: {} });
  }

  async serverIdAt(url: string): Promise<string> {
    return readReply(healthSchema, await this.linkTo(url).send({ url: '/health' })).server_id;
  }

  private linkTo(url: string, accessToken?: () => string): ServerLink {
    return new ServerLink({ url: () => url, serverId: null, transport: this.transport }, accessToken);
  }
}
