import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { Refusal } from '../../domain/refusal';
import { useAction } from './useAction';

export interface FormProgress {
  /** Checks the fields, then saves. Two calls at once do one save. */
  submit: () => Promise<void>;
  busy: boolean;
  /** A failure that belongs to no field. */
  problem: string | null;
  dirty: boolean;
}

export interface CheckedForm<Input extends FieldValues> extends FormProgress {
  fields: UseFormReturn<Input, unknown, FieldValues>;
}

interface FormPlan<Input extends FieldValues, Output extends FieldValues> {
  schema: z.ZodType<Output, Input>;
  initial: DefaultValues<Input>;
  /** Values that have no field on the screen. */
  given?: Partial<Input>;
  save: (values: Output) => Promise<unknown>;
}

/** A form checked by a schema that the server shares. The server's own refusals stand at their fields too. */
export function useCheckedForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  initial,
  given,
  save,
}: FormPlan<Input, Output>): CheckedForm<Input> {
  const fields = useForm<Input, unknown, FieldValues>({
    resolver: zodResolver(schema),
    defaultValues: { ...initial, ...given },
  });
  const saveOrPlaceErrors = async (values: FieldValues): Promise<void> => {
    try {
      await save(values as Output);
    } catch (error) {
      const refused = Object.entries((error instanceof Refusal && error.fields) || {});
      const placed = refused.filter(([name]) => name in initial);
      placed.forEach(([name, message]) => fields.setError(name as Path<Input>, { message }, { shouldFocus: true }));
      if (placed.length === 0) {
        throw error;
      }
    }
  };
  const { run, busy, problem } = useAction(fields.handleSubmit(saveOrPlaceErrors));
  return { fields, submit: () => run(), busy, problem, dirty: fields.formState.isDirty };
}
