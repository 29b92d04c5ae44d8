import type { ReactElement } from 'react';
import {
  BriefcaseIcon,
  Building2Icon,
  ClipboardListIcon,
  LinkCard,
  Page,
  SectionLabel,
  UsersIcon,
} from '../../../components';
import { counted } from '../../../domain/plural';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useNavigator } from '../../../infrastructure/react/routes';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { useFirstSyncDone } from '../../../infrastructure/react/useDeviceState';
import { SYNC } from '../../../infrastructure/tokens';
import { HomeActions, HomeNotices, useSyncOnFocus } from '../../sync';
import { AttentionFlags } from '../components/AttentionFlags';
import { FirstStepsCard } from '../components/FirstStepsCard';

export function AdminHomeScreen(): ReactElement {
  const { me, roster } = useSignedIn();
  const navigator = useNavigator();
  const sync = useService(SYNC);
  const ready = useFirstSyncDone();
  useSyncOnFocus();
  const open = [...roster.workOrders.values()].filter(order => order.status === 'open').length;
  const active = [...roster.users.values()].filter(user => user.active).length;
  const places = `${counted(roster.companies.size, 'company', 'companies')}, ${counted(roster.divisions.size, 'division')}`;
  const consoles = [
    { route: 'AdminOrders', title: 'Work orders', glyph: BriefcaseIcon, detail: `${open} open` },
    { route: 'AdminUsers', title: 'Users', glyph: UsersIcon, detail: `${active} active` },
    { route: 'AdminCompanies', title: 'Companies and divisions', glyph: Building2Icon, detail: places },
    { route: 'AdminLogs', title: 'All bore logs', glyph: ClipboardListIcon, detail: 'Find, correct and archive' },
  ] as const;
  return (
    <Page title="Home" subtitle={me.full_name} actions={<HomeActions />} onRefresh={() => sync.retryNow()}>
      <HomeNotices />
      {ready && <FirstStepsCard />}
      {ready && <AttentionFlags />}
      <SectionLabel>Manage</SectionLabel>
      {consoles.map(({ route, detail, ...card }) => (
        <LinkCard key={route} {...card} detail={ready ? detail : undefined} onPress={() => navigator.navigate(route)} />
      ))}
    </Page>
  );
}
