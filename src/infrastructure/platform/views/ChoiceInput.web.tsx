import type { ChangeEvent, ReactElement } from 'react';
import { frameClasses, valueClasses } from './controlLook';
import type { Choice, ChoiceInputProps } from './props';

export function ChoiceInput({
  label,
  value,
  options,
  placeholder,
  onChange,
  ...state
}: ChoiceInputProps): ReactElement {
  const shape = state.compact ? 'appearance-none text-center' : '';
  return (
    <select
      aria-label={label}
      aria-invalid={state.invalid}
      autoComplete="off"
      disabled={state.disabled}
      value={value ?? ''}
      onChange={(event: ChangeEvent<HTMLSelectElement>): void => onChange(event.target.value || null)}
      className={`box-border w-full min-w-0 truncate border-solid ${shape} ${frameClasses(state)} ${valueClasses(value === null)}`}
    >
      {[{ value: '', label: placeholder }, ...options].map((option: Choice): ReactElement => (
        <option key={option.value} value={option.value} className="bg-card text-foreground">
          {option.label}
        </option>
      ))}
    </select>
  );
}
