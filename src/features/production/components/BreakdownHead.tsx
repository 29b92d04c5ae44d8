import type { ReactElement } from 'react';
import { AppText, SectionLabel } from '../../../components';
import { counted } from '../../../domain/plural';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { spellRange } from '../domain/dayRange';
import { isWaiting } from '../domain/logGroups';
import type { ProductionView } from '../domain/productionView';
import type { Breakdown } from '../domain/report';
import { dailyRate, spellHundredths } from '../domain/tally';
import { spellCounted } from '../domain/wording';
import type { ViewControl } from '../hooks/useView';
import { PartsTable } from './PartsTable';
import { TotalsCard } from './TotalsCard';

function explainTotal({ total, days }: Breakdown, view: ProductionView): string {
  const logs = counted(total.logs, 'log');
  if (isWaiting(view.show)) {
    return `${logs}, as changed on this device. The totals keep the server’s values until the changes sync.`;
  }
  if (view.show !== 'counted') {
    return `${logs}, ${view.show === 'archived' && view.archived ? 'counted' : 'not counted'} in the totals`;
  }
  const rate = spellHundredths(dailyRate({ drilled: total.drilled, days: days.length }));
  const pace = view[view.by] && days.length > 0 ? ` · ${counted(days.length, 'day')} · ${rate} ft per day` : '';
  return spellCounted(total.logs, view) + pace;
}

/** A total, and the work orders and days that make it up. */
export function BreakdownHead({ breakdown, control }: { breakdown: Breakdown; control: ViewControl }): ReactElement {
  const { roster } = useSignedIn();
  const { view, open } = control;
  const { total, orders, days } = breakdown;
  return (
    <>
      <TotalsCard testID="breakdown-total" total={total}>
        <AppText variant="caption" tabular>
          {explainTotal(breakdown, view)}
        </AppText>
      </TotalsCard>
      {!view.order && orders.length > 0 && (
        <PartsTable
          title="Work orders"
          testID="breakdown-order"
          parts={[...orders].sort((a, b) => b.drilled - a.drilled)}
          labelOf={id => roster.orderLabel(id)}
          onOpen={order => open({ order })}
        />
      )}
      {view.from !== view.to && days.length > 0 && (
        <PartsTable
          title="Days"
          testID="breakdown-day"
          parts={[...days].sort((a, b) => (a.key < b.key ? 1 : -1))}
          labelOf={day => spellRange({ from: day, to: day })}
          onOpen={day => open({ from: day, to: day })}
        />
      )}
      {total.logs > 0 && <SectionLabel>Logs</SectionLabel>}
    </>
  );
}
