import type { ReactElement } from 'react';
import { Banner, Button, LockIcon, Problem, RefreshCwIcon } from '../../../components';
import { counted } from '../../../domain/plural';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useNavigator } from '../../../infrastructure/react/routes';
import { useIsOnline, useSetting, useSyncActivity } from '../../../infrastructure/react/useDeviceState';
import { useHeldWork } from '../hooks/useHeldWork';
import { useNotices, useQueuedLogs } from '../hooks/useQueue';
import { spellHeading } from './spellHeading';

export function FirstSyncBanner(): ReactElement | null {
  const position = useSetting('sync_position');
  const { problem } = useSyncActivity();
  const online = useIsOnline();
  if (position === undefined || position?.complete) {
    return null;
  }
  const progress = position?.remaining
    ? `About ${counted(position.remaining, 'log')} still to come.`
    : 'Your work orders and logs are on their way.';
  const holdUp = online ? problem : 'It carries on when there is a connection.';
  return (
    <Banner
      tone="info"
      glyph={RefreshCwIcon}
      title="Still downloading"
      message={`${progress} ${holdUp ?? 'You can work meanwhile.'}`}
    />
  );
}

export function NoticeBanners(): ReactElement {
  const { notices, dismiss } = useNotices();
  const { roster } = useSignedIn();
  const navigator = useNavigator();
  return (
    <>
      {notices.map(({ id, title, message, typed, heading, record_id, copy_id }) => {
        const which = heading && `${roster.orderLabel(heading.work_order_id)} · ${spellHeading(heading)}`;
        return (
          <Banner key={id} tone="warning" title={title} message={[which, message, typed].filter(Boolean).join('\n')}>
            {heading && (
              <Button
                kind="secondary"
                label={copy_id ? 'Open your copy' : 'Open the log'}
                onPress={() => navigator.navigate('Log', { id: copy_id ?? record_id })}
              />
            )}
            <Button kind="secondary" label="Dismiss" onPress={() => dismiss.run(id)} />
          </Banner>
        );
      })}
      <Problem message={dismiss.problem} />
    </>
  );
}

export function HeldWorkBanners(): ReactElement {
  const navigator = useNavigator();
  const { held } = useHeldWork();
  return (
    <>
      {held.data?.map(({ owner, logs, othersWaiting }) => (
        <Banner
          key={owner.id}
          tone="warning"
          glyph={LockIcon}
          title={`${counted(logs.length + othersWaiting, 'log')} held on this device`}
          message={`${owner.full_name} was disabled before this work could sync.`}
        >
          <Button
            kind="secondary"
            label="See held logs"
            spokenLabel={`See held logs of ${owner.full_name}`}
            onPress={() => navigator.navigate('HeldWork', { user: owner.id })}
          />
        </Banner>
      ))}
      <Problem message={held.error && `Other people’s held logs could not be read. ${held.error.message}`} />
    </>
  );
}

function RefusedBanner(): ReactElement | null {
  const navigator = useNavigator();
  const refused = useQueuedLogs().data?.filter(log => log.items.some(item => item.refused_fields)) ?? [];
  return refused.length === 0 ? null : (
    <Banner
      tone="danger"
      title={`The server refused ${counted(refused.length, 'log')}`}
      message="Nothing is lost, but it cannot sync until it is fixed."
    >
      <Button kind="secondary" label="See what to fix" onPress={() => navigator.navigate('Sync')} />
    </Banner>
  );
}

/** Whatever sync has to say to someone opening the app. */
export function HomeNotices(): ReactElement {
  return (
    <>
      <FirstSyncBanner />
      <RefusedBanner />
      <NoticeBanners />
      <HeldWorkBanners />
    </>
  );
}
