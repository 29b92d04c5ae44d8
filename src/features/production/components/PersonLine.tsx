import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppText, ChevronRightIcon, Icon, usePalette } from '../../../components';
import { SERIES } from '../domain/barChart';
import type { FigureColumn, Figures, PersonLabel } from '../domain/people';
import { FIGURE_COLUMNS } from '../domain/wording';
import { MAIN_COLUMNS, TableLine } from './TableLine';

/** A longer figure, of a million feet or so, is set smaller to fit a small phone. */
const FULL_SIZE_LENGTH = 10;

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
  const isTotal = longest === undefined;
  const spoken = Object.values(FIGURE_COLUMNS).map(({ heading, spell }) => `${heading} ${spell(row)}`);
  const cell = (column: FigureColumn): ReactElement => {
    const text = FIGURE_COLUMNS[column].spell(row);
    const main = text.length > FULL_SIZE_LENGTH ? 'label' : isTotal ? 'strong' : 'body';
    return (
      <AppText
        testID={`${isTotal ? 'total-' : ''}${TEST_IDS[column]}`}
        variant={MAIN_COLUMNS.includes(column) ? main : 'caption'}
        tabular
        className="text-right"
      >
        {text}
      </AppText>
    );
  };
  return (
    <Pressable
      role="button"
      testID={testID}
      aria-label={[row.name, row.note, ...spoken].filter(Boolean).join(', ')}
      onPress={onPress}
      className={`min-h-12 justify-center border-t border-border px-4 py-2 active:opacity-70 ${isTotal ? 'bg-muted' : ''}`}
    >
      <TableLine
        name={
          <>
            <AppText variant="strong">{row.name}</AppText>
            {row.note ? <AppText variant="caption">{row.note}</AppText> : null}
          </>
        }
        bars={!isTotal && <ComparisonBars row={row} longest={longest} />}
        renderCell={cell}
        end={<Icon glyph={ChevronRightIcon} />}
      />
    </Pressable>
  );
}
