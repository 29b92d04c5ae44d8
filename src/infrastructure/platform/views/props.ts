import type { Day } from '../../../domain/days';

interface ControlProps {
  /** What a screen reader calls the control. The visible label is the caller's. */
  label: string;
  disabled?: boolean;
  invalid?: boolean;
}

export interface DayInputProps extends ControlProps {
  value: Day | null;
  onChange(day: Day | null): void;
}

export interface Choice {
  value: string;
  label: string;
}

export interface ChoiceInputProps extends ControlProps {
  value: string | null;
  options: readonly Choice[];
  /** Shown while nothing is chosen. Choosing it gives null. */
  placeholder: string;
  onChange(value: string | null): void;
  /** For a table cell: centred, with no arrow. */
  compact?: boolean;
}

export interface PdfViewProps {
  bytes: Uint8Array;
  label: string;
}
