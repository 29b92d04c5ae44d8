import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { simulate } from './simulate';

/** A process takes this many seeds and ends, which keeps its memory small. */
const SEEDS_PER_PROCESS = 25;

const option = (initial: number) => ({ type: 'string' as const, default: String(initial) });
const { values } = parseArgs({
  options: { from: option(1), seeds: option(1000), steps: option(500), jobs: option(availableParallelism()) },
});
const [from, seeds, steps, jobs] = [values.from, values.seeds, values.steps, values.jobs].map(Number);

async function runSeeds() {
  for (let seed = from; seed < from + seeds; seed++) {
    const tally = await simulate(seed, steps).catch(error => console.error(`Seed ${seed}:`, error.message));
    await new Promise(sent => process.send!(tally ? { passed: 1, ...tally } : {}, sent));
  }
}

async function shareOutSeeds() {
  const totals: Record<string, number> = { passed: 0 };
  let next = from;
  const job = async () => {
    for (let start; (start = next) < from + seeds;) {
      next = Math.min(start + SEEDS_PER_PROCESS, from + seeds);
      const child = fork(__filename, ['--from', `${start}`, '--seeds', `${next - start}`, '--steps', `${steps}`]);
      child.on('message', tally =>
        Object.entries(tally).forEach(([name, count]) => (totals[name] = (totals[name] ?? 0) + count)),
      );
      await once(child, 'close');
    }
  };
  await Promise.all(Array.from({ length: jobs }, job));
  console.log(totals);
  console.log(`${totals.passed} passed, ${seeds - totals.passed} failed`);
  process.exitCode = totals.passed === seeds ? 0 : 1;
}

process.send ? runSeeds() : shareOutSeeds();
