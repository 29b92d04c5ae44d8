import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { World } from '../support';

const releases = readdirSync(__dirname).filter(name => /^\d/.test(name));
const byId = (logs: { id: string }[]) => [...logs].sort((a, b) => a.id.localeCompare(b.id));

test.each(releases)('what release %s stored opens whole, and its unsent work is delivered once', async release => {
  const stored = JSON.parse(readFileSync(join(__dirname, release, 'contents.json'), 'utf8'));
  const world = Object.assign(new World(), { time: stored.time, admin: stored.admin });
  cpSync(join(__dirname, release), world.directory, { recursive: true });
  await world.backend.start(world.serverFile);
  try {
    expect(await world.onServer()).toMatchObject(stored.server);
    expect(stored.server.pdfs).toHaveLength(2);
    for (const { id } of stored.server.pdfs) {
      expect(await world.asAdmin('GET', `/pdfs/${id}`)).toMatch(/^%PDF-/);
    }

    const phone = await world.newDevice();
    expect(byId(await phone.logs())).toMatchObject(byId(stored.device));
    expect(await phone.pendingCount()).toBe(4);
    await phone.retryNow();
    expect((await world.serverLogs()).map(log => `${log.notes}: ${log.status}`).sort()).toEqual([
      'corrected: approved',
      'half typed: draft',
      'rejected: rejected',
      'reply lost: submitted',
      'unsent: submitted',
    ]);
    expect(byId(await phone.logs())).toEqual(byId(await world.serverLogs()));
  } finally {
    await world.end();
  }
});
