import { AppState, Platform } from 'react-native';
import BackgroundFetch, { type HeadlessEvent } from 'react-native-background-fetch';
import { sweepPlainCopies } from './plainCopies';
import { foreground, refreshNetwork } from './signals';

function warn(error: unknown): void {
  console.warn('Background work stopped:', error instanceof Error ? error.message : error);
}

function sweep(): Promise<void> {
  return sweepPlainCopies().catch(warn);
}

/**
 * Asks the system for a turn about every 15 minutes. `sync` must need no timer: Android freezes them in the background.
 * Call this at the top level, since a headless start on Android mounts no screen.
 */
export function startBackgroundWork(sync: () => Promise<void>): void {
  async function takeTurn(taskId: string): Promise<void> {
    await refreshNetwork().then(sync).catch(warn);
    await sweep();
    BackgroundFetch.finish(taskId);
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }: HeadlessEvent): Promise<void> => {
    if (timeout) BackgroundFetch.finish(taskId);
    else await takeTurn(taskId);
  });

  function askForTurns(): void {
    BackgroundFetch.configure(
      {
        minimumFetchInterval: 15,
        stopOnTerminate: false,
        enableHeadless: true,
        // Either of these would need a permission that the manifest removes.
        startOnBoot: false,
        forceAlarmManager: false,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      },
      takeTurn,
      BackgroundFetch.finish,
      // iOS refuses when Background App Refresh is off. The app then syncs only while it is open.
    ).catch(warn);
  }

  // On Android, asking ends the turn under way, and a headless start happens inside one. iOS must ask to hear of its turn.
  if (Platform.OS === 'ios' || foreground.isOn()) {
    askForTurns();
  } else {
    const stopWaiting = foreground.subscribe((): void => {
      stopWaiting();
      askForTurns();
    });
  }

  sweep();
  AppState.addEventListener('change', sweep);
}
