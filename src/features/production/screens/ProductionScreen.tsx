import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Page, Unloaded } from '../../../components';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { useService } from '../../../infrastructure/react/ServicesContext';
import { SYNC } from '../../../infrastructure/tokens';
import { ExportButton } from '../components/ExportButton';
import { ActiveFilters, FilterButton } from '../components/Filters';
import { FreshnessNote, LinkProblem } from '../components/Notices';
import { RangePicker } from '../components/RangePicker';
import { SummaryBody } from '../components/SummaryBody';
import { spellScope } from '../domain/wording';
import { useSummary } from '../hooks/useSummary';
import { useView } from '../hooks/useView';

export function ProductionScreen(): ReactElement {
  const { me } = useSignedIn();
  const sync = useService(SYNC);
  const control = useView({ show: 'counted' });
  const { view, valid } = control;
  const query = useSummary(view, valid);
  return (
    <Page
      wide
      title="Production"
      subtitle={spellScope(me.role)}
      onRefresh={() => sync.retryNow()}
      actions={
        <>
          <FilterButton control={control} listed={query.data?.people ?? []} />
          <ExportButton view={view} kinds={['report', 'summary', 'logs']} disabled={!valid} />
        </>
      }
    >
      <RangePicker control={control} />
      <ActiveFilters control={control} />
      <LinkProblem control={control} />
      <FreshnessNote />
      {valid &&
        (query.data && !query.error ? (
          <View aria-busy={query.isPlaceholderData} className={query.isPlaceholderData ? 'opacity-50' : ''}>
            <SummaryBody summary={query.data} control={control} />
          </View>
        ) : (
          <Unloaded query={query} />
        ))}
    </Page>
  );
}
