import type { ReactElement } from 'react';
import { AppText, Unloaded } from '../../../components';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useNavigator } from '../../../infrastructure/react/routes';
import { spellRange } from '../domain/dayRange';
import { spellIncomplete } from '../domain/freshness';
import { thisWeek, viewParams } from '../domain/productionView';
import { spellCounted, spellNotCountedYet } from '../domain/wording';
import { useFreshness } from '../hooks/useFreshness';
import { useSummary } from '../hooks/useSummary';
import { useToday } from '../hooks/useToday';
import { TotalsCard } from './TotalsCard';

/** The signed-in user's own production this week, by the query that their supervisor's screen uses. */
export function OwnWeekCard(): ReactElement | null {
  const { me } = useSignedIn();
  const navigator = useNavigator();
  const freshness = useFreshness();
  const view = { ...thisWeek(useToday()), worker: me.id };
  const query = useSummary(view);
  if (!query.data) {
    return query.error ? <Unloaded query={query} /> : null;
  }
  const { total } = query.data;
  return (
    <TotalsCard
      testID="own-week"
      total={total}
      heading={<AppText variant="overline">{`My week · ${spellRange(view)}`}</AppText>}
      onPress={() => navigator.navigate('ProductionDetail', viewParams(view))}
    >
      <AppText variant="caption" tabular>
        {[`From ${spellCounted(total.logs, view)}.`, spellNotCountedYet(query.data)].filter(Boolean).join(' ')}
      </AppText>
      {freshness?.complete === false && (
        <AppText variant="caption" ink="warning">
          {spellIncomplete(freshness)}
        </AppText>
      )}
    </TotalsCard>
  );
}
