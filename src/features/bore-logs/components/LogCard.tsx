import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card } from '../../../components';
import { spellDay } from '../../../domain/days';
import { formatFeet } from '../../../domain/feet';
import { spellSpan } from '../../../domain/stationing';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useNavigator } from '../../../infrastructure/react/routes';
import type { ListedLog } from '../domain/listedLog';
import { LogMarks } from './LogMarks';

interface LogCardProps {
  log: ListedLog;
  /** In a list of one work order's logs, the date is the title. */
  withinOrder?: boolean;
}

/** A log in a list. A tap opens it. */
export const LogCard = memo(({ log, withinOrder }: LogCardProps): ReactElement => {
  const { me, roster } = useSignedIn();
  const navigator = useNavigator();
  const day = spellDay(log.log_date);
  const details = [!withinOrder && day, spellSpan(log.span)];
  return (
    <Card testID="log-card" className="gap-1 px-4 py-3" onPress={() => navigator.navigate('Log', { id: log.id })}>
      <AppText variant="strong" numberOfLines={2}>
        {withinOrder ? day : roster.orderLabel(log.work_order_id)}
      </AppText>
      <AppText variant="caption" tabular>
        {details.filter(Boolean).join(' · ')}
      </AppText>
      {log.author_id !== me.id && <AppText variant="caption">{roster.nameOf(log.author_id)}</AppText>}
      <View className="mt-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5">
        <LogMarks log={log} />
        {log.drilled_ft !== null && (
          <AppText variant="caption" tabular>
            <AppText variant="strong" tabular>
              {formatFeet(log.drilled_ft)}
            </AppText>{' '}
            drilled
          </AppText>
        )}
      </View>
      {log.status === 'rejected' && (
        <AppText variant="caption" ink="danger" numberOfLines={3} className="mt-1">
          {log.reject_reason}
        </AppText>
      )}
    </Card>
  );
});
