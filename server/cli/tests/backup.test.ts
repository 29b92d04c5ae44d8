import { readdirSync, readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { seedCrew } from '../../../e2e/support/Crew';
import type { PullPage } from '../../../src/domain/syncWire';
import { TABLES } from '../../database/open';
import { withSqlite } from '../backup/sqliteFiles';
import { Person } from '../demo/Person';
import { databaseFile } from '../storage';
import { newServer, runCommand, samplePdf, scratchFolder, sqliteServer } from './support';

const succeeds = { code: 0, output: expect.any(String) };
const failsWith = (message: string) => ({ code: 1, output: expect.stringContaining(message) });

function contents(file: string) {
  return withSqlite(file, { readonly: true }, db =>
    TABLES.filter(table => table !== 'meta').map(table =>
      db
        .prepare(`select * from ${table}`)
        .all()
        .map(row => JSON.stringify(row))
        .sort(),
    ),
  );
}

async function backedUp(server) {
  const crew = await seedCrew((await server.start()).url);
  const log = await crew.addLog('approved', { notes: 'José said "rock"\0 at 2+00' });
  const pdf = await crew.supervisor.uploadPdf(log, samplePdf(5000));
  const file = join(scratchFolder(), 'backup.db');
  expect(await runCommand(server, 'backup', file)).toEqual(succeeds);
  return { server, crew, log, pdf, file };
}

test('a backup made during writes is one private, whole file with all that was acknowledged before it', async () => {
  const server = await (await newServer()).start();
  const crew = await seedCrew(server.url);
  const earlier = await Promise.all(Array.from({ length: 250 }, () => crew.addLog('draft')));
  const file = join(scratchFolder(), 'backup.db');
  let backingUp = true;
  const writing = (async () => {
    while (backingUp)
      await crew.supervisor.correct(await crew.addLog('approved'), { drilled_ft: 420 }, 'Measured again');
  })();
  const result = await runCommand(server, 'backup', file);
  backingUp = false;
  await writing;

  expect(result).toEqual(succeeds);
  withSqlite(file, { readonly: true }, db => {
    const column = (query: string) => db.prepare(query).pluck().all();
    expect(column('pragma integrity_check')).toEqual(['ok']);
    expect(column('select id from bore_logs')).toEqual(expect.arrayContaining(earlier.map(log => log.id)));
    expect(column('select id from bore_logs where version = 2 order by 1')).toEqual(
      column('select bore_log_id from corrections order by 1'),
    );
    expect(column('select id from bore_logs, meta where seq > counter')).toEqual([]);
  });
  expect(readdirSync(dirname(file))).toEqual(['backup.db']);
  expect(statSync(file).mode % 0o1000).toBe(0o600);
});

test('a SQLite backup restores into a new server with every row, the same identity and a new epoch', async () => {
  const { crew, log, pdf, file } = await backedUp(sqliteServer());
  const untouched = readFileSync(file);
  const moved = await newServer();
  expect(await runCommand(moved, 'restore', file)).toEqual(succeeds);
  expect(readFileSync(file).equals(untouched)).toBe(true);
  expect(await runCommand(moved, 'backup', `${file}.again`)).toEqual(succeeds);
  expect(contents(`${file}.again`)).toEqual(contents(file));

  const { session } = crew.supervisor;
  const supervisor = new Person((await moved.start()).url, session);
  const page = await supervisor.call<PullPage>('GET', '/sync/pull');
  expect(page.server_id).toBe(session.server_id);
  expect(page.epoch).not.toBe(session.epoch);
  expect(await supervisor.read(log.id)).toEqual(log);
  const download = await fetch(`${moved.url}/pdfs/${pdf.id}`, {
    headers: { authorization: `Bearer ${session.access_token}` },
  });
  expect(Buffer.from(await download.arrayBuffer())).toEqual(samplePdf(5000));
  expect((await supervisor.correct(log, { drilled_ft: 420 }, 'Measured again')).version).toBe(2);
});

test('restore replaces data only with --force, even after a crash', async () => {
  const { server, crew, log, file } = await backedUp(await newServer());
  await crew.addLog('submitted');
  await server.stop('SIGKILL');
  expect(await runCommand(server, 'restore', file)).toEqual(failsWith('Add --force'));
  await server.start();
  expect((await crew.onServer()).logs).toHaveLength(2);

  await crew.addLog('submitted');
  await server.stop('SIGKILL');
  expect(await runCommand(server, 'restore', file, '--force')).toEqual(succeeds);
  await server.start();
  expect((await crew.onServer()).logs.map(({ id }) => id)).toEqual([log.id]);
});

test('restore waits for a SQLite server to stop, and keeps the damaged file that it replaces', async () => {
  const { server, crew, file } = await backedUp(sqliteServer());
  expect(await runCommand(server, 'restore', file, '--force')).toEqual(failsWith('Stop the server'));
  await server.stop();
  writeFileSync(databaseFile(server.dataDir), 'damaged');
  expect(await runCommand(server, 'restore', file)).toEqual(failsWith('Add --force'));
  const { output } = await runCommand(server, 'restore', file, '--force');
  expect(readFileSync(/kept as (.*)/.exec(output)![1], 'utf8')).toBe('damaged');
  await server.start();
  expect((await crew.onServer()).logs).toHaveLength(1);
});

test('a newer, cut-off, empty or missing backup is refused, and the data stays', async () => {
  const { server, crew, file } = await backedUp(await newServer());
  await server.stop();
  withSqlite(file, {}, db => db.exec('insert into migrations values (99)'));
  expect(await runCommand(server, 'restore', file, '--force')).toEqual(failsWith('newer release'));
  for (const length of [statSync(file).size / 2, 0]) {
    truncateSync(file, length);
    expect(await runCommand(server, 'restore', file, '--force')).toEqual(failsWith('is not a backup'));
  }
  expect(await runCommand(server, 'restore', `${file}.typo`, '--force')).toEqual(failsWith('There is no file'));
  await server.start();
  expect((await crew.onServer()).logs).toHaveLength(1);
});

test('backup overwrites nothing unasked, and does not pass off an empty folder as data', async () => {
  const { server, file } = await backedUp(sqliteServer());
  expect(await runCommand(server, 'backup', file)).toEqual(failsWith('already exists'));
  expect(await runCommand(server, 'backup', file, '--force')).toEqual(succeeds);
  expect(await runCommand(server, 'backup', databaseFile(server.dataDir), '--force')).toEqual(failsWith('itself'));
  expect(await runCommand(sqliteServer(), 'backup', `${file}.2`)).toEqual(failsWith('There is no database'));
});
