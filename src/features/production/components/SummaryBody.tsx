import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Chip } from '../../../components';
import type { Summary } from '../domain/report';
import { spellCounted, spellNotCountedYet, spellTrend } from '../domain/wording';
import { useIsRoomy } from '../hooks/useIsRoomy';
import type { ViewControl } from '../hooks/useView';
import { BesideTotals } from './BesideTotals';
import { PeopleTable } from './PeopleTable';
import { TimelineChart } from './TimelineChart';
import { TotalsCard } from './TotalsCard';

/** A phone puts the people first, since they are what it was taken out for. */
export function SummaryBody({ summary, control }: { summary: Summary; control: ViewControl }): ReactElement {
  const roomy = useIsRoomy();
  const { view, change, open } = control;
  const notYet = spellNotCountedYet(summary);
  const totals = (
    <TotalsCard testID="production-headline" total={summary.total} onPress={() => open({})}>
      <AppText variant="caption" tabular>
        {[spellCounted(summary.total.logs, summary.view), spellTrend(summary, control.today)]
          .filter(Boolean)
          .join(' · ')}
      </AppText>
      {!roomy && notYet && (
        <AppText variant="caption" ink="foreground" tabular>
          {notYet}
        </AppText>
      )}
    </TotalsCard>
  );
  const chart = summary.total.logs > 0 && <TimelineChart timeline={summary.timeline} onOpen={open} />;
  const beside = <BesideTotals summary={summary} control={control} />;
  return (
    <View className="gap-3">
      {roomy ? (
        <View className="flex-row gap-3">
          <View className="flex-1 gap-3">
            {totals}
            {chart}
          </View>
          <View className="w-[352px]">{beside}</View>
        </View>
      ) : (
        totals
      )}
      <View className="flex-row flex-wrap items-center gap-2">
        {(['worker', 'supervisor'] as const).map(by => (
          <Chip key={by} label={`By ${by}`} selected={view.by === by} onPress={() => change({ by })} />
        ))}
      </View>
      <PeopleTable summary={summary} control={control} />
      {!roomy && beside}
      {!roomy && chart}
    </View>
  );
}
