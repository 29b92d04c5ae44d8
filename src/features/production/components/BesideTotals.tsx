import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import {
  AppText,
  ArchiveIcon,
  Card,
  CheckRow,
  ChevronRightIcon,
  CircleXIcon,
  CloudUploadIcon,
  Icon,
  SendIcon,
  type Glyph,
  type Ink,
} from '../../../components';
import { counted } from '../../../domain/plural';
import { isWaiting, SIDE_LABELS, type SideGroup, type WaitingGroup } from '../domain/logGroups';
import type { SideTally, Summary } from '../domain/report';
import { spellBothFootages, spellTally } from '../domain/tally';
import { spellOverlap } from '../domain/wording';
import type { ViewControl } from '../hooks/useView';

const LOOKS: Record<Exclude<SideGroup, WaitingGroup> | 'waiting', { glyph: Glyph; ink: Ink }> = {
  waiting: { glyph: CloudUploadIcon, ink: 'warning' },
  submitted: { glyph: SendIcon, ink: 'info' },
  rejected: { glyph: CircleXIcon, ink: 'danger' },
  archived: { glyph: ArchiveIcon, ink: 'subtle' },
};

function SideRow({ side, onPress }: { side: SideTally; onPress: () => void }): ReactElement {
  return (
    <Pressable
      role="button"
      testID={`beside-${side.group}`}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 px-4 py-1.5 active:bg-muted"
    >
      <Icon {...LOOKS[isWaiting(side.group) ? 'waiting' : side.group]} />
      <View className="flex-1">
        <AppText variant="label">
          {SIDE_LABELS[side.group]}
          <AppText variant="caption">{` · ${counted(side.logs, 'log')}`}</AppText>
        </AppText>
        <AppText variant="caption" tabular>
          {spellBothFootages(side)}
        </AppText>
      </View>
      <Icon glyph={ChevronRightIcon} />
    </Pressable>
  );
}

export function BesideTotals({ summary, control }: { summary: Summary; control: ViewControl }): ReactElement {
  const { beside, archivedWithin, view } = summary;
  const note = beside.length === 0 ? 'No logs of these dates are left out.' : spellOverlap(summary);
  return (
    <Card className="grow pb-1 pt-3">
      <AppText role="heading" aria-level={2} variant="overline" className="px-4 pb-1">
        Not in the totals
      </AppText>
      {beside.map(side => (
        <SideRow key={side.group} side={side} onPress={() => control.open({ show: side.group })} />
      ))}
      {note && (
        <AppText variant="caption" className="px-4 py-1.5">
          {note}
        </AppText>
      )}
      <View className="px-4">
        <CheckRow
          label="Count archived logs"
          selected={control.view.archived}
          onPress={() => control.change({ archived: !control.view.archived })}
          detail={view.archived ? `Now counted: ${spellTally(archivedWithin)}` : undefined}
        />
      </View>
    </Card>
  );
}
