import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card, Fact, Unloaded } from '../../../components';
import { formatFeet } from '../../../domain/feet';
import { counted } from '../../../domain/plural';
import type { Footage } from '../domain/orderTotals';
import { useOrderTotals } from '../hooks/useOrderTotals';

function Aside({ label, footage }: { label: string; footage: Footage | undefined }): ReactElement | null {
  return footage ? (
    <View className="border-t border-border pt-3">
      <AppText variant="label">{`${label}, not counted above`}</AppText>
      <AppText variant="caption" tabular>
        {`${counted(footage.logs, 'log')} · ${formatFeet(footage.drilled_ft)} drilled · ${formatFeet(footage.installed_ft)} installed`}
      </AppText>
    </View>
  ) : null;
}

export function OrderTotalsCard({ workOrderId }: { workOrderId: string }): ReactElement {
  const totals = useOrderTotals(workOrderId);
  if (!totals.data) {
    return <Unloaded query={totals} />;
  }
  const { approved, submitted, archived } = totals.data;
  return (
    <Card testID="order-totals">
      <AppText variant="overline">{`Totals of ${counted(approved?.logs ?? 0, 'approved log')}`}</AppText>
      <View className="flex-row gap-4">
        <Fact large className="flex-1" label="Drilled" value={formatFeet(approved?.drilled_ft ?? 0)} />
        <Fact large className="flex-1" label="Installed" value={formatFeet(approved?.installed_ft ?? 0)} />
      </View>
      <Aside label="Awaiting review" footage={submitted} />
      <Aside label="Archived" footage={archived} />
    </Card>
  );
}
