import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, ChoiceField, DayField, TextField } from '../../../../components';
import type { WorkOrder } from '../../../../domain/directory';
import { useSignedIn } from '../../../../infrastructure/react/RosterContext';
import { useOpenForm } from '../../hooks/FormContext';
import { useCellError, useCellText, useTextCell } from '../../hooks/useCell';
import { Spot } from './Spot';

export interface OrderChoice {
  orders: readonly WorkOrder[];
  /** Why the work order cannot be changed, if it cannot. */
  lockedBecause?: string;
}

function WorkOrderField({ orders, lockedBecause }: OrderChoice): ReactElement {
  const { editor } = useOpenForm();
  const { roster } = useSignedIn();
  const chosen = useCellText('work_order_id');
  // The log's own order stays on offer even once it has closed or the assignment has ended.
  const ids = new Set([...orders.map(order => order.id), ...(chosen ? [chosen] : [])]);
  return (
    <ChoiceField
      label="Work order"
      placeholder="Choose one"
      options={[...ids].map(id => ({ value: id, label: roster.orderLabel(id) }))}
      value={chosen || null}
      onChange={id => editor.choose('work_order_id', id ?? '')}
      disabled={lockedBecause !== undefined}
      error={useCellError('work_order_id')}
      hint={
        lockedBecause ??
        (ids.size === 0 ? 'None is assigned to you yet. Log the bore now, and choose one later.' : undefined)
      }
    />
  );
}

function DateField(): ReactElement {
  const { editor } = useOpenForm();
  return (
    <DayField
      label="Date"
      value={useCellText('log_date') || null}
      error={useCellError('log_date')}
      onChange={day => editor.choose('log_date', day ?? '')}
    />
  );
}

export function LongTextField({
  cell,
  label,
  placeholder,
}: {
  cell: 'notes' | 'reason';
  label: string;
  placeholder: string;
}): ReactElement {
  return (
    <TextField multiline label={label} placeholder={placeholder} error={useCellError(cell)} {...useTextCell(cell)} />
  );
}

export function JobCard(choice: OrderChoice): ReactElement {
  return (
    <Card>
      <View className="gap-3 sm:flex-row">
        <Spot cell="work_order_id" className="sm:flex-[2]">
          <WorkOrderField {...choice} />
        </Spot>
        <Spot cell="log_date" className="sm:flex-1">
          <DateField />
        </Spot>
      </View>
      <LongTextField cell="notes" label="Crew notes" placeholder="Crew, rig, ground, anything to remember" />
    </Card>
  );
}
