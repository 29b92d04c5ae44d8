import { timeoutManager } from '@tanstack/react-query';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import type { Crew } from '../../e2e/support/Crew';
import { ServerProcess } from '../../e2e/support/ServerProcess';
import { ACCESS } from '../../src/features/access';
import { runningDevice } from '../../src/pages/runningDevice';

// React Native loads a component at its first use, so with a cold cache a wait includes compiling it.
configure({ asyncUtilTimeout: 90_000 });
export const JOURNEY_LIMIT_MS = 600_000;

// The query cache forgets an unused read after five minutes. Jest would wait for that before it exits.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

export const server = new ServerProcess();
const errors = jest.spyOn(console, 'error');

beforeAll(async () => {
  // The database, the network and timers update the screens when they please, as on a phone. No act() can hold that.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  await server.start();
});
// The app opens its storage once, so a file that imports this holds one test.
afterEach(async () => {
  await runningDevice().get(ACCESS).close();
  expect(errors).not.toHaveBeenCalled();
});
afterAll(() => server.dispose());

export const field = (label: string) => screen.findByLabelText(label);
export const type = async (label: string, text: string) => fireEvent.changeText(await field(label), text);

/** Of several with that name, the last is the one on top. */
export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1)!);
}

export async function openAs({ email, password }: Crew['worker']) {
  render(<App />);
  await type('Server address', server.url);
  await type('E-mail', email);
  await type('Password', password);
  await tap('Sign in');
  await screen.findByRole('heading', { name: 'Home' });
}

export const signOut = () => runningDevice().get(ACCESS).signOut();
