import { randomUUID } from 'node:crypto';
import { sampleContent, seedCrew } from '../../../e2e/support/Crew';
import type { BoreLog } from '../../../src/domain/boreLog';
import { Mirror } from '../../tests/support/mirror';
import { Person } from '../demo/Person';
import { newServer, sqliteServer } from './support';

const [WRITERS, LOGS_EACH] = [6, 15];

test('two server processes on one database miss no write in a pull, and double none', async () => {
  const one = await (await newServer()).start();
  const two = await sqliteServer({ ...one.settings, DATA_DIR: one.dataDir }).start();
  const crew = await seedCrew(one.url);
  const atBoth = (person: Person) => [one, two].map(server => new Person(server.url, person.session));
  const [workers, supervisors] = [atBoth(crew.worker), atBoth(crew.supervisor)];

  // Each log goes to both servers at once, under two ids and one client key. Its submit is its last write.
  const submitted: string[] = [];
  const write = async () => {
    for (let turn = 0; turn < LOGS_EACH; turn++) {
      const body = { ...sampleContent(crew.order), client_key: randomUUID(), version: 1 };
      const [log, twin] = await Promise.all(
        workers.map(worker => worker.call<BoreLog>('PUT', `/bore-logs/${randomUUID()}`, body)),
      );
      expect(twin.id).toBe(log.id);
      const replies = await Promise.all(workers.map(worker => worker.act('submit', log)));
      expect(replies.map(reply => reply.revision)).toEqual([2, 2]);
      submitted.push(log.id);
    }
  };
  let pages = 0;
  const mirror = new Mirror({ ok: (method, path) => supervisors[pages++ % 2].call(method, path) });
  let isWriting = true;
  const read = async () => {
    while (isWriting) await mirror.page(3);
  };
  await Promise.all([Promise.all(Array.from({ length: WRITERS }, write)).finally(() => (isWriting = false)), read()]);
  expect(mirror.sent.length).toBeGreaterThan(0);
  await mirror.catchUp(3);

  expect(submitted).toHaveLength(WRITERS * LOGS_EACH);
  expect(mirror.sent.sort()).toEqual(submitted.sort());
  expect((await crew.onServer()).logs).toHaveLength(submitted.length);
});
