import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { databaseFile } from '../../server/cli/storage';
import type { BoreLog, Correction, PdfDocument } from '../../src/domain/boreLog';
import type { Role } from '../../src/domain/directory';
import { logContentSchema, type LogContent } from '../../src/domain/logContent';
import { unpackLog } from '../../src/domain/packedLog';
import { InMemoryBackend, SETUP_CODE } from './InMemoryBackend';
import { PASSWORD, TestDevice, type TestDeviceOptions } from './TestDevice';

export interface Person {
  id: string;
  email: string;
  role: Role;
}

/**
 * A server on a virtual clock with one company, one work order and a person in each role on it,
 * and any number of devices:
 *
 *     const world = await World.create();
 *     const phone = await world.deviceOf(world.worker);
 *     await phone.submitNew(world.content());
 */
export class World {
  time = Date.UTC(2027, 0, 6, 15);
  readonly directory = mkdtempSync(join(tmpdir(), 'bore-log-world-'));
  readonly backend = new InMemoryBackend(() => this.time);
  /** Other servers, by address. Any other address reaches this world's. */
  readonly elsewhere = new Map<string, InMemoryBackend>();
  admin!: Person;
  worker!: Person;
  supervisor!: Person;
  billing!: Person;
  division!: { id: string; company_id: string };
  order!: { id: string };
  private readonly devices: TestDevice[] = [];
  private adminSession = { token: '', at: 0 };
  private people = 0;

  /** `onDisk` lets the server be restarted, backed up and restored. */
  static async create({ onDisk = false } = {}) {
    const world = new World();
    await world.backend.start(onDisk ? world.serverFile : undefined);
    const email = 'admin@example.com';
    const setup = { code: SETUP_CODE, email, full_name: 'Sample Administrator', password: PASSWORD };
    world.admin = (await world.backend.app.inject({ method: 'POST', url: '/auth/setup', payload: setup })).json().user;
    const company = await world.asAdmin('POST', '/companies', { name: 'Sample Fiber' });
    world.division = await world.asAdmin('POST', '/divisions', { company_id: company.id, name: 'North' });
    world.worker = await world.addPerson('worker');
    world.supervisor = await world.addPerson('supervisor');
    world.billing = await world.addPerson('billing');
    world.order = await world.addOrder('WO-1', [world.worker, world.supervisor, world.billing]);
    return world;
  }

  get serverFile() {
    return databaseFile(this.directory);
  }

  async end() {
    for (const device of this.devices) {
      await device.access.close();
    }
    await this.backend.stop();
    rmSync(this.directory, { recursive: true });
  }

  async asAdmin(method: 'GET' | 'POST' | 'PUT' | 'PATCH', url: string, payload?: object) {
    const { app } = this.backend;
    if (Math.abs(this.time - this.adminSession.at) > 60_000) {
      const session = await app.inject({
        method: 'POST',
        url: '/auth/sign-in',
        payload: { email: this.admin.email, password: PASSWORD },
      });
      this.adminSession = { token: session.json().access_token, at: this.time };
    }
    const reply = await app.inject({
      method,
      url,
      payload,
      headers: { authorization: `Bearer ${this.adminSession.token}` },
    });
    if (reply.statusCode !== 200) {
      throw new Error(`${method} ${url}: ${reply.statusCode} ${reply.body}`);
    }
    return reply.headers['content-type'] === 'application/pdf' ? reply.body : reply.json();
  }

  async addPerson(role: Role, full_name = `Sample ${role} ${this.people + 1}`): Promise<Person> {
    const user = await this.asAdmin('POST', '/users', {
      email: `${role}${++this.people}@example.com`,
      full_name,
      role,
    });
    await this.backend.app.inject({
      method: 'POST',
      url: '/auth/accept-invite',
      payload: { code: user.invite_code, password: PASSWORD },
    });
    return user;
  }

  async addOrder(number: string, crew: Person[]): Promise<{ id: string }> {
    const { id: division_id, company_id } = this.division;
    const order = await this.asAdmin('POST', '/work-orders', {
      number,
      job_name: `Job ${number}`,
      company_id,
      division_id,
    });
    await this.assign(crew, order);
    return order;
  }

  /** Replaces the order's whole crew. */
  assign(crew: Person[], order = this.order) {
    const assignments = crew.map(person => ({ user_id: person.id, role_on_order: person.role }));
    return this.asAdmin('PUT', `/work-orders/${order.id}/assignments`, { assignments });
  }

  setActive(person: Person, active: boolean) {
    return this.asAdmin('PATCH', `/users/${person.id}`, { active });
  }

  /** A fresh install. */
  newDevice(options: Partial<TestDeviceOptions> = {}) {
    const device = new TestDevice(url => this.elsewhere.get(url) ?? this.backend, {
      directory: join(this.directory, `device-${this.devices.length}`),
      clock: { now: () => this.time },
      ...options,
    });
    this.devices.push(device);
    return device.start();
  }

  async deviceOf(person: Person, options?: Partial<TestDeviceOptions>) {
    return (await this.newDevice(options)).signIn(person);
  }

  /** A log that is fit to submit. */
  content(changes: Partial<LogContent> = {}): LogContent {
    return logContentSchema.parse({
      work_order_id: this.order.id,
      log_date: '2027-01-05',
      drilled_ft: 400,
      installed_ft: 400,
      conduit_size_in: 1.25,
      conduit_type: 'HDPE',
      conduit_count: 1,
      stations: ['0+00', '2+00', '4+00'].map((station, row) => ({ station, depth_ft: 4 + row / 2 })),
      ...changes,
    });
  }

  /** Everything that the server holds. */
  async onServer() {
    const held = { logs: [] as BoreLog[], corrections: [] as Correction[], pdfs: [] as PdfDocument[] };
    for (
      let page = await this.asAdmin('GET', '/sync/pull');
      ;
      page = await this.asAdmin('GET', `/sync/pull?since=${encodeURIComponent(page.cursor)}`)
    ) {
      held.logs.push(...(page.bore_logs ?? []).map(unpackLog));
      held.corrections.push(...(page.corrections ?? []));
      held.pdfs.push(...(page.pdf_documents ?? []));
      if (!page.has_more) {
        return held;
      }
    }
  }

  serverLogs = async () => (await this.onServer()).logs;
}
