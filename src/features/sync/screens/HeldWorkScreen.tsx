import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Banner,
  Button,
  Card,
  CloudCheckIcon,
  EmptyState,
  Fact,
  ListPage,
  Problem,
  SendIcon,
  StatusPill,
  Unloaded,
} from '../../../components';
import { spellDay } from '../../../domain/days';
import { formatAmount, formatFeet } from '../../../domain/feet';
import type { LogContent } from '../../../domain/logContent';
import { counted } from '../../../domain/plural';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useParams } from '../../../infrastructure/react/routes';
import type { HeldQueue } from '../application/HeldWork';
import { Tracker } from '../components/Tracker';
import { useHeldWork } from '../hooks/useHeldWork';

function spellStations({ stations, typed }: LogContent): string {
  const lines = stations.map(({ station, depth_ft, offset_ft, direction, note }, row) => {
    const asTyped = (field: string): string | undefined => typed[`stations.${row}.${field}`];
    const offset = asTyped('offset_ft') ?? (offset_ft === null ? null : formatFeet(offset_ft));
    const parts = [asTyped('station') ?? station ?? '—', `depth ${asTyped('depth_ft') ?? formatFeet(depth_ft)}`];
    return [...parts, offset && `offset ${offset}`, direction, note].filter(Boolean).join(' · ');
  });
  return lines.join('\n');
}

function HeldLogCard({ log, items }: HeldQueue['logs'][number]): ReactElement {
  const { roster } = useSignedIn();
  const [open, setOpen] = useState(false);
  return (
    <Card>
      <View className="gap-1">
        <AppText variant="strong">{roster.orderLabel(log.work_order_id)}</AppText>
        <AppText variant="caption">{spellDay(log.log_date)}</AppText>
        <StatusPill status={log.status} waiting />
      </View>
      <View className="flex-row flex-wrap gap-x-6 gap-y-2">
        <Fact label="Drilled" value={log.typed.drilled_ft ?? formatFeet(log.drilled_ft)} />
        <Fact label="Installed" value={log.typed.installed_ft ?? formatFeet(log.installed_ft)} />
        <Fact label="Conduit" value={`${formatAmount(log.conduit_size_in)} in ${log.conduit_type ?? ''}`} />
        <Fact label="Count" value={formatAmount(log.conduit_count)} />
      </View>
      {log.notes ? <AppText selectable>{log.notes}</AppText> : null}
      <Tracker items={items} showsNextTry={false} />
      {log.stations.length > 0 && (
        <Button
          kind="secondary"
          className="self-start"
          label={`${open ? 'Hide' : 'Show'} ${counted(log.stations.length, 'station')}`}
          onPress={() => setOpen(!open)}
        />
      )}
      {open && (
        <AppText variant="caption" ink="foreground" tabular selectable>
          {spellStations(log)}
        </AppText>
      )}
    </Card>
  );
}

export function HeldWorkScreen(): ReactElement {
  const { user } = useParams<'HeldWork'>();
  const name = useSignedIn().roster.nameOf(user);
  const { held, deliver } = useHeldWork();
  const queue = held.data?.find(({ owner }) => owner.id === user);
  const logs = queue?.logs ?? [];
  const footer = logs.length > 0 && (
    <>
      <Problem message={deliver.problem} />
      <Button
        label={`Send in ${counted(logs.length, 'log')}`}
        glyph={SendIcon}
        busy={deliver.busy}
        onPress={() => deliver.run(user)}
      />
    </>
  );
  return (
    <ListPage
      title="Held logs"
      subtitle={name}
      rows={logs}
      keyOf={({ log }) => log.id}
      renderRow={row => <HeldLogCard {...row} />}
      footer={footer}
      empty={
        held.data ? (
          <EmptyState glyph={CloudCheckIcon} title="No logs are left to send in." />
        ) : (
          <Unloaded query={held} />
        )
      }
    >
      {logs.length > 0 && (
        <Banner
          tone="info"
          message={`They go in under the name of ${name}, and each log’s history says that you sent it. Nobody can discard them.`}
        />
      )}
      {queue && queue.othersWaiting > 0 && (
        <Banner
          tone="neutral"
          message={`A decision, deletion or PDF is waiting for ${counted(queue.othersWaiting, 'log')}. Only ${name} can send that, if enabled again.`}
        />
      )}
    </ListPage>
  );
}
