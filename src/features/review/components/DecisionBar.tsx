import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Button, CheckIcon, Problem, XIcon } from '../../../components';
import { counted } from '../../../domain/plural';
import { useNavigator } from '../../../infrastructure/react/routes';
import { useLogCount, useLogList } from '../../bore-logs';
import type { Review } from '../hooks/useReview';
import { useReviewFilter } from '../hooks/useReviewFilter';

export function DecisionBar({ review: { decide, missed, ask, asking, signature } }: { review: Review }): ReactElement {
  const disabled = missed !== null;
  return (
    <>
      <Problem message={asking ? null : decide.problem} />
      <View className="flex-row gap-2">
        <Button
          kind="danger"
          label="Reject"
          glyph={XIcon}
          className="flex-1"
          disabled={disabled}
          onPress={() => ask('reject')}
        />
        <Button
          label="Approve"
          glyph={CheckIcon}
          className="flex-1"
          disabled={disabled}
          busy={decide.busy}
          onPress={() => decide.run({ action: 'approve', signature: signature ?? undefined })}
        />
      </View>
    </>
  );
}

/** Its button keeps clear of where Approve stands, so that a double tap cannot approve the next log unread. */
export function NextLogBar({ after }: { after: string }): ReactElement {
  const navigator = useNavigator();
  const filter = useReviewFilter();
  const { logs, loaded } = useLogList(filter, 2);
  const waiting = useLogCount(filter);
  const next = logs.find(log => log.id !== after);
  return (
    <View className="min-h-12 flex-row items-center gap-2">
      <View className="flex-1">
        {next && <Button label="Next log" onPress={() => navigator.replace('Log', { id: next.id })} />}
        {loaded && !next && <Button label="Done" onPress={() => navigator.popTo('Tabs', { screen: 'Review' })} />}
      </View>
      <AppText variant="caption" className="flex-1 text-center">
        {waiting === 0 ? 'That was the last one' : waiting && `${counted(waiting, 'log')} to go`}
      </AppText>
    </View>
  );
}
