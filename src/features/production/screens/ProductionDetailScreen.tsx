import type { ReactElement } from 'react';
import { AppText, ClipboardListIcon, EmptyState, ListPage, Unloaded } from '../../../components';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { BreakdownHead } from '../components/BreakdownHead';
import { ExportButton } from '../components/ExportButton';
import { FreshnessNote, LinkProblem } from '../components/Notices';
import { RangePicker } from '../components/RangePicker';
import { ReportedLogCard } from '../components/ReportedLogCard';
import { spellRange } from '../domain/dayRange';
import { isWaiting } from '../domain/logGroups';
import { breakdownHeading } from '../domain/wording';
import { useBreakdown } from '../hooks/useBreakdown';
import { useView } from '../hooks/useView';

/** Every level under Production is this screen, with a narrower view. */
export function ProductionDetailScreen(): ReactElement {
  const viewer = useSignedIn();
  const control = useView();
  const { view, valid, rangeProblem } = control;
  const { query, loadMore } = useBreakdown(view, valid);
  const breakdown = valid && !query.error ? query.data : undefined;
  const { title, covers } = breakdownHeading(view, viewer);
  const none = <EmptyState glyph={ClipboardListIcon} title="No such logs in these dates." />;
  return (
    <ListPage
      title={title}
      subtitle={rangeProblem ? undefined : spellRange(view)}
      actions={<ExportButton view={view} kinds={['logs']} disabled={!valid} />}
      rows={breakdown?.logs ?? []}
      keyOf={log => log.id}
      renderRow={log => <ReportedLogCard log={log} confirmed={!isWaiting(view.show)} />}
      onEndReached={loadMore}
      empty={breakdown ? none : valid ? <Unloaded query={query} /> : undefined}
    >
      {rangeProblem ? <RangePicker control={control} /> : <AppText variant="caption">{covers}</AppText>}
      <LinkProblem control={control} />
      <FreshnessNote />
      {breakdown && <BreakdownHead breakdown={breakdown} control={control} />}
    </ListPage>
  );
}
