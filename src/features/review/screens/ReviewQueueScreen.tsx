import type { ReactElement } from 'react';
import { ClipboardCheckIcon, EmptyState } from '../../../components';
import { counted } from '../../../domain/plural';
import { LogListPage, useLogCount, useLogList } from '../../bore-logs';
import { useReviewFilter } from '../hooks/useReviewFilter';

export function ReviewQueueScreen(): ReactElement {
  const filter = useReviewFilter();
  const list = useLogList(filter);
  const total = useLogCount(filter);
  return (
    <LogListPage
      title="Review"
      subtitle={total ? `${counted(total, 'log')}, oldest first` : undefined}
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
