import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Banner,
  Button,
  Card,
  CloudCheckIcon,
  CloudOffIcon,
  EmptyState,
  Icon,
  ListPage,
  LockIcon,
  RefreshCwIcon,
  Unloaded,
} from '../../../components';
import { spellMoment } from '../../../domain/days';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useNavigator } from '../../../infrastructure/react/routes';
import { useIsOnline, useSetting, useSyncActivity } from '../../../infrastructure/react/useDeviceState';
import type { QueuedLog } from '../application/QueueView';
import { PendingNumber } from '../components/HomeActions';
import { FirstSyncBanner, HeldWorkBanners, NoticeBanners } from '../components/HomeNotices';
import { spellHeading } from '../components/spellHeading';
import { Tracker } from '../components/Tracker';
import { useQueuedLogs, useRetryNow } from '../hooks/useQueue';

function QueuedLogCard({ log: { id, heading, items } }: { log: QueuedLog }): ReactElement {
  const { roster } = useSignedIn();
  const navigator = useNavigator();
  const refused = items.some(item => item.refused_fields);
  const opens = heading !== undefined && !items.some(item => item.op === 'delete');
  return (
    <Card testID={`queued-log-${id}`}>
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <AppText variant="strong">
            {heading ? roster.orderLabel(heading.work_order_id) : 'A log that has left this device'}
          </AppText>
          {heading && <AppText variant="caption">{spellHeading(heading)}</AppText>}
        </View>
        <View role="img" accessible aria-label="Locked until it syncs">
          <Icon glyph={LockIcon} />
        </View>
      </View>
      <Tracker items={items} />
      {opens && (
        <Button
          kind={refused ? 'primary' : 'secondary'}
          label={refused ? 'Fix this log' : 'Open the log'}
          className="self-start"
          onPress={() => navigator.navigate('Log', { id })}
        />
      )}
    </Card>
  );
}

function SyncSummary({ count }: { count: number }): ReactElement {
  const lastSyncedAt = useSetting('last_synced_at');
  const { running, problem } = useSyncActivity();
  const online = useIsOnline();
  const retry = useRetryNow();
  const lastSync = lastSyncedAt ? `Last sync finished ${spellMoment(lastSyncedAt)}` : 'No sync has finished yet';
  return (
    <Card>
      <View>
        <View className="flex-row items-baseline gap-2">
          <PendingNumber count={count} variant="title" />
          <AppText variant="strong" className="flex-1">
            {count === 1 ? 'log' : 'logs'} waiting to sync
          </AppText>
        </View>
        <AppText variant="caption">{running ? `Syncing now. ${lastSync}` : lastSync}</AppText>
      </View>
      {!online && (
        <Banner
          tone="neutral"
          glyph={CloudOffIcon}
          message="No connection. Your work is safe here, and goes by itself when the signal is back."
        />
      )}
      {online && problem ? <Banner tone="warning" title="The last sync did not finish" message={problem} /> : null}
      <Button label="Retry now" glyph={RefreshCwIcon} busy={retry.busy} onPress={retry.run} />
    </Card>
  );
}

export function SyncStatusScreen(): ReactElement {
  const queue = useQueuedLogs();
  const retry = useRetryNow();
  return (
    <ListPage
      title="Sync status"
      subtitle="What this device has yet to send"
      rows={queue.data ?? []}
      keyOf={log => log.id}
      renderRow={log => <QueuedLogCard log={log} />}
      onRefresh={retry.run}
      empty={
        queue.data ? (
          <EmptyState glyph={CloudCheckIcon} title="The server has all your work." />
        ) : (
          <Unloaded query={queue} />
        )
      }
    >
      {queue.data && <SyncSummary count={queue.data.length} />}
      <FirstSyncBanner />
      <NoticeBanners />
      <HeldWorkBanners />
    </ListPage>
  );
}
