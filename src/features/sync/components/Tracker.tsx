import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Banner, CircleAlertIcon, CloudUploadIcon, Pill, SmartphoneIcon } from '../../../components';
import { counted } from '../../../domain/plural';
import type { SyncItem } from '../../../domain/queue/syncItem';
import { useTracking } from '../hooks/useTracking';

const STAGES = {
  pending: { label: 'Saved on this device', tone: 'warning', glyph: SmartphoneIcon },
  sending: { label: 'Sending', tone: 'info', glyph: CloudUploadIcon },
  failed: { label: 'Failed, still retrying', tone: 'danger', glyph: CircleAlertIcon },
} as const;

function Line({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View className="flex-row gap-3">
      <AppText variant="caption" className="w-20">
        {label}
      </AppText>
      <AppText variant="caption" ink="foreground" tabular className="flex-1">
        {value}
      </AppText>
    </View>
  );
}

/** What of one log is waiting, since when, what went wrong, and when it goes next. */
export function Tracker({
  items,
  showsNextTry = true,
}: {
  items: readonly SyncItem[];
  showsNextTry?: boolean;
}): ReactElement {
  const { state, waiting, since, attempts, lastError, toFix, nextTry } = useTracking(items);
  return (
    <View className="gap-1.5">
      <View className="mb-1">
        <Pill {...STAGES[state]} />
      </View>
      <Line label="Waiting" value={waiting} />
      <Line label="Since" value={since} />
      {lastError && !toFix ? (
        <Line label="Last error" value={`${lastError} (${counted(attempts, 'try', 'tries')})`} />
      ) : null}
      {showsNextTry && <Line label="Next try" value={nextTry} />}
      {toFix && <Banner tone="danger" title="The server refused it" message={toFix.join('\n') || (lastError ?? '')} />}
    </View>
  );
}
