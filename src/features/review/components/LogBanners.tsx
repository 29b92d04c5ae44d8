import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner, Button, LockIcon } from '../../../components';
import type { SyncItem } from '../../../domain/queue/syncItem';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useNavigator } from '../../../infrastructure/react/routes';
import { spellEntry } from '../domain/history';
import type { Review } from '../hooks/useReview';

export function WaitingBanner({ writes: [next] }: { writes: SyncItem[] }): ReactElement | null {
  const navigator = useNavigator();
  if (!next) {
    return null;
  }
  const saved = 'Saved on this device, and locked against deletion until the server has it.';
  return (
    <Banner
      tone="warning"
      glyph={LockIcon}
      title="Waiting to sync"
      message={next.last_error ? `${saved} Last try: ${next.last_error}` : saved}
    >
      <Button kind="secondary" label="Sync status" onPress={() => navigator.popTo('Tabs', { screen: 'Sync' })} />
    </Banner>
  );
}

export function ChangedBanner({ review, authorId }: { review: Review; authorId: string }): ReactElement | null {
  const { roster } = useSignedIn();
  if (!review.missed) {
    return null;
  }
  // A refused write brings the server's log at once, and the names in it only with the next pull.
  const nameOf = (id: string): string => roster.users.get(id)?.full_name ?? 'someone else';
  const deeds = review.missed.byOthers.slice(-2).map(entry => `${spellEntry(entry, authorId, nameOf)}. `);
  const outcome = review.missed.undone ? 'Your own change was not applied.' : 'It is shown as it stands now.';
  return (
    <View role="alert">
      <Banner tone="info" title="This log changed while you had it open" message={`${deeds.join('')}${outcome}`}>
        <Button kind="secondary" label="Got it" onPress={review.acknowledge} />
      </Banner>
    </View>
  );
}
