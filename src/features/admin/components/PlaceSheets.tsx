import type { ReactElement } from 'react';
import { FormSheet, FormText } from '../../../components';
import { companyInputSchema, divisionInputSchema } from '../../../domain/accountWire';
import type { Company, Division } from '../../../domain/directory';
import { useRecordForm } from '../hooks/useRecordForm';

interface CompanySheetProps {
  company?: Company;
  onClose: () => void;
  onSaved?: (id: string) => void;
}

export function CompanySheet({ company, onClose, onSaved = onClose }: CompanySheetProps): ReactElement {
  const initial = { name: company?.name ?? '' };
  const form = useRecordForm({ kind: 'companies', record: company, schema: companyInputSchema, initial, onSaved });
  return (
    <FormSheet title={company ? 'Edit company' : 'New company'} form={form} label="Save" onClose={onClose}>
      <FormText form={form} name="name" label="Name" autoCapitalize="words" autoFocus />
    </FormSheet>
  );
}

interface DivisionSheetProps {
  company: Company;
  division?: Division;
  onClose: () => void;
}

export function DivisionSheet({ company, division, onClose }: DivisionSheetProps): ReactElement {
  const form = useRecordForm({
    kind: 'divisions',
    record: division,
    schema: divisionInputSchema,
    initial: { name: division?.name ?? '' },
    given: { company_id: company.id },
    onSaved: onClose,
  });
  const hint = `A region, yard or line of work in ${company.name}.`;
  return (
    <FormSheet title={division ? 'Edit division' : 'New division'} form={form} label="Save" onClose={onClose}>
      <FormText form={form} name="name" label="Name" hint={hint} autoCapitalize="words" autoFocus />
    </FormSheet>
  );
}
