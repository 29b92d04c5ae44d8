import type { ReactElement } from 'react';
import { FormChoice, FormSheet, FormText } from '../../../components';
import { workOrderInputSchema } from '../../../domain/accountWire';
import type { Company, Division, WorkOrder } from '../../../domain/directory';
import type { Choice } from '../../../infrastructure/platform/views/props';
import { useSignedIn } from '../../../infrastructure/react/RosterContext';
import { offered, onlyId } from '../domain/places';
import { divisionsOf } from '../domain/staffing';
import { useRecordForm } from '../hooks/useRecordForm';

const asChoice = ({ id, name }: Company | Division): Choice => ({ value: id, label: name });

interface OrderSheetProps {
  order?: WorkOrder;
  onClose: () => void;
  onSaved?: (id: string) => void;
}

export function OrderSheet({ order, onClose, onSaved = onClose }: OrderSheetProps): ReactElement {
  const { roster } = useSignedIn();
  const companies = offered(roster.companies.values(), order?.company_id);
  const divisionsIn = (companyId: string | null): Division[] =>
    offered(divisionsOf(roster, companyId), order?.division_id);
  const form = useRecordForm({
    kind: 'work-orders',
    record: order,
    schema: workOrderInputSchema,
    initial: {
      number: order?.number ?? '',
      job_name: order?.job_name ?? '',
      company_id: order?.company_id ?? onlyId(companies),
      division_id: order?.division_id ?? onlyId(divisionsIn(onlyId(companies))),
    },
    onSaved,
  });
  const companyId = form.fields.watch('company_id');
  const divisions = divisionsIn(companyId);
  const followCompany = (chosen: string | null): void =>
    form.fields.setValue('division_id', onlyId(divisionsIn(chosen)), {
      shouldValidate: form.fields.formState.isSubmitted,
    });
  return (
    <FormSheet title={order ? 'Edit work order' : 'New work order'} form={form} label="Save" onClose={onClose}>
      <FormText
        form={form}
        name="number"
        label="Number"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={!order}
      />
      <FormText form={form} name="job_name" label="Job name" />
      <FormChoice
        form={form}
        name="company_id"
        label="Company"
        placeholder="Choose a company"
        options={companies.map(asChoice)}
        hint={companies.length === 0 ? 'There is no active company. Add one under Companies and divisions.' : undefined}
        onChosen={followCompany}
      />
      <FormChoice
        form={form}
        name="division_id"
        label="Division"
        placeholder="Choose a division"
        options={divisions.map(asChoice)}
        hint={
          companyId && divisions.length === 0
            ? 'This company has no active division. Add one under Companies and divisions.'
            : undefined
        }
      />
    </FormSheet>
  );
}
