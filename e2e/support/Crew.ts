import { Person } from '../../server/cli/demo/Person';
import type { BoreLog, LogStatus } from '../../src/domain/boreLog';
import { dayOf } from '../../src/domain/days';
import type { Company, Division, WorkOrder } from '../../src/domain/directory';
import { stationSchema, type LogContent } from '../../src/domain/logContent';
import type { PullPage } from '../../src/domain/syncWire';
import { SETUP_CODE } from './ServerProcess';

export const REJECT_REASON = 'Depth at 2+00 is missing from the locator';

/** A complete log of today: 400 ft, three stations. */
export function sampleContent(order: Pick<WorkOrder, 'id'>): Partial<LogContent> {
  return {
    work_order_id: order.id,
    log_date: dayOf(Date.now()),
    drilled_ft: 400,
    installed_ft: 400,
    conduit_size_in: 1.25,
    conduit_type: 'HDPE',
    conduit_count: 2,
    stations: ['0+00', '2+00', '4+00'].map((station, row) =>
      stationSchema.parse({ station, depth_ft: [3, 6.5, 4][row] }),
    ),
  };
}

/** Fills an empty server through its API: one company, division and work order, and a user of each role on it. */
export async function seedCrew(serverUrl: string) {
  const admin = await Person.enter(serverUrl, 'setup', {
    code: SETUP_CODE,
    email: 'admin@example.com',
    full_name: 'Test Administrator',
  });
  const company = await admin.call<Company>('POST', '/companies', { name: 'Test Boring' });
  const division = await admin.call<Division>('POST', '/divisions', { company_id: company.id, name: 'North' });
  const worker = await admin.enrol('Test Worker', 'worker', division.id);
  const supervisor = await admin.enrol('Test Supervisor', 'supervisor', division.id);
  const billing = await admin.enrol('Test Billing', 'billing', division.id);

  async function addOrder(number: string, jobName: string, people = [worker, supervisor, billing]) {
    const input = { number, job_name: jobName, company_id: company.id, division_id: division.id };
    const added = await admin.call<WorkOrder>('POST', '/work-orders', input);
    await admin.assign(added, people);
    return added;
  }
  const order = await addOrder('WO-100', 'Main Street fiber');

  /** A log brought to `status` by the real steps. It has no PDF. */
  async function addLog(
    status: LogStatus,
    content: Partial<LogContent> = {},
    { author = worker, reviewer = supervisor } = {},
  ): Promise<BoreLog> {
    const draft = await author.draft({ ...sampleContent(order), ...content });
    if (status === 'draft') return draft;
    const submitted = await author.act('submit', draft, { confirm_overage: true });
    if (status === 'submitted') return submitted;
    if (status === 'rejected') return reviewer.act('reject', submitted, { reason: REJECT_REASON });
    const approved = await reviewer.act('approve', submitted);
    return status === 'approved' ? approved : admin.act('archive', approved);
  }

  /** What the server holds, as the administrator's first pull gives it (stations are packed). */
  async function onServer() {
    const pages = [await admin.call<PullPage>('GET', '/sync/pull')];
    while (pages.at(-1)!.has_more) {
      pages.push(await admin.call<PullPage>('GET', `/sync/pull?since=${encodeURIComponent(pages.at(-1)!.cursor)}`));
    }
    return {
      logs: pages.flatMap(page => page.bore_logs ?? []),
      corrections: pages.flatMap(page => page.corrections ?? []),
      pdfs: pages.flatMap(page => page.pdf_documents ?? []),
    };
  }

  return { admin, worker, supervisor, billing, company, division, order, addOrder, addLog, onServer };
}

export type Crew = Awaited<ReturnType<typeof seedCrew>>;
