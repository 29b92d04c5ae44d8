import { startDraft } from '../../../domain/logChanges';
import { logContentSchema } from '../../../domain/logContent';
import { hintsFor } from '../domain/hints';

function logOf(stations: string[], change = {}) {
  const content = logContentSchema.parse({
    drilled_ft: 400,
    installed_ft: 400,
    stations: stations.map(station => ({ station })),
  });
  return { ...startDraft({ id: 'log', client_key: 'log', author_id: 'a', copy_of: null }, content, ''), ...change };
}
const neighbour = (id: string, from: number, to: number) => ({ id, from, to, log_date: '2026-03-02' });
const kinds = (...args: Parameters<typeof hintsFor>) => hintsFor(...args).map(hint => hint.kind);

describe('review hints', () => {
  it('has none for a log whose footage matches its stations, whichever way it runs', () => {
    expect(hintsFor(logOf(['0+00', '4+00']), [], false)).toEqual([]);
    expect(hintsFor(logOf(['4+00', '0+00']), [], false)).toEqual([]);
  });

  it.each([
    ['4+00', 420, []],
    ['4+00', 420.01, ['footage']],
    ['4+00', 380, []],
    ['4+00', 379, ['footage']],
    ['0+50', 60, []],
    ['0+50', 61, ['footage']],
  ])('allows 5%% or 10 ft of slack: stations to %s, %d ft drilled', (last, drilled_ft, expected) => {
    expect(kinds(logOf(['0+00', last], { drilled_ft, installed_ft: 0 }), [], false)).toEqual(expected);
  });

  it('gives both figures when they disagree, and says nothing of a single station', () => {
    expect(hintsFor(logOf(['0+00', '12+50']), [], false)[0]?.message).toBe(
      'Drilled footage is 400 ft, but the stations cover 1,250 ft.',
    );
    expect(kinds(logOf(['0+00']), [], false)).toEqual([]);
  });

  it('sees no overlap in bores that meet end to end', () => {
    expect(kinds(logOf(['4+00', '8+00']), [neighbour('a', 0, 400), neighbour('b', 1200, 800)], false)).toEqual([]);
  });

  it('names the overlapping log that is most like this one, and counts the rest', () => {
    const others = [neighbour('long', 0, 1500), neighbour('twin', 400, 10), neighbour('edge', 390, 700)];
    expect(hintsFor(logOf(['0+00', '4+00']), others, false)).toEqual([
      {
        kind: 'overlap',
        otherLogId: 'twin',
        message: 'Overlaps 390 ft of the log of Mar 2, 2026 (4+00 to 0+10), and also 2 more on this work order.',
      },
    ]);
  });

  it('points out a confirmed overage, but not exactly 10%', () => {
    expect(kinds(logOf(['0+00', '4+00'], { installed_ft: 440 }), [], false)).toEqual([]);
    expect(kinds(logOf(['0+00', '4+00'], { installed_ft: 440.01 }), [], false)).toEqual(['overage']);
  });

  it('points out a late log and a copy, and links to the original only when it can be opened', () => {
    const log = logOf(['0+00', '4+00'], { late: true, copy_of: 'original' });
    expect(hintsFor(log, [], true)).toMatchObject([{ kind: 'late' }, { kind: 'copy', otherLogId: 'original' }]);
    expect(hintsFor(log, [], false)[1]?.otherLogId).toBeUndefined();
  });
});
