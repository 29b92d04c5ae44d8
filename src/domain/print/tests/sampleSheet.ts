import { applyCorrection, applyStatusChange, startDraft } from '../../logChanges';
import { logContentSchema } from '../../logContent';
import { feetToStation } from '../../stationing';

const worker = { id: 'worker', role: 'worker', assigned: true };
const supervisor = { id: 'supervisor', role: 'supervisor', assigned: true };
const SIGNATURE = 'M40 150C90 10 140 20 110 160S220 40 230 120s40 20 70-20 20 60 70 20 60 0 180-30';

export function stationsOf(count, noteAt = row => ({ 6: 'Gas crossing', 19: 'Rock' })[row] ?? null) {
  return Array.from({ length: count }, (_, row) => ({
    station: feetToStation(row * 50),
    depth_ft: Math.round((3 + 4 * Math.sin((Math.PI * row) / count) + Math.sin(row) / 2) * 10) / 10,
    offset_ft: (row % 5) - 1.5,
    direction: 'NE',
    note: noteAt(row),
  }));
}

/** Sample data, taken through the real workflow as far as `steps` say; an object among them is a correction. */
export function sampleSheet(content = {}, steps = ['submit', 'approve'], author = worker) {
  const now = '2027-01-05T21:30:00.000Z';
  const filled = logContentSchema.parse({
    work_order_id: '00000000-0000-4000-8000-000000000001',
    log_date: '2027-01-05',
    drilled_ft: 1550,
    installed_ft: 1550,
    conduit_size_in: 1.25,
    conduit_type: 'HDPE',
    conduit_count: 2,
    notes: 'Potholed the gas main at 3+00 before crossing.\nPulled back two 1¼ in ducts with tracer wire.',
    stations: stationsOf(32),
    ...content,
  });
  const identity = { id: '00000000-0000-4000-8000-00009f3c21ab', client_key: 'k', author_id: author.id, copy_of: null };
  let log = startDraft(identity, filled, now);
  const corrections = [];
  for (const step of steps) {
    const { version } = log;
    if (typeof step === 'string') {
      const request = { action: step, version, signature: SIGNATURE, reason: 'Depths are missing' };
      log = applyStatusChange(log, step === 'submit' ? author : supervisor, request, now);
    } else {
      const corrected = applyCorrection(log, supervisor, { version, reason: 'Measured again', after: step }, now);
      corrections.push({ id: `correction-${version}`, ...corrected.correction });
      log = corrected.log;
    }
  }
  return {
    log,
    corrections,
    version: log.version,
    workOrder: { number: 'WO-1042', job_name: 'Elm Street fiber' },
    company: { name: 'Sample Underground' },
    division: { name: 'North' },
    nameOf: id => ({ worker: 'José Núñez', supervisor: 'Sample Supervisor' })[id],
  };
}

/** Every text at its limit, in the widest letters. */
export function crowdedSheet() {
  const wide = 'W'.repeat(200);
  const notes = `${'M'.repeat(3000)}\n${'line\n'.repeat(300)}${'Many words follow. '.repeat(280)}END-OF-NOTES`;
  const sheet = sampleSheet({ conduit_type: wide, notes: 'First', stations: stationsOf(20, () => wide) }, [
    'submit',
    'approve',
    { notes },
  ]);
  const names = { company: { name: wide }, division: { name: wide }, workOrder: { number: wide, job_name: wide } };
  return { ...sheet, ...names, nameOf: () => wide };
}
