import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppText, ChevronRightIcon, Icon, useIsWide, usePalette } from '../../../components';
import { SERIES } from '../domain/barChart';
import type { FigureColumn, Figures, PersonLabel } from '../domain/people';
import { FIGURE_COLUMNS } from '../domain/wording';

/** A phone sets the second three under the first. */
export const COLUMN_LINES: FigureColumn[][] = [
  ['logs', 'drilled', 'installed'],
  ['days', 'rate', 'change'],
];

export function columnWidth(column: FigureColumn): string {
  return column === 'logs' || column === 'days' ? 'flex-[1]' : 'flex-[2]';
}

export const TABLE_PARTS = {
  wide: { name: 'flex-[2]', figures: 'flex-[3] flex-row', line: 'flex-1 flex-row items-center' },
  narrow: { name: 'min-w-12 flex-1', figures: 'w-60 shrink', line: 'flex-row items-center' },
};

const TEST_IDS: Record<FigureColumn, string> = {
  logs: 'logs',
  drilled: 'drilled-ft',
  installed: 'installed-ft',
  days: 'days-worked',
  rate: 'ft-per-day',
  change: 'change-ft',
};

function ComparisonBars({ row, longest }: { row: Figures; longest: number }): ReactElement {
  const palette = usePalette();
  return (
    <Svg aria-hidden width="100%" height={18}>
      {SERIES.map((series, index) => (
        <Rect
          key={series}
          y={index * 10}
          width={`${(100 * row[series]) / longest}%`}
          height={8}
          rx={2}
          fill={palette[series]}
        />
      ))}
    </Svg>
  );
}

interface PersonLineProps {
  row: Figures & PersonLabel;
  testID: string;
  /** The footage that fills a bar. The totals line has none. */
  longest?: number;
  onPress: () => void;
}

export function PersonLine({ row, testID, longest, onPress }: PersonLineProps): ReactElement {
  const wide = useIsWide();
  const parts = TABLE_PARTS[wide ? 'wide' : 'narrow'];
  const isTotal = longest === undefined;
  const name = (
    <AppText variant="strong" className="flex-1">
      {row.name}
      {row.note ? <AppText variant="caption">{wide ? `\n${row.note}` : ` (${row.note})`}</AppText> : null}
    </AppText>
  );
  const bars = <View className="flex-1">{!isTotal && <ComparisonBars row={row} longest={longest} />}</View>;
  const chevron = <Icon glyph={ChevronRightIcon} />;
  const spoken = Object.values(FIGURE_COLUMNS).map(({ heading, spell }) => `${heading} ${spell(row)}`);
  return (
    <Pressable
      role="button"
      testID={testID}
      aria-label={[row.name, row.note, ...spoken].filter(Boolean).join(', ')}
      onPress={onPress}
      className={`min-h-12 justify-center border-t border-border px-4 py-2 active:opacity-70 ${isTotal ? 'bg-muted' : ''}`}
    >
      {!wide && (
        <View className="flex-row items-center gap-2">
          {name}
          {chevron}
        </View>
      )}
      <View className="flex-row items-center">
        <View className={`flex-row items-center gap-3 ${parts.name}`}>
          {wide && name}
          {bars}
        </View>
        <View className={parts.figures}>
          {COLUMN_LINES.map((columns, line) => (
            <View key={line} className={parts.line}>
              {columns.map(column => (
                <AppText
                  key={column}
                  testID={`${isTotal ? 'total-' : ''}${TEST_IDS[column]}`}
                  variant={line > 0 ? 'caption' : isTotal ? 'strong' : 'body'}
                  tabular
                  className={`text-right ${columnWidth(column)}`}
                >
                  {FIGURE_COLUMNS[column].spell(row)}
                </AppText>
              ))}
            </View>
          ))}
        </View>
        {wide && <View className="w-8 items-end">{chevron}</View>}
      </View>
    </Pressable>
  );
}
