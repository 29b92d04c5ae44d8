import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Button, DownloadIcon, IconButton, Problem, Share2Icon, Sheet } from '../../../components';
import type { ExportKind } from '../application/ExportProduction';
import { spellRange } from '../domain/dayRange';
import type { ProductionView } from '../domain/productionView';
import type { Freshness } from '../domain/freshness';
import { useExport } from '../hooks/useExport';
import { useFreshness } from '../hooks/useFreshness';

const LABELS: Record<ExportKind, string> = { report: 'PDF report', summary: 'summary CSV', logs: 'logs CSV' };

function ExportChoice({
  kind,
  view,
  freshness,
}: {
  kind: ExportKind;
  view: ProductionView;
  freshness: Freshness;
}): ReactElement {
  const { verb, run, busy, problem } = useExport(kind, view, freshness);
  const glyph = verb === 'Share' ? Share2Icon : DownloadIcon;
  return (
    <View className="gap-2">
      <Button kind="secondary" glyph={glyph} label={`${verb} ${LABELS[kind]}`} busy={busy} onPress={run} />
      <Problem message={problem} />
    </View>
  );
}

interface ExportButtonProps {
  view: ProductionView;
  kinds: ExportKind[];
  disabled: boolean;
}

export function ExportButton({ view, kinds, disabled }: ExportButtonProps): ReactElement {
  const [open, setOpen] = useState(false);
  const freshness = useFreshness();
  return (
    <>
      <IconButton label="Export" glyph={DownloadIcon} disabled={disabled} onPress={() => setOpen(true)} />
      {open && freshness && (
        <Sheet title="Export" onClose={() => setOpen(false)}>
          <AppText variant="caption">{`${spellRange(view)}, with the filters on the screen.`}</AppText>
          {kinds.map(kind => (
            <ExportChoice key={kind} kind={kind} view={view} freshness={freshness} />
          ))}
        </Sheet>
      )}
    </>
  );
}
