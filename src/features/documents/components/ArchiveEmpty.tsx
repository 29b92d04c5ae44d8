import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ArchiveIcon, EmptyState, FirstSyncUnfinished, SearchIcon, Unloaded } from '../../../components';
import { useFirstSyncDone } from '../../../infrastructure/react/useDeviceState';
import { periodProblem, spellPeriod, type ArchiveFilter } from '../domain/archiveFilter';

interface ArchiveEmptyProps {
  query: UseQueryResult;
  filter: ArchiveFilter;
  search?: string;
}

const HOW_LOGS_COME = {
  approved: 'A log appears here once a supervisor has approved it on one of your work orders.',
  archived: 'A log appears here once an administrator has archived it.',
};

export function ArchiveEmpty({ query, filter, search = '' }: ArchiveEmptyProps): ReactElement {
  const synced = useFirstSyncDone();
  if (query.data === undefined) {
    return <Unloaded query={query} />;
  }
  if (!synced) {
    return <FirstSyncUnfinished />;
  }
  if (search.trim() === '' && spellPeriod(filter) === null) {
    return (
      <EmptyState glyph={ArchiveIcon} title={`No ${filter.status} logs yet.`} detail={HOW_LOGS_COME[filter.status]} />
    );
  }
  const advice = search.trim() === '' ? 'Try a longer period.' : 'Try fewer words, or a longer period.';
  return (
    <EmptyState glyph={SearchIcon} title={`No ${filter.status} logs match.`} detail={periodProblem(filter) ?? advice} />
  );
}
