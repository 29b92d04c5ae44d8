const FIRST_STEP_FT = 50;

/** How many of the latest stations `nextStation` needs. */
export const STATIONS_CONSULTED = 6;

/**
 * Where the next reading probably is, given the latest ones, all in feet; null if there is no telling.
 * It repeats the last step, unless that broke a steady run: after 4+00, 4+50, 5+00, 5+34 comes 5+50.
 */
export function nextStation(latest: readonly number[]): number | null {
  const last = latest[latest.length - 1];
  if (last === undefined) {
    return null;
  }
  const moves = latest
    .map((to, index) => ({ to, step: to - (latest[index - 1] ?? to) }))
    .filter(move => move.step !== 0);
  const lastStep = moves[moves.length - 1]?.step ?? FIRST_STEP_FT;
  const steady = moves.filter((move, index) => move.step === moves[index - 1]?.step).pop();
  const next =
    steady && Math.sign(steady.step) === Math.sign(lastStep)
      ? steady.to + steady.step * (Math.floor((last - steady.to) / steady.step) + 1)
      : last + lastStep;
  // A bore that runs downward ends at 0+00.
  return next < 0 && last === 0 ? null : Math.max(0, next);
}
