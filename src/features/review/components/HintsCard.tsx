import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Button, Icon, TriangleAlertIcon } from '../../../components';
import type { BoreLog } from '../../../domain/boreLog';
import { useNavigator } from '../../../infrastructure/react/routes';
import { useHints } from '../hooks/useLogDetail';

export function HintsCard({ log }: { log: BoreLog }): ReactElement | null {
  const navigator = useNavigator();
  const hints = useHints(log);
  return hints.length === 0 ? null : (
    <View className="gap-2 rounded-xl bg-warning-tint px-4 py-3">
      <View className="flex-row items-center gap-2">
        <Icon glyph={TriangleAlertIcon} ink="warning" size={18} />
        <AppText role="heading" aria-level={2} variant="label" ink="warning">
          Worth a look
        </AppText>
      </View>
      {hints.map(({ kind, message, otherLogId }) => (
        <View key={kind} className="flex-row items-center">
          <AppText variant="caption" ink="foreground" className="flex-1">
            {message}
          </AppText>
          {otherLogId && (
            <Button
              kind="quiet"
              label="Open"
              spokenLabel={kind === 'copy' ? 'Open the original log' : 'Open the overlapping log'}
              className="-mr-4"
              onPress={() => navigator.push('Log', { id: otherLogId })}
            />
          )}
        </View>
      ))}
    </View>
  );
}
