import type { ReactElement } from 'react';
import { ArchiveIcon, ClipboardCheckIcon, LinkCard, RedoDotIcon } from '../../../components';
import { counted } from '../../../domain/plural';
import { spellSpan } from '../../../domain/stationing';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useNavigator } from '../../../infrastructure/react/routes';
import { useLogCount, type ListedLog } from '../../bore-logs';
import { useReviewFilter } from '../../review';

export function ReviewShortcut(): ReactElement | null {
  const navigator = useNavigator();
  const waiting = useLogCount(useReviewFilter());
  return waiting ? (
    <LinkCard
      glyph={ClipboardCheckIcon}
      title={`${counted(waiting, 'log awaits', 'logs await')} review`}
      onPress={() => navigator.navigate('Review')}
    />
  ) : null;
}

export function ArchiveShortcut(): ReactElement {
  const navigator = useNavigator();
  return (
    <LinkCard
      glyph={ArchiveIcon}
      title="Records archive"
      detail="Approved logs and their PDFs"
      onPress={() => navigator.navigate('Archive')}
    />
  );
}

export function NextBoreShortcut({ after }: { after: ListedLog }): ReactElement {
  const { roster } = useSignedIn();
  const navigator = useNavigator();
  return (
    <LinkCard
      glyph={RedoDotIcon}
      title="Next bore"
      detail={`After ${spellSpan(after.span)} on ${roster.order(after.work_order_id)?.number}`}
      onPress={() => navigator.navigate('Log', { id: 'new', after: after.id })}
    />
  );
}
