import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { seedCrew } from '../../e2e/support/Crew';
import { JOURNEY_LIMIT_MS, openAs, server, signOut, tap } from './wholeApp';

const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const ANY_TAB = /^(Home|Review|Production|Archive|Sync)$/;

/** What each tab shows once its data has come. */
const Home = /WO-100/;
const Review = '1 log, oldest first';
const Production = /^400/;
const Archive = /WO-100/;
const Sync = /Last sync finished/;
const TABS = {
  worker: { Home, Sync },
  supervisor: { Home, Review, Production, Archive, Sync },
  billing: { Home, Archive, Sync },
  admin: { Home: '4 active', Production, Archive, Sync },
};

test(
  'each role has its own tabs, and each tab shows what the server holds',
  async () => {
    const crew = await seedCrew(server.url);
    await crew.addLog('approved');
    await crew.addLog('submitted', { drilled_ft: 150, installed_ft: 150 });

    for (const [role, tabs] of Object.entries(TABS)) {
      await openAs(crew[role as keyof typeof TABS]);
      const offered = screen
        .getAllByRole(TAB_ROLE, { name: ANY_TAB })
        .map(tab => tab.props['aria-label'] ?? tab.props.accessibilityLabel);
      expect([role, offered]).toEqual([role, Object.keys(tabs)]);
      for (const [name, shown] of Object.entries(tabs)) {
        await tap(name, TAB_ROLE);
        await screen.findByRole(TAB_ROLE, { name, selected: true });
        await screen.findAllByText(shown);
      }
      await signOut();
      await screen.findByLabelText('Password');
      screen.unmount();
    }
  },
  JOURNEY_LIMIT_MS,
);
