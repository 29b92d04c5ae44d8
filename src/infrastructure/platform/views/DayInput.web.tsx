import type { ChangeEvent, ReactElement } from 'react';
import { frameClasses, valueClasses } from './controlLook';
import type { DayInputProps } from './props';

export function DayInput({ label, value, onChange, ...state }: DayInputProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={label}
      aria-invalid={state.invalid}
      autoComplete="off"
      disabled={state.disabled}
      // Without a maximum the year takes six digits.
      max="9999-12-31"
      value={value ?? ''}
      onChange={(event: ChangeEvent<HTMLInputElement>): void => onChange(event.target.value || null)}
      className={`box-border w-full min-w-0 border-solid ${frameClasses(state)} ${valueClasses(value === null)}`}
    />
  );
}
