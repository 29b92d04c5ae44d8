import type { ReactElement } from 'react';
import { ClipboardCheckIcon, EmptyState } from '../../../components';
import { counted } from '../../../domain/plural';
import { LogListPage, useLogCount, useLogList } from '../../bore-logs';
import { HomeActions, useSyncOnFocus } from '../../sync';
import { useReviewFilter } from '../hooks/useReviewFilter';

export function ReviewQueueScreen(): ReactElement {
  const filter = useReviewFilter();
  const list = useLogList(filter);
  const total = useLogCount(filter);
  useSyncOnFocus();
  return (
    <LogListPage
      title="Review"
      subtitle={total ? `${counted(total, 'log')}, oldest first` : undefined}
      actions={<HomeActions />}
      list={list}
      empty={
        <EmptyState
          glyph={ClipboardCheckIcon}
          title="Nothing to review."
          detail="Logs appear here when your crews send them in."
        />
      }
    />
  );
}
