import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { useLocalQuery } from '../../../infrastructure/react/useLocalQuery';
import { filterFrom, paramsOf, type ArchiveFilter, type FilterParams } from '../domain/archiveFilter';
import { archiveTree, type ArchiveRow, type Tally } from '../domain/archiveTree';
import { ArchiveRepository } from '../infrastructure/ArchiveRepository';

export function useTallies(filter: ArchiveFilter, workOrderId?: string): UseQueryResult<Map<string, Tally>> {
  const repository = useService(ArchiveRepository);
  return useLocalQuery({
    key: ['archive-tallies', filter, workOrderId],
    topics: ['confirmed', 'directory'],
    keepPrevious: true,
    read: () => repository.tallies(filter, workOrderId),
  });
}

export interface ArchiveModel {
  query: UseQueryResult<Map<string, Tally>>;
  rows: ArchiveRow[];
  search: string;
  setSearch: (search: string) => void;
  filter: ArchiveFilter;
  setFilter: (filter: ArchiveFilter) => void;
  folded: readonly string[];
  toggle: (id: string) => void;
}

export function useArchive(): ArchiveModel {
  const { me, roster } = useSignedIn();
  const [search, setSearch] = useState('');
  const [params, setParams] = useState<FilterParams>({});
  const [folded, setFolded] = useState<readonly string[]>([]);
  const filter = filterFrom(params, me);
  const query = useTallies(filter);
  const tallies = query.data;
  const tree = useMemo(() => (tallies ? archiveTree(me, roster, tallies, search) : []), [me, roster, tallies, search]);
  return {
    query,
    rows: tree.filter(row => !row.parents.some(parent => folded.includes(parent))),
    search,
    setSearch: text => {
      // What a search finds must not be hidden in a folded branch.
      setFolded([]);
      setSearch(text);
    },
    filter,
    setFilter: next => setParams(paramsOf(next)),
    folded,
    toggle: id => setFolded(ids => (ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id])),
  };
}
