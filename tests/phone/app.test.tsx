import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, Modal, Platform } from 'react-native';
import Pdf from 'react-native-pdf';
import { seedCrew } from '../../e2e/support/Crew';
import { startBackgroundWork } from '../../src/infrastructure/platform/phone/backgroundWork';
import { syncInBackground } from '../../src/pages/runningDevice';
import { appState } from './native/appState';
import { backgroundFetch } from './native/backgroundFetch';
import { files } from './native/files';
import { netInfo } from './native/netInfo';
import { share } from './native/share';
import { field, JOURNEY_LIMIT_MS, openAs, server, signOut, tap, type } from './wholeApp';

const ios = Platform.OS === 'ios';
const headlessTasks = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
const hostsNamed = (name: RegExp) =>
  screen.UNSAFE_root.findAll(node => typeof node.type === 'string' && name.test(node.type));

async function chooseFirst(label: string) {
  if (!ios) return fireEvent(await field(label), 'select', { nativeEvent: { position: 1 } });
  await tap(label);
  act(() => hostsNamed(/RNCPicker/)[0]!.props.onChange({ nativeEvent: { newIndex: 1 } }));
  // The same call that Android's Back makes.
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
}

/** The network returns unannounced. */
async function backgroundTurn() {
  netInfo.connected = true;
  await (ios ? backgroundFetch.fire('turn') : headlessTasks.mock.lastCall![1]()({ taskId: 'turn', timeout: false }));
}

test(
  'a log typed offline is delivered in the background, approved, printed and shared',
  async () => {
    const crew = await seedCrew(server.url);
    startBackgroundWork(syncInBackground);
    await openAs(crew.worker);
    await screen.findAllByText(/WO-100/);
    act(() => netInfo.announce(false));
    await tap('New bore log');
    expect((await field('Drilled ft')).props.inputMode).toBe('decimal');
    const typed = { 'Station 1': '0+00', 'Depth 1': `4'6"`, 'Offset 1': '-3', 'Conduit size': '1.25' };
    for (const [label, text] of Object.entries({ ...typed, 'Drilled ft': '100', 'Installed ft': '100' })) {
      await type(label, text);
    }
    await chooseFirst('Conduit type');
    await tap('Submit');
    await screen.findAllByText('submitted (pending)');
    expect((await crew.onServer()).logs).toEqual([]);

    screen.unmount();
    appState.set('background');
    await backgroundTurn();
    const { logs } = await crew.onServer();
    expect(logs).toMatchObject([{ status: 'submitted' }]);
    expect((await crew.worker.read(logs[0]!.id)).stations).toMatchObject([{ depth_ft: 4.5, offset_ft: -3 }]);

    appState.set('active');
    await signOut();
    await openAs(crew.supervisor);
    await tap(/1 log awaits review/);
    fireEvent.press((await screen.findAllByTestId('log-card')).at(-1)!);
    await tap('Reject');
    await field('Reason');
    act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
    expect(screen.queryByLabelText('Reason')).toBeNull();
    await tap('Approve');
    await waitFor(async () => expect((await crew.onServer()).pdfs).toHaveLength(1));

    await tap(/^View /);
    await waitFor(() => screen.UNSAFE_getByType(Pdf));
    await tap('Share PDF');
    await waitFor(() => expect(share.sent).toMatchObject([{ type: 'application/pdf' }]));
    expect(Buffer.from(share.sent[0]!.bytes!).toString()).toContain('WO-100');
    screen.unmount();
    // The shared copy stays for the app that receives it.
    await waitFor(() => expect(files.scratch()).toEqual([expect.stringContaining(share.sent[0]!.name!)]));
  },
  JOURNEY_LIMIT_MS,
);
