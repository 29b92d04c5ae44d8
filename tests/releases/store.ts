import { cpSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { backUp } from '../../server/cli/backup/backUp';
import { version } from '../../package.json';
import { faults, World } from '../support';
import { storeBrowser } from './storeBrowser';

/** Stores this release's server and device databases, with sample logs in every state, for later releases to open. */
async function storeRelease(folder: string) {
  mkdirSync(folder);
  const world = await World.create({ onDisk: true });
  const [phone, office] = [await world.deviceOf(world.worker), await world.deviceOf(world.supervisor)];
  const stations = world
    .content()
    .stations.map(row => ({ ...row, offset_ft: -0.5, direction: 'NE' as const, note: 'Núñez <b>&' }));
  const corrected = await phone.submitNew(world.content({ notes: 'corrected', stations }));
  const rejected = await phone.submitNew(world.content({ notes: 'rejected' }));
  const deleted = await phone.draft(world.content({ notes: 'deleted' }));
  await phone.sync();
  await office.sync();
  await office.decide(corrected.id, { action: 'approve', signature: 'M10 10L90 40' });
  await office.correct(corrected.id, { drilled_ft: 420.25 });
  await office.decide(rejected.id, { action: 'reject', reason: 'Too shallow' });
  await office.sync();
  await phone.sync();

  await phone.submitNew(world.content({ notes: 'reply lost' }));
  phone.interference = faults.loseReply;
  await phone.sync();
  await phone.submitNew(world.content({ notes: 'unsent' }));
  await phone.draft(world.content({ notes: 'half typed', drilled_ft: null, typed: { drilled_ft: '12abc' } }));
  await phone.delete(deleted.id);

  const held = { time: world.time, admin: world.admin, server: await world.onServer(), device: await phone.logs() };
  writeFileSync(join(folder, 'contents.json'), `${JSON.stringify(held, null, 2)}\n`);
  await backUp(join(folder, 'bore-log-field.db'), { dataDir: world.directory });
  await phone.access.close();
  for (const file of readdirSync(join(world.directory, 'device-0'))) {
    cpSync(join(world.directory, 'device-0', file), join(folder, 'device-0', file));
  }
  await world.end();
  await storeBrowser(join(folder, 'browser'));
}

storeRelease(join('tests/releases', version));
