import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Signal, Unsubscribe } from '../../../domain/ports/platform';

// Left alone, NetInfo polls a Google address on iOS. Configuring it a second time would drop its listeners.
NetInfo.configure({ reachabilityShouldRun: (): boolean => false, reachabilityUrl: '' });

/** Tells `listener` only of real changes: both sources below repeat themselves. */
function onChange(isOn: () => boolean, listener: (on: boolean) => void): () => void {
  let last = isOn();
  return (): void => {
    if (isOn() === last) return;
    last = !last;
    listener(last);
  };
}

/** "Inactive" on iOS, as under a share sheet or the control centre, is still in front. */
function isInFront(): boolean {
  return AppState.currentState !== 'background';
}

export const foreground: Signal = {
  isOn: isInFront,
  subscribe(listener: (on: boolean) => void): Unsubscribe {
    const subscription = AppState.addEventListener('change', onChange(isInFront, listener));
    return (): void => subscription.remove();
  },
};

/** iOS does not report what happened to the network while the app was suspended. */
export async function refreshNetwork(): Promise<void> {
  await NetInfo.refresh();
}

export function watchNetwork(): Signal {
  let connected = true;
  const isOn = (): boolean => connected;
  // With the polling off `isInternetReachable` is always false on iOS. Null means "not known yet", so try.
  NetInfo.addEventListener((state: NetInfoState): void => {
    connected = state.isConnected !== false;
  });
  foreground.subscribe((inFront: boolean): void => {
    if (inFront) refreshNetwork();
  });
  return {
    isOn,
    subscribe: (listener: (on: boolean) => void): Unsubscribe => NetInfo.addEventListener(onChange(isOn, listener)),
  };
}
