import { useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { ArchiveIcon, Banner, Button, Card, Page, PencilIcon, RedoDotIcon, SectionLabel } from '../../../components';
import { counted } from '../../../domain/plural';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useNavigator } from '../../../infrastructure/react/routes';
import { SignatureField } from '../../bore-logs';
import { LogPdfPreview, LogPdfs } from '../../documents';
import type { LogDetail } from '../hooks/useLogDetail';
import { useReview } from '../hooks/useReview';
import { DecisionBar, NextLogBar } from './DecisionBar';
import { DecisionSheets } from './DecisionSheets';
import { HintsCard } from './HintsCard';
import { HistoryCard } from './HistoryCard';
import { ChangedBanner, WaitingBanner } from './LogBanners';
import { LogSummary } from './LogSummary';
import { StationsCard } from './StationsCard';

/** A log, read only, with whatever its reader may do to it. */
export function LogReader({ detail }: { detail: LogDetail }): ReactElement {
  const { log, history, writes } = detail;
  const { me, roster } = useSignedIn();
  const navigator = useNavigator();
  const scroller = useRef<ScrollView>(null);
  const review = useReview(detail, () => scroller.current?.scrollTo({ y: 0 }));
  const order = roster.order(log.work_order_id);

  const bar = (): ReactElement | null => {
    if (review.may('approve')) {
      return <DecisionBar review={review} />;
    }
    if (review.may('archive')) {
      return <Button kind="secondary" label="Archive" glyph={ArchiveIcon} onPress={() => review.ask('archive')} />;
    }
    if (review.decided && me.role === 'supervisor') {
      return <NextLogBar after={log.id} />;
    }
    return null;
  };
  const nextBore = log.author_id === me.id && roster.takesLogsFrom(me, log.work_order_id) && (
    <Button
      kind={me.role === 'worker' ? 'primary' : 'secondary'}
      label="Next bore"
      glyph={RedoDotIcon}
      onPress={() => navigator.replace('Log', { id: 'new', after: log.id })}
    />
  );
  const decisions = bar();
  const changed = review.missed && !review.asking && <ChangedBanner review={review} authorId={log.author_id} />;

  return (
    <Page
      title={order?.number ?? 'Bore log'}
      subtitle={order?.job_name}
      scrollRef={scroller}
      actions={
        review.may('correct') && (
          <Button
            kind="quiet"
            label="Correct"
            glyph={PencilIcon}
            onPress={() => navigator.navigate('Correction', { id: log.id })}
          />
        )
      }
      footer={
        (changed || decisions || nextBore) && (
          <>
            {changed}
            {decisions ?? nextBore}
          </>
        )
      }
    >
      {log.status === 'rejected' && (
        <Banner tone="danger" title="Sent back to its author" message={log.reject_reason ?? ''} />
      )}
      <LogSummary log={log} waiting={writes.length > 0} />
      <WaitingBanner writes={writes} />
      {(log.status === 'submitted' || review.may('correct')) && <HintsCard log={log} />}
      {review.may('approve') && (
        <Card>
          <SignatureField value={review.signature} onChange={review.sign} />
        </Card>
      )}
      {decisions && nextBore}

      <SectionLabel>{counted(log.stations.length, 'station')}</SectionLabel>
      <StationsCard stations={log.stations} />

      {history.length > 0 && (
        <>
          <SectionLabel>History</SectionLabel>
          <HistoryCard log={log} history={history} />
        </>
      )}

      <SectionLabel>PDF</SectionLabel>
      <Card>
        <LogPdfPreview log={log} />
        <LogPdfs log={log} />
      </Card>
      <DecisionSheets review={review} authorId={log.author_id} />
    </Page>
  );
}
