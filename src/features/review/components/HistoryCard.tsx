import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card, CloudUploadIcon, Pill } from '../../../components';
import type { BoreLog } from '../../../domain/boreLog';
import { describeChanges } from '../../../domain/correctionSummary';
import { spellMoment } from '../../../domain/days';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { SignatureView } from '../../bore-logs';
import { spellEntry, type HistoryEntry } from '../domain/history';
import type { Reading } from '../domain/reading';
import { FirstFew } from './FirstFew';

function Changes({ before, after }: NonNullable<HistoryEntry['correction']>): ReactElement {
  const { roster } = useSignedIn();
  const changes = useMemo(
    () => describeChanges(before, after, id => roster.order(id)?.number),
    [before, after, roster],
  );
  return (
    <View className="mt-1 gap-1 rounded-lg bg-muted px-3 py-2">
      <FirstFew
        rows={changes}
        few={8}
        noun="change"
        renderRow={({ label, from, to }, index) => (
          <AppText key={index} variant="caption" selectable>
            {`${label}: `}
            <AppText variant="label">{`${from}→${to}`}</AppText>
          </AppText>
        )}
      />
    </View>
  );
}

/** A log keeps the signatures of its latest submission and of its approval. */
function signatureOn(entry: HistoryEntry, { log, history }: Reading): BoreLog['author_signature'] {
  if (entry === history.filter(each => each.action === 'submit').pop()) {
    return log.author_signature;
  }
  return entry.action === 'approve' ? log.approver_signature : null;
}

export function HistoryCard(reading: Reading): ReactElement {
  const { roster } = useSignedIn();
  const { log, history } = reading;
  const entries = history.map((entry, index) => {
    const signature = signatureOn(entry, reading);
    return (
      <View key={index} role="listitem" className={`gap-0.5 py-3 ${index > 0 ? 'border-b border-border' : ''}`}>
        <AppText variant="strong">{spellEntry(entry, log.author_id, id => roster.nameOf(id))}</AppText>
        <AppText variant="caption">{`${spellMoment(entry.at)}${entry.correction ? ` · version ${entry.version}` : ''}`}</AppText>
        {entry.waiting && <Pill label="waiting" tone="warning" glyph={CloudUploadIcon} />}
        {entry.reason ? <AppText selectable>{entry.reason}</AppText> : null}
        {entry.correction && <Changes {...entry.correction} />}
        {signature ? <SignatureView path={signature} /> : null}
        {signature && entry.version < log.version ? (
          <AppText variant="caption">{`Signed at version ${entry.version}, before the log was changed.`}</AppText>
        ) : null}
      </View>
    );
  });
  return (
    <Card className="px-4 py-1">
      <View role="list" aria-label="History">
        {entries.reverse()}
      </View>
    </Card>
  );
}
