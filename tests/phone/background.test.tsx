import { waitFor } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';
import { createPlatform } from '../../src/infrastructure/platform/createPlatform';
import { startBackgroundWork } from '../../src/infrastructure/platform/phone/backgroundWork';
import { appState } from './native/appState';
import { backgroundFetch } from './native/backgroundFetch';
import { netInfo } from './native/netInfo';

const warnings = jest.spyOn(console, 'warn').mockImplementation();
const registered = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
const requests = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No network in this test'));

afterEach(() => {
  jest.useRealTimers();
  warnings.mockClear();
});

describe('signals', () => {
  test('the network reports each change once and contacts nobody', async () => {
    const { network } = createPlatform();
    const heard: boolean[][] = [];
    const stop = network.subscribe(on => heard.push([on, network.isOn()]));
    [true, false, false, true].forEach(netInfo.announce);
    stop();
    netInfo.announce(false);
    await waitFor(() => expect(network.isOn()).toBe(false));
    expect(heard).toEqual([
      [false, false],
      [true, true],
    ]);
    expect(requests).not.toHaveBeenCalled();
  });

  test('coming back to the front finds a network that returned meanwhile', async () => {
    const { network, foreground } = createPlatform();
    const heard: boolean[] = [];
    foreground.subscribe(on => heard.push(on));
    netInfo.announce(false);
    appState.set('inactive');
    appState.set('background');
    netInfo.connected = true;
    appState.set('active');
    await waitFor(() => expect(network.isOn()).toBe(true));
    expect(heard).toEqual([false, true]);
  });
});

describe('background sync', () => {
  test('asks for turns that need no further permission', () => {
    startBackgroundWork(jest.fn());
    expect(backgroundFetch.config).toEqual({
      minimumFetchInterval: 15,
      stopOnTerminate: false,
      enableHeadless: true,
      startOnBoot: false,
      forceAlarmManager: false,
      requiredNetworkType: 1,
    });
  });

  test('started in the background, Android leaves its running turn alone and asks once the app is opened', () => {
    appState.set('background');
    startBackgroundWork(jest.fn());
    expect(backgroundFetch.config !== null).toBe(Platform.OS === 'ios');
    appState.set('active');
    expect(backgroundFetch.config).not.toBeNull();
    backgroundFetch.config = null;
    appState.set('background');
    appState.set('active');
    expect(backgroundFetch.config).toBeNull();
  });

  test('a turn sees the present network, stores and finishes with every timer frozen', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick'] });
    const platform = createPlatform();
    netInfo.announce(false);
    const seen: unknown[] = [];
    startBackgroundWork(async () => {
      seen.push(platform.network.isOn(), await (await platform.openDatabase('device')).run('SELECT 1', []));
    });
    appState.set('background');
    netInfo.connected = true;
    expect(await backgroundFetch.fire('turn')).toBe('turn');
    expect(seen).toEqual([true, [[1]]]);
  });

  test('a turn finishes when sync fails', async () => {
    startBackgroundWork(() => Promise.reject(new Error('The keychain is locked')));
    expect(await backgroundFetch.fire('turn')).toBe('turn');
    expect(warnings).toHaveBeenCalledWith(expect.any(String), 'The keychain is locked');
  });

  test('a turn finishes when its time is up', async () => {
    const sync = jest.fn(() => new Promise<void>(() => undefined));
    startBackgroundWork(sync);
    backgroundFetch.fire('turn');
    await waitFor(() => expect(sync).toHaveBeenCalled());
    expect(await backgroundFetch.fire('turn', true)).toBe('turn');
    expect(sync).toHaveBeenCalledTimes(1);
  });

  test.each([
    [false, 1],
    [true, 0],
  ])('a headless task with timeout %s syncs %i times and finishes', async (timeout, syncs) => {
    const sync = jest.fn(async () => undefined);
    startBackgroundWork(sync);
    const [name, provideTask] = registered.mock.lastCall!;
    const finished = backgroundFetch.nextFinish();
    await provideTask()({ taskId: 'headless', timeout });
    expect([name, await finished]).toEqual(['BackgroundFetch', 'headless']);
    expect(sync).toHaveBeenCalledTimes(syncs);
  });

  test('with Background App Refresh off the refusal is caught', async () => {
    backgroundFetch.refreshAllowed = false;
    startBackgroundWork(jest.fn());
    await new Promise(setImmediate);
    expect(warnings).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });
});
