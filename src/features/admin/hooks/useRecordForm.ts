import { useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useCheckedForm, type CheckedForm } from '../../../infrastructure/react/useCheckedForm';
import { saveRecord } from '../application/consoleCalls';
import { useServerWrite } from '../../../infrastructure/react/useServerWrite';

interface RecordPlan<Input extends FieldValues> {
  kind: Parameters<typeof saveRecord>[0];
  /** Left out for a new record. */
  record: { id: string } | undefined;
  schema: z.ZodType<FieldValues, Input>;
  initial: DefaultValues<Input>;
  given?: Partial<Input>;
  onSaved: (id: string) => void;
}

/** A form that creates or edits one record. */
export function useRecordForm<Input extends FieldValues>({
  kind,
  record,
  onSaved,
  ...plan
}: RecordPlan<Input>): CheckedForm<Input> {
  const send = useServerWrite();
  // Changes are measured from what the form opened with, whatever a sync brings meanwhile.
  const [opened] = useState(record);
  return useCheckedForm({
    ...plan,
    save: async values => onSaved((await send(saveRecord(kind, opened, values))).id),
  });
}
