import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card, Fact } from '../../../components';
import type { BoreLog } from '../../../domain/boreLog';
import { spellDay } from '../../../domain/days';
import { formatAmount, formatFeet } from '../../../domain/feet';
import { spellSpan, stationSpan } from '../../../domain/stationing';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { LogMarks } from '../../bore-logs';

export function LogSummary({ log, waiting }: { log: BoreLog; waiting: boolean }): ReactElement {
  const { roster } = useSignedIn();
  const size = log.conduit_size_in === null ? null : `${formatAmount(log.conduit_size_in)} in`;
  return (
    <Card testID="log-summary">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <LogMarks log={{ ...log, waiting }} />
        <AppText variant="caption">{`Version ${log.version}`}</AppText>
      </View>
      <View className="flex-row gap-4">
        <Fact large className="flex-1" label="Drilled" value={formatFeet(log.drilled_ft)} />
        <Fact large className="flex-1" label="Installed" value={formatFeet(log.installed_ft)} />
      </View>
      <View className="flex-row gap-4 border-t border-border pt-3">
        <Fact className="flex-1" label="Date" value={spellDay(log.log_date)} />
        <Fact className="flex-1" label="Stations" value={spellSpan(stationSpan(log.stations))} />
      </View>
      <View className="flex-row gap-4">
        <Fact className="flex-1" label="Conduit" value={[size, log.conduit_type].filter(Boolean).join(' ') || '—'} />
        <Fact className="flex-1" label="Conduit count" value={formatAmount(log.conduit_count)} />
      </View>
      <Fact label="Logged by" value={roster.nameOf(log.author_id)} />
      {log.notes ? (
        <View>
          <AppText variant="caption">Crew notes</AppText>
          <AppText selectable>{log.notes}</AppText>
        </View>
      ) : null}
    </Card>
  );
}
