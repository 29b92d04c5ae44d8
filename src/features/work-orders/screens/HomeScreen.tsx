import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BriefcaseIcon, ClipboardListIcon, EmptyState, Page } from '../../../components';
import { isEditable } from '../../../domain/boreLog';
import { mayStartLogs } from '../../../domain/permissions';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useNavigator } from '../../../infrastructure/react/routes';
import { OwnWeekCard } from '../../production';
import { HomeActions, HomeNotices, useSyncOnFocus } from '../../sync';
import { GroupHeading } from '../components/GroupHeading';
import { ArchiveShortcut, NextBoreShortcut, ReviewShortcut } from '../components/HomeShortcuts';
import { NewLogButton } from '../components/NewLogButton';
import { OrderCard } from '../components/OrderCard';
import { OwnLogGroup } from '../components/OwnLogGroup';
import { STATUS_GROUPS, type StatusGroup } from '../domain/statusGroups';
import { useHome } from '../hooks/useHome';

const renderGroup = (group: StatusGroup): ReactElement => <OwnLogGroup key={group.status} group={group} />;

export function HomeScreen(): ReactElement {
  const { me } = useSignedIn();
  const navigator = useNavigator();
  const { orders, lastBore, anyLog, firstSyncDone, refresh } = useHome();
  useSyncOnFocus();
  const writesLogs = mayStartLogs(me.role);
  const ordersShown = writesLogs ? 3 : 10;
  return (
    <Page
      title="Home"
      subtitle={me.full_name}
      actions={<HomeActions />}
      floating={writesLogs && <NewLogButton />}
      onRefresh={refresh}
    >
      <HomeNotices />
      {me.role === 'supervisor' && <ReviewShortcut />}
      {me.role === 'billing' && <ArchiveShortcut />}
      {lastBore && <NextBoreShortcut after={lastBore} />}

      <View className="gap-2">
        <GroupHeading
          title="Work orders"
          onSeeAll={orders.length > ordersShown ? () => navigator.navigate('WorkOrders') : undefined}
        />
        {orders.slice(0, ordersShown).map(order => (
          <OrderCard key={order.id} order={order} />
        ))}
        {firstSyncDone && orders.length === 0 && (
          <EmptyState
            glyph={BriefcaseIcon}
            title="No work orders assigned yet."
            detail="They appear here once an administrator assigns you."
          />
        )}
      </View>

      {(writesLogs || anyLog.logs.length > 0) && (
        <View className="mt-2 gap-2">
          <GroupHeading title="My bore logs" />
          {STATUS_GROUPS.filter(group => isEditable(group.status)).map(renderGroup)}
          {me.role === 'worker' && anyLog.logs.length > 0 && (
            <View className="mt-3">
              <OwnWeekCard />
            </View>
          )}
          {STATUS_GROUPS.filter(group => !isEditable(group.status)).map(renderGroup)}
          {firstSyncDone && anyLog.loaded && anyLog.logs.length === 0 && (
            <EmptyState glyph={ClipboardListIcon} title="No bore logs yet — tap New." />
          )}
        </View>
      )}
    </Page>
  );
}
