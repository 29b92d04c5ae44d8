import { createHash, randomUUID } from 'node:crypto';
import { sampleContent, seedCrew } from '../../../e2e/support/Crew';
import { BUILT_SERVER } from '../../../e2e/support/ServerProcess';
import type { BoreLog } from '../../../src/domain/boreLog';
import { ApiError } from '../demo/Person';
import { newServer, samplePdf, sqliteServer } from './support';

/** `npm run kills` makes it 50. */
const KILLS = Number(process.env.KILLS ?? 3);
const WRITERS = 12;

test(
  `every acknowledged write outlives ${KILLS} kills under load`,
  async () => {
    const server = await newServer({ LOG_LEVEL: 'error' });
    const crew = await seedCrew((await server.start()).url);
    const { worker, supervisor } = crew;
    const acknowledged = new Map<string, BoreLog>();
    const pdfIds: string[] = [];
    let writes = 0;

    for (let kill = 0; kill < KILLS; kill++) {
      const killAt = writes + 50 + (createHash('sha256').update(String(kill)).digest()[0] % 150);
      let killed: Promise<unknown> | undefined;
      const note = (log: BoreLog) => {
        acknowledged.set(log.id, log);
        if (++writes >= killAt) killed ??= server.stop('SIGKILL');
        return log;
      };
      const write = async () => {
        for (;;) {
          let log = note(await worker.draft(sampleContent(crew.order)));
          log = note(await worker.act('submit', log));
          log = note(await supervisor.act('approve', log));
          log = note(await supervisor.correct(log, { drilled_ft: 420 }, 'Measured again'));
          pdfIds.push((await supervisor.uploadPdf(log, samplePdf(20_000))).id);
          note(log);
        }
      };
      const endings = await Promise.all(Array.from({ length: WRITERS }, () => write().catch(error => error)));
      expect(endings.filter(error => error instanceof ApiError)).toEqual([]);
      expect(killed).toBeDefined();
      await killed;
      await server.start();
    }

    const { logs, corrections, pdfs } = await crew.onServer();
    const kept = new Map(logs.map(log => [log.id, log]));
    expect([...acknowledged.values()].filter(log => (kept.get(log.id)?.revision ?? 0) < log.revision)).toEqual([]);
    expect(pdfIds.filter(id => !pdfs.some(pdf => pdf.id === id))).toEqual([]);
    // A write that was cut short is all there or not there at all.
    const corrected = logs.filter(log => log.drilled_ft === 420).map(log => log.id);
    expect(corrections.map(entry => entry.bore_log_id).sort()).toEqual(corrected.sort());
    process.stdout.write(`${KILLS} kills: all ${writes} acknowledged writes to ${acknowledged.size} logs were kept\n`);
  },
  60_000 + KILLS * 20_000,
);

test('on a disk that takes no more, a write gets a 500 and leaves nothing, and its retry works later', async () => {
  const server = sqliteServer();
  const crew = await seedCrew((await server.start()).url);
  const log = await crew.addLog('approved');
  await server.stop();
  // The kernel now refuses to let any file of the server's pass 2 MB (4 MB where a block is 1,024 bytes).
  server.command = ['sh', '-c', 'ulimit -f 4096; exec "$0" "$@"', process.execPath, BUILT_SERVER];
  await server.start();

  await expect(crew.supervisor.uploadPdf(log, samplePdf(6_000_000))).rejects.toMatchObject({ status: 500 });
  const saved = [log.id];
  const content = { ...sampleContent(crew.order), notes: 'x'.repeat(10_000) };
  let refused: { id: string; status: number } | undefined;
  while (!refused && saved.length < 1000) {
    const id = randomUUID();
    refused = await crew.worker.draft(content, id).then(
      () => void saved.push(id),
      ({ status }) => ({ id, status }),
    );
  }
  expect(refused?.status).toBe(500);
  expect(saved.length).toBeGreaterThan(1);
  expect((await crew.onServer()).logs.map(({ id }) => id).sort()).toEqual(saved.sort());

  await server.stop('SIGKILL');
  server.command = [process.execPath, BUILT_SERVER];
  await server.start();
  await crew.worker.draft(content, refused!.id);
  await crew.supervisor.uploadPdf(log, samplePdf(6_000_000));
  const { logs, pdfs } = await crew.onServer();
  expect([logs.length, pdfs.length]).toEqual([saved.length + 1, 1]);
});
