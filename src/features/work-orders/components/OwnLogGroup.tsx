import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Unloaded } from '../../../components';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useNavigator } from '../../../infrastructure/react/routes';
import { LogCard, useLogList } from '../../bore-logs';
import type { StatusGroup } from '../domain/statusGroups';
import { GroupHeading } from './GroupHeading';

/** The newest of the user's logs in one status. Nothing when there are none. */
export const OwnLogGroup = memo(({ group: { status, title, onHome } }: { group: StatusGroup }): ReactElement | null => {
  const { me } = useSignedIn();
  const navigator = useNavigator();
  const { logs, hasMore, query } = useLogList({ authorId: me.id, statuses: [status] }, onHome);
  if (logs.length === 0) {
    return query.isError ? <Unloaded query={query} /> : null;
  }
  return (
    <View className="gap-2">
      <GroupHeading
        minor
        title={title}
        onSeeAll={hasMore ? () => navigator.navigate('OwnLogs', { status }) : undefined}
      />
      {logs.map(log => (
        <LogCard key={log.id} log={log} />
      ))}
    </View>
  );
});
