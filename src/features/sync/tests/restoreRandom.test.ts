import { join } from 'node:path';
import { backUp } from '../../../../server/cli/backup/backUp';
import { restore } from '../../../../server/cli/backup/restore';
import { Dice } from '../../../../server/cli/demo/Dice';
import { marksIn } from '../../../../tests/simulation/Crew';
import { faults, World } from '../../../../tests/support';
import { isEditable } from '../../../domain/boreLog';

let world: World;
beforeEach(async () => void (world = await World.create({ onDisk: true })));
afterEach(() => world.end());

test.each([1, 2, 10, 45])(
  'seed %i: an author with two devices loses no edit or submit to repeated restores',
  async seed => {
    const dice = new Dice(seed);
    const authors = [await world.deviceOf(world.worker), await world.deviceOf(world.worker)];
    const office = await world.deviceOf(world.supervisor);
    const everyone = [...authors, office];
    const settings = { dataDir: world.directory, force: true };
    let backup = join(world.directory, 'backup-0.db');
    await backUp(backup, settings);
    const [edits, submits] = [[] as string[], [] as string[]];

    for (let step = 1; step <= 120; step++) {
      world.time += 1000;
      const [mark, author] = [`#${step}`, dice.pick(authors)!];
      const open = dice.pick((await author.logs()).filter(log => isEditable(log.status)));
      const submitted = dice.pick((await office.logs()).filter(log => log.status === 'submitted'));
      await dice.weighted<() => Promise<unknown>>([
        [1, async () => edits.push(mark) && author.draft(world.content({ notes: mark }))],
        [5, async () => open && edits.push(mark) && author.edit(open.id, { notes: `${open.notes} ${mark}` })],
        [2, async () => open && submits.push(marksIn(open.notes).pop()!) && author.submit(open.id)],
        [1, async () => submitted && office.approve(submitted.id)],
        [2, async () => submitted && office.decide(submitted.id, { action: 'reject', reason: `Redo ${mark}` })],
        [1, async () => submitted && office.correct(submitted.id, { drilled_ft: 400 + step })],
        [
          12,
          async () => {
            const device = dice.pick(everyone)!;
            device.interference = dice.chance(20) ? faults.loseReply : null;
            await device.retryNow();
            device.interference = null;
          },
        ],
        [1, () => backUp((backup = join(world.directory, `backup-${step}.db`)), settings)],
        [
          1,
          async () => {
            await world.backend.stop();
            await restore(backup, settings);
            await world.backend.start(world.serverFile);
          },
        ],
      ])();
    }

    for (const device of [...everyone, ...everyone]) {
      await device.retryNow();
    }
    // A losing correction is the supervisor’s own draft.
    const logs = (await world.serverLogs()).filter(log => log.author_id === world.worker.id);
    const notices = (await Promise.all(authors.map(author => author.notices()))).flat();
    const noticed = new Set(notices.flatMap(notice => [notice.record_id, notice.copy_id]));
    const accounted = logs.filter(log => log.events.length > 0 || noticed.has(log.id));
    const missingFrom = (kept: typeof logs) => (mark: string) => !kept.some(log => marksIn(log.notes).includes(mark));
    expect({
      edits: edits.filter(missingFrom(logs)),
      submits: submits.filter(missingFrom(accounted)),
      queued: (await Promise.all(everyone.map(device => device.items()))).flat(),
    }).toEqual({ edits: [], submits: [], queued: [] });
    for (const author of authors) {
      expect(await author.logs()).toEqual(expect.arrayContaining(logs));
      expect(await author.logs()).toHaveLength(logs.length);
    }
  },
);
