import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { FigureColumn } from '../domain/people';
import { useIsRoomy } from '../hooks/useIsRoomy';

export const MAIN_COLUMNS: FigureColumn[] = ['logs', 'drilled', 'installed'];
const MINOR_COLUMNS: FigureColumn[] = ['days', 'rate', 'change'];

interface TableLineProps {
  name: ReactNode;
  bars: ReactNode;
  renderCell: (column: FigureColumn) => ReactNode;
  end?: ReactNode;
}

/** The layout that the table's heading and rows share: one line where there is room, else three. */
export function TableLine({ name, bars, renderCell, end }: TableLineProps): ReactElement {
  const roomy = useIsRoomy();
  const cells = (columns: FigureColumn[]): ReactElement[] =>
    columns.map((column, index) => (
      <View key={column} className={index === 0 ? 'flex-1' : 'flex-[2]'}>
        {renderCell(column)}
      </View>
    ));
  return roomy ? (
    <View className="flex-row items-center">
      <View className="flex-[4] pr-3">{name}</View>
      <View className="flex-[3]">{bars}</View>
      {cells(MAIN_COLUMNS)}
      <View className="w-4" />
      {cells(MINOR_COLUMNS)}
      <View className="w-8 items-end">{end}</View>
    </View>
  ) : (
    <View>
      <View className="flex-row items-center gap-2">
        <View className="flex-[3]">{name}</View>
        <View className="flex-[2]">{bars}</View>
        <View className="w-5">{end}</View>
      </View>
      <View className="flex-row">{cells(MAIN_COLUMNS)}</View>
      <View className="flex-row">{cells(MINOR_COLUMNS)}</View>
    </View>
  );
}
