import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card, CloudUploadIcon, DiffIcon, Pill, StatusPill } from '../../../components';
import { spellDay } from '../../../domain/days';
import { spellSpan } from '../../../domain/stationing';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useNavigator } from '../../../infrastructure/react/routes';
import type { ReportedLog } from '../domain/report';
import { spellFootage } from '../domain/tally';
import { spellCorrections } from '../domain/wording';

const CHANGES_SHOWN = 3;

/** `confirmed`: the values are the server's, though a change to them may be waiting on this device. */
export function ReportedLogCard({ log, confirmed }: { log: ReportedLog; confirmed: boolean }): ReactElement {
  const { roster } = useSignedIn();
  const navigator = useNavigator();
  const changes = spellCorrections(log, roster);
  const people = [roster.nameOf(log.author_id), log.approver_id && `approved by ${roster.nameOf(log.approver_id)}`];
  const usual = confirmed && log.status === 'approved';
  return (
    <Card testID="production-log" className="gap-1 px-4 py-3" onPress={() => navigator.navigate('Log', { id: log.id })}>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText variant="strong">{spellDay(log.log_date)}</AppText>
        <AppText variant="caption" tabular>
          <AppText variant="strong" tabular>
            {spellFootage(log.drilled)}
          </AppText>
          {` drilled · ${spellFootage(log.installed)} installed`}
        </AppText>
      </View>
      <AppText variant="caption">
        {[roster.orderLabel(log.work_order_id), spellSpan(log.span)].filter(Boolean).join(' · ')}
      </AppText>
      <AppText variant="caption">{people.filter(Boolean).join(', ')}</AppText>
      {(!usual || log.waiting || log.version > 1) && (
        <View className="mt-1 flex-row flex-wrap gap-1.5">
          {!usual && <StatusPill status={log.status} waiting={!confirmed} />}
          {log.version > 1 && <Pill label="corrected" tone="info" glyph={DiffIcon} />}
          {confirmed && log.waiting && <Pill label="change waiting to sync" tone="warning" glyph={CloudUploadIcon} />}
        </View>
      )}
      {changes.slice(0, CHANGES_SHOWN).map((change, index) => (
        <AppText key={index} variant="caption" ink="foreground" numberOfLines={2}>
          {change}
        </AppText>
      ))}
      {changes.length > CHANGES_SHOWN && (
        <AppText variant="caption">{`and ${changes.length - CHANGES_SHOWN} more`}</AppText>
      )}
    </Card>
  );
}
