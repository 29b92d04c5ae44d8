import type { ReactElement } from 'react';
import { ClipboardListIcon, EmptyState } from '../../../components';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useParams } from '../../../infrastructure/react/routes';
import { LogListPage, useLogList } from '../../bore-logs';
import { STATUS_GROUPS } from '../domain/statusGroups';

/** The whole of one of Home's groups. */
export function OwnLogsScreen(): ReactElement {
  const { status } = useParams<'OwnLogs'>();
  const { me } = useSignedIn();
  const group = STATUS_GROUPS.find(each => each.status === status);
  const list = useLogList({ authorId: me.id, statuses: group && [group.status] });
  return (
    <LogListPage
      title="My bore logs"
      subtitle={group?.title}
      list={list}
      empty={<EmptyState glyph={ClipboardListIcon} title="No logs here." detail="Your other logs are on Home." />}
    />
  );
}
