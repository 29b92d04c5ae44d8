import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { BoreLog } from '../../../domain/boreLog';
import type { WorkOrder } from '../../../domain/directory';
import type { Sharing } from '../../../domain/ports/platform';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useNavigator, useParams } from '../../../infrastructure/react/routes';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { useAction, type Action } from '../../../infrastructure/react/useAction';
import { useLocalQuery } from '../../../infrastructure/react/useLocalQuery';
import { PLATFORM } from '../../../infrastructure/tokens';
import { ZipOrderPdfs, type OrderZip, type ZipProgress } from '../application/ZipOrderPdfs';
import { filterFrom, isInArchiveOf, paramsOf, type ArchiveFilter } from '../domain/archiveFilter';
import { NO_LOGS, type Tally } from '../domain/archiveTree';
import { ArchiveRepository } from '../infrastructure/ArchiveRepository';
import { useTallies } from './useArchive';

const PAGE_SIZE = 20;

export interface ZipModel extends Action<[]> {
  verb: Sharing['fileVerb'];
  progress: ZipProgress | null;
  /** What the last zip held, while the filter is still the one that it was made for. */
  made: Omit<OrderZip, 'file'> | null;
}

export interface ArchiveOrderModel {
  /** Undefined when it is not in this person's archive. */
  order: WorkOrder | undefined;
  filter: ArchiveFilter;
  setFilter: (filter: ArchiveFilter) => void;
  tally: Tally | undefined;
  query: UseQueryResult<BoreLog[]>;
  loadMore: () => void;
  zip: ZipModel;
}

function useZip(workOrderId: string, filter: ArchiveFilter): ZipModel {
  const zipOrderPdfs = useService(ZipOrderPdfs);
  const { sharing } = useService(PLATFORM);
  const subject = JSON.stringify([workOrderId, filter]);
  const [progress, setProgress] = useState<ZipProgress | null>(null);
  const [made, setMade] = useState<{ subject: string; pdfs: number; missing: number } | null>(null);
  const action = useAction(async () => {
    setMade(null);
    const { file, ...counts } = await zipOrderPdfs
      .run(workOrderId, filter, setProgress)
      .finally(() => setProgress(null));
    await sharing.sendFile(file);
    setMade({ subject, ...counts });
  });
  return { ...action, verb: sharing.fileVerb, progress, made: made?.subject === subject ? made : null };
}

export function useArchiveOrder(): ArchiveOrderModel {
  const { me, roster } = useSignedIn();
  const navigator = useNavigator();
  const { id, ...params } = useParams<'ArchiveOrder'>();
  const repository = useService(ArchiveRepository);
  const filter = filterFrom(params, me);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const tallies = useTallies(filter, id).data;
  const query = useLocalQuery({
    key: ['archive-logs', id, filter, limit],
    topics: ['confirmed'],
    keepPrevious: true,
    read: () => repository.logsOn(id, filter, limit),
  });
  const order = roster.order(id);
  return {
    order: order && isInArchiveOf(me, roster, order) ? order : undefined,
    filter,
    setFilter: next => {
      setLimit(PAGE_SIZE);
      navigator.setParams(paramsOf(next));
    },
    tally: tallies && (tallies.get(id) ?? NO_LOGS),
    query,
    loadMore: () => query.data?.length === limit && setLimit(limit + PAGE_SIZE),
    zip: useZip(id, filter),
  };
}
