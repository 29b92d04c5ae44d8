import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Card,
  CloudUploadIcon,
  EmptyState,
  LogOutIcon,
  Pill,
  SmartphoneIcon,
  Unloaded,
} from '../../../components';
import type { UserDevice } from '../../../domain/accountWire';
import { spellMoment } from '../../../domain/days';
import type { User } from '../../../domain/directory';
import { counted } from '../../../domain/plural';
import { useIsOnline } from '../../../infrastructure/react/useDeviceState';
import { signOutDevice } from '../application/consoleCalls';
import { useDevices } from '../hooks/useDevices';
import { WriteButton } from './WriteButton';

function DeviceCard({ device, user }: { device: UserDevice; user: User }): ReactElement {
  const { name, last_sync_at, waiting_count, waiting_reported_at } = device;
  return (
    <Card testID="device">
      <View className="gap-0.5">
        <AppText variant="strong">{name}</AppText>
        <AppText variant="caption">{last_sync_at ? `Last sync ${spellMoment(last_sync_at)}` : 'Never synced'}</AppText>
      </View>
      {waiting_count > 0 && waiting_reported_at && (
        <View className="gap-1">
          <Pill tone="warning" glyph={CloudUploadIcon} label={`${counted(waiting_count, 'log')} waiting`} />
          <AppText variant="caption">As reported {spellMoment(waiting_reported_at)}</AppText>
        </View>
      )}
      {device.signed_in ? (
        <WriteButton
          label="Sign out"
          spokenLabel={`Sign out ${name}`}
          title={`Sign out ${name}?`}
          message={`It is signed out when it next reaches the server. Unsent logs stay on it until ${user.full_name} signs in there again.`}
          call={signOutDevice(device.id)}
        />
      ) : (
        <Pill label="Signed out" glyph={LogOutIcon} />
      )}
    </Card>
  );
}

export function DeviceCards({ user }: { user: User }): ReactElement {
  const query = useDevices();
  const online = useIsOnline();
  const devices = query.data?.filter(device => device.user_id === user.id);
  if (!devices) {
    return online ? (
      <Unloaded query={query} />
    ) : (
      <EmptyState glyph={SmartphoneIcon} title="Devices show when you are online" />
    );
  }
  if (devices.length === 0) {
    const detail = 'If the invitation was lost or has expired, Reset password makes a new one.';
    return <EmptyState glyph={SmartphoneIcon} title="Has not signed in yet" detail={detail} />;
  }
  return (
    <>
      {devices.map(device => (
        <DeviceCard key={device.id} device={device} user={user} />
      ))}
    </>
  );
}
