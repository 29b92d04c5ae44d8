import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import {
  AppText,
  CircleUserIcon,
  CloudCheckIcon,
  CloudOffIcon,
  CloudUploadIcon,
  Icon,
  IconButton,
  inkOn,
  TINTS,
  type AppTextProps,
} from '../../../components';
import { counted } from '../../../domain/plural';
import { useNavigator } from '../../../infrastructure/react/routes';
import { useIsOnline } from '../../../infrastructure/react/useDeviceState';
import { useIsShowing } from '../../../infrastructure/react/useLocalQuery';
import { usePendingCount } from '../hooks/useQueue';

export function PendingNumber({ count, ...text }: { count: number } & AppTextProps): ReactElement {
  // Covered screens stay mounted, and their number is not kept current.
  return (
    <AppText testID={useIsShowing() ? 'pending-count' : undefined} tabular {...text}>
      {count}
    </AppText>
  );
}

function PendingBadge({ count }: { count: number }): ReactElement {
  const navigator = useNavigator();
  const online = useIsOnline();
  const tone = count > 0 ? 'warning' : 'neutral';
  const onlineGlyph = count > 0 ? CloudUploadIcon : CloudCheckIcon;
  return (
    <Pressable
      role="button"
      aria-label={`${counted(count, 'log')} waiting to sync${online ? '' : ', no connection'}`}
      onPress={() => navigator.navigate('Sync')}
      className="min-h-12 justify-center active:opacity-70"
    >
      <View className={`flex-row items-center gap-1.5 rounded-full px-3 py-2 ${TINTS[tone]}`}>
        <Icon glyph={online ? onlineGlyph : CloudOffIcon} ink={inkOn(tone)} size={18} />
        <PendingNumber count={count} variant="label" ink={inkOn(tone)} />
        <AppText variant="label" ink={inkOn(tone)}>
          pending
        </AppText>
      </View>
    </Pressable>
  );
}

/** The top right of every home screen. */
export function HomeActions(): ReactElement {
  const navigator = useNavigator();
  const count = usePendingCount();
  return (
    <>
      {count !== undefined && <PendingBadge count={count} />}
      <IconButton label="Account" glyph={CircleUserIcon} onPress={() => navigator.navigate('Account')} />
    </>
  );
}
