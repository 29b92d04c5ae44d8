import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card } from '../../../components';
import { formatAmount } from '../../../domain/feet';
import type { Station } from '../../../domain/logContent';
import { DepthProfileChart } from '../../bore-logs';
import { FirstFew } from './FirstFew';

function Cells({ texts, heading }: { texts: string[]; heading?: boolean }): ReactElement {
  return (
    <View role="row" className="flex-row gap-1">
      {texts.map((text, column) => (
        <AppText
          key={column}
          role={heading ? 'columnheader' : 'cell'}
          variant={heading ? 'caption' : column === 0 ? 'strong' : 'body'}
          tabular
          className={`flex-1 ${column === 0 ? '' : 'text-right'}`}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

const StationLine = memo(({ row }: { row: Station }): ReactElement => (
  <View className="border-t border-border py-1.5">
    <Cells
      texts={[row.station ?? '—', formatAmount(row.depth_ft), formatAmount(row.offset_ft), row.direction ?? '—']}
    />
    {row.note ? <AppText variant="caption">{row.note}</AppText> : null}
  </View>
));

export function StationsCard({ stations }: { stations: Station[] }): ReactElement {
  return (
    <Card className="gap-3 px-4 pb-2 pt-4">
      <DepthProfileChart stations={stations} />
      <View role="table" aria-label="Stations">
        <View className="pb-1.5">
          <Cells heading texts={['Station', 'Depth ft', 'Offset ft', 'Direction']} />
        </View>
        <FirstFew
          rows={stations}
          few={10}
          noun="station"
          renderRow={(row, index) => <StationLine key={index} row={row} />}
        />
      </View>
    </Card>
  );
}
